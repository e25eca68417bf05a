import { randomUUID } from "node:crypto";
import { beforeEach, expect, it } from "vitest";
import { getChat, sendTestMessage } from "../support/messages.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();
let sender, recipient;

beforeEach(async () => {
  [sender, recipient] = [await server.createUser(), await server.createUser()];
});

async function createGecko(owner, visibility) {
  const id = randomUUID();
  await owner.post("/geckos", { id, name: "Iris", sex: "female", visibility }).expect(201);
  return id;
}

async function createStory(author) {
  const story = { id: randomUUID(), kind: "story", text: "Fired up" };
  await author.post("/posts", { ...story, photoKeys: [await author.uploadPhoto()] }).expect(201);
  return story.id;
}

it.each(["gecko", "pairing"])("quotes a public gecko as a %s subject", async (type) => {
  const id = await createGecko(recipient, "public");

  const message = await sendTestMessage(sender, recipient, { subject: { type, id } });

  expect(message.subject).toEqual({ type, preview: { id, title: "Iris", photo: null } });
});

it("reveals nothing of a private gecko to the other member", async () => {
  const id = await createGecko(sender, "private");
  const socket = await recipient.connectSocket();

  await sendTestMessage(sender, recipient, { subject: { type: "gecko", id } });

  const [event] = await socket.waitForEvents("message:new");
  const [storedMessage] = (await getChat(recipient, sender)).items;
  expect(event.message.subject).toEqual({ type: "gecko", preview: null });
  expect(storedMessage.subject).toEqual({ type: "gecko", preview: null });
});

it("quotes a story with its first photo", async () => {
  const id = await createStory(recipient);

  const message = await sendTestMessage(sender, recipient, { subject: { type: "story", id } });

  expect(message.subject.preview).toMatchObject({ id, photo: { key: expect.any(String) } });
});

it("delivers a reply to an expired story, without the preview", async () => {
  const id = await createStory(recipient);
  server.clock.advance({ hours: 25 });

  const message = await sendTestMessage(sender, recipient, { subject: { type: "story", id } });

  expect(message.subject).toEqual({ type: "story", preview: null });
});
