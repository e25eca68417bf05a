import { describe, expect, it } from "vitest";
import { arrangeDiscussion, createComment, createPost } from "../support/posts.ts";
import { startTestServer } from "../support/test-server.ts";
import { blockUser } from "../support/users.ts";

const server = await startTestServer();

/** A post and a comment on it that both mention `mentioned`. */
async function arrangeMentions() {
  const { author, reader, commenter: mentioned } = await arrangeDiscussion(server);
  const text = `Ask @${mentioned.handle}`;
  const post = await createPost(author, { text });
  await createComment(author, post.id, { text });
  return { author, reader, mentioned, postId: post.id };
}

async function listMentionedIds(viewer, postId) {
  const { body } = await viewer.get(`/posts/${postId}`).expect(200);
  return [body, ...body.comments.items].flatMap(({ mentions }) =>
    mentions.map(({ userId }) => userId),
  );
}

describe("a mention in a third user's post or comment", () => {
  it("is plain text for a reader who blocks the mentioned user", async () => {
    const { reader, mentioned, postId } = await arrangeMentions();

    await blockUser(reader, mentioned);

    expect(await listMentionedIds(reader, postId)).toEqual([]);
  });

  it("is plain text for a reader whom the mentioned user blocks", async () => {
    const { reader, mentioned, postId } = await arrangeMentions();

    await blockUser(mentioned, reader);

    expect(await listMentionedIds(reader, postId)).toEqual([]);
  });

  it("stays a link for readers outside the block", async () => {
    const { author, reader, mentioned, postId } = await arrangeMentions();

    await blockUser(mentioned, reader);

    expect(await listMentionedIds(author, postId)).toEqual([mentioned.id, mentioned.id]);
  });

  it("is plain text as soon as the mentioned account is deleted", async () => {
    const { reader, mentioned, postId } = await arrangeMentions();

    await mentioned.delete(`/me?handle=${mentioned.handle}`).expect(204);

    expect(await listMentionedIds(reader, postId)).toEqual([]);
  });
});
