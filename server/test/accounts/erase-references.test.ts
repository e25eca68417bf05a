import { describe, expect, it } from "vitest";
import { eraseUser, listTablesContaining } from "../support/accounts.ts";
import { createGecko } from "../support/geckos.ts";
import { transferGecko } from "../support/lineage.ts";
import { sendTestMessage } from "../support/messages.ts";
import { arrangeDiscussion, createComment, createPost } from "../support/posts.ts";
import {
  createDecision,
  getQueue,
  listActivityKinds,
  postReport,
  reportAsNewUsers,
} from "../support/safety.ts";
import { startTestServer } from "../support/test-server.ts";
import { createModerator } from "../support/users.ts";

const server = await startTestServer();

/** Text that the erased user writes. */
const MARKER = "erasable";

describe("an erased user's mentions", () => {
  async function arrangeErasedMention() {
    const { author, commenter: user, reader } = await arrangeDiscussion(server);
    const text = `@${user.handle} and @${reader.handle}`;
    const post = await createPost(author, { text });
    await createComment(author, post.id, { text });
    await sendTestMessage(author, reader, { text });
    await eraseUser(server, user);
    return { user, reader, text, postId: post.id };
  }

  it("leave no id in other users' posts, comments and messages", async () => {
    const { user } = await arrangeErasedMention();

    expect(await listTablesContaining(server, user.id)).toEqual([]);
  });

  it("leave the text and its other mentions unchanged", async () => {
    const { reader, text, postId } = await arrangeErasedMention();

    const { body } = await reader.get(`/posts/${postId}`).expect(200);

    expect(body).toMatchObject({ text, mentions: [{ userId: reader.id }] });
  });
});

describe.each([
  ["posts", (author, text) => createPost(author, { text })],
  [
    "comments",
    async (author, text) => createComment(author, (await createPost(author)).id, { text }),
  ],
])("the next holder of an erased user's handle in %s", (resource, createRecord) => {
  async function arrangeEdit() {
    const [author, user] = [await server.createUser(), await server.createUser()];
    const text = `Thanks @${user.handle}`;
    const { id } = await createRecord(author, text);
    await eraseUser(server, user);
    const nextHolder = await server.createUser({ handle: user.handle });
    const response = await author.patch(`/${resource}/${id}`, { text: `${text}!` }).expect(200);
    return { nextHolder, edited: response.body };
  }

  it("is not linked by an edit", async () => {
    const { edited } = await arrangeEdit();

    expect(edited.mentions).toEqual([]);
  });

  it("is not notified by an edit", async () => {
    const { nextHolder } = await arrangeEdit();

    expect(await listActivityKinds(nextHolder)).toEqual([]);
  });
});

describe("an erased user's open report", () => {
  it("leaves the queue", async () => {
    const { reader: user, postId } = await arrangeDiscussion(server);
    await postReport(user, "post", postId).expect(201);

    await eraseUser(server, user);

    expect((await getQueue(await createModerator(server))).items).toEqual([]);
  });

  it("no longer counts towards the threshold", async () => {
    const { reader, postId, postPath } = await arrangeDiscussion(server);
    const [user] = await reportAsNewUsers(server, 3, "post", postId);

    await eraseUser(server, user);

    await reader.get(postPath).expect(200);
  });

  it("no longer keeps the files of a deleted post", async () => {
    const [author, user] = [await server.createUser(), await server.createUser()];
    const post = await createPost(author);
    await postReport(user, "post", post.id).expect(201);
    await author.delete(`/posts/${post.id}`).expect(204);
    await server.runJobs();

    await eraseUser(server, user);

    expect(await server.listStoredFiles()).toEqual([]);
  });
});

describe("an erased user's decided report", () => {
  async function arrangeDecidedReport() {
    const [sender, user] = [await server.createUser(), await server.createUser()];
    await sendTestMessage(user, sender, { text: MARKER });
    const message = await sendTestMessage(sender, user, { text: "Send a deposit" });
    await postReport(user, "message", message.id, { detail: MARKER }).expect(201);
    const moderator = await createModerator(server);
    await createDecision(moderator, "suspend", "message", message.id);
    await eraseUser(server, user);
    return { user, moderator };
  }

  it("keeps none of the user's text", async () => {
    const { user } = await arrangeDecidedReport();

    expect(await listTablesContaining(server, user.id, MARKER)).toEqual([]);
  });

  it("keeps the reported content in the moderation log", async () => {
    const { moderator } = await arrangeDecidedReport();

    const { body } = await moderator.get("/moderation/actions").expect(200);

    expect(body.items[0].evidence.text).toBe("Send a deposit");
  });
});

describe("other users' reports", () => {
  it("keep no copy of the erased user's post as a comment's context", async () => {
    const { author: user, commenter, reader } = await arrangeDiscussion(server);
    const post = await createPost(user, { text: MARKER });
    const comment = await createComment(commenter, post.id);
    await postReport(reader, "comment", comment.id).expect(201);

    await eraseUser(server, user);

    expect(await listTablesContaining(server, MARKER)).toEqual([]);
  });

  it("do not leave a gecko that the erased user gave away under review", async () => {
    const { author: user, commenter: recipient, reader } = await arrangeDiscussion(server);
    const gecko = await createGecko(user, { visibility: "public" });
    await reportAsNewUsers(server, 2, "gecko", gecko.id);
    await transferGecko(user, gecko, recipient);
    await reportAsNewUsers(server, 1, "gecko", gecko.id);

    await eraseUser(server, user);

    await reader.get(`/geckos/${gecko.id}`).expect(200);
  });
});
