import { beforeEach, expect, it } from "vitest";
import { createGecko } from "../support/geckos.ts";
import { getChat, sendTestMessage } from "../support/messages.ts";
import { createPost } from "../support/posts.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();
let sender, recipient;

beforeEach(async () => {
  [sender, recipient] = [await server.createUser(), await server.createUser()];
});

const createStory = (author) => createPost(author, { kind: "story" });

it.each(["gecko", "pairing"])("quotes a public gecko as a %s subject", async (type) => {
  const { id } = await createGecko(recipient, { name: "Iris", visibility: "public" });

  const message = await sendTestMessage(sender, recipient, { subject: { type, id } });

  expect(message.subject).toEqual({ type, preview: { id, title: "Iris", photo: null } });
});

it("reveals nothing of a private gecko to the other member", async () => {
  const { id } = await createGecko(sender, { visibility: "private" });
  const socket = await recipient.connectSocket();

  await sendTestMessage(sender, recipient, { subject: { type: "gecko", id } });

  const [event] = await socket.waitForEvents("message:new");
  const [storedMessage] = (await getChat(recipient, sender)).items;
  expect(event.message.subject).toEqual({ type: "gecko", preview: null });
  expect(storedMessage.subject).toEqual({ type: "gecko", preview: null });
});

it("quotes a story with its first photo", async () => {
  const { id } = await createStory(recipient);

  const message = await sendTestMessage(sender, recipient, { subject: { type: "story", id } });

  expect(message.subject.preview).toMatchObject({ id, photo: { key: expect.any(String) } });
});

it("delivers a reply to an expired story, without the preview", async () => {
  const { id } = await createStory(recipient);
  server.clock.advance({ hours: 25 });

  const message = await sendTestMessage(sender, recipient, { subject: { type: "story", id } });

  expect(message.subject).toEqual({ type: "story", preview: null });
});
