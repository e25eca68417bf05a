import { describe, expect, it } from "vitest";
import { getChat, sendTestMessage } from "../support/messages.ts";
import { listActivityKinds } from "../support/safety.ts";
import { startTestServer } from "../support/test-server.ts";
import { blockUser } from "../support/users.ts";

const server = await startTestServer();

async function arrangeMention() {
  const [sender, recipient] = [await server.createUser(), await server.createUser()];
  const mentioned = await server.createUser({ handle: "mossy" });
  await sendTestMessage(sender, recipient, { text: "Ask @mossy" });
  const listMentions = async () => (await getChat(recipient, sender)).items[0].mentions;
  return { recipient, mentioned, listMentions };
}

describe("a mention in a message", () => {
  it("stays on its user after another user took the handle", async () => {
    const { mentioned, listMentions } = await arrangeMention();

    await mentioned.patch("/me", { handle: "renamed" }).expect(200);
    await server.createUser({ handle: "mossy" });

    expect(await listMentions()).toEqual([{ handle: "mossy", userId: mentioned.id }]);
  });

  it("is plain text across a block", async () => {
    const { recipient, mentioned, listMentions } = await arrangeMention();

    await blockUser(mentioned, recipient);

    expect(await listMentions()).toEqual([]);
  });

  it("notifies nobody", async () => {
    const { mentioned } = await arrangeMention();

    expect(await listActivityKinds(mentioned)).toEqual([]);
  });
});
