import { describe, expect, it } from "vitest";
import { createGecko } from "../support/geckos.ts";
import { sendTestMessage } from "../support/messages.ts";
import { createComment, createPost } from "../support/posts.ts";
import { getQueue, postReport, reportAsNewUsers } from "../support/safety.ts";
import { startTestServer } from "../support/test-server.ts";
import { createModerator, followUser } from "../support/users.ts";

const server = await startTestServer();

async function createAuthorWithPost(fields = {}) {
  const author = await server.createUser();
  return { author, post: await createPost(author, fields), reader: await server.createUser() };
}

describe("the report threshold", () => {
  it("leaves a post visible after two reports", async () => {
    const { post, reader } = await createAuthorWithPost();

    await reportAsNewUsers(server, 2, "post", post.id);

    await reader.get(`/posts/${post.id}`).expect(200);
  });

  it("hides a post after three, except from its author and moderators", async () => {
    const { author, post, reader } = await createAuthorWithPost();

    await reportAsNewUsers(server, 3, "post", post.id);

    await reader.get(`/posts/${post.id}`).expect(404);
    await (await createModerator(server)).get(`/posts/${post.id}`).expect(200);
    expect((await author.get("/feed")).body.items).toMatchObject([
      { hidden: true, underReview: true },
    ]);
  });

  it("counts three concurrent reports", async () => {
    const { post, reader } = await createAuthorWithPost();
    const reporters = await Promise.all([1, 2, 3].map(() => server.createUser()));

    await Promise.all(reporters.map((user) => postReport(user, "post", post.id).expect(201)));

    await reader.get(`/posts/${post.id}`).expect(404);
  });

  it("counts one user's repeated reports once", async () => {
    const { post, reader } = await createAuthorWithPost();

    const responses = await Promise.all([1, 2, 3].map(() => postReport(reader, "post", post.id)));

    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
    await reader.get(`/posts/${post.id}`).expect(200);
  });

  it("accepts a retry of the report that hid the target", async () => {
    const { post } = await createAuthorWithPost();
    const reporters = await reportAsNewUsers(server, 3, "post", post.id);

    await postReport(reporters[2], "post", post.id).expect(201);
  });

  it("hides a comment", async () => {
    const { author, post, reader } = await createAuthorWithPost();
    const comment = await createComment(reader, post.id);

    await reportAsNewUsers(server, 3, "comment", comment.id);

    expect((await author.get(`/posts/${post.id}/comments`)).body.items).toEqual([]);
  });

  it("makes a gecko private without changing a pedigree", async () => {
    const [owner, reader] = [await server.createUser(), await server.createUser()];
    const sire = await createGecko(owner, { sex: "male", visibility: "public" });
    const child = await createGecko(owner, { sireId: sire.id });

    await reportAsNewUsers(server, 3, "gecko", sire.id);

    await reader.get(`/geckos/${sire.id}`).expect(404);
    expect((await owner.get(`/geckos/${child.id}`)).body.sireId).toBe(sire.id);
  });

  it("takes a user out of feeds and Discover", async () => {
    const { author, reader } = await createAuthorWithPost();
    await followUser(reader, author);

    await reportAsNewUsers(server, 3, "user", author.id);

    expect((await reader.get("/feed")).body.items).toEqual([]);
    expect((await reader.get("/discover/keepers").expect(200)).text).not.toContain(author.id);
  });

  it("announces no new post of a hidden user to a follower", async () => {
    const { author, reader } = await createAuthorWithPost();
    await followUser(reader, author);
    await reportAsNewUsers(server, 3, "user", author.id);
    const socket = await reader.connectSocket();

    await createPost(author);
    const ownPost = await createPost(reader);

    expect(await socket.waitForEvents("feed:new")).toMatchObject([{ postId: ownPost.id }]);
  });

  it("tells a follower's open app", async () => {
    const { author, post, reader } = await createAuthorWithPost();
    await followUser(reader, author);
    const socket = await reader.connectSocket();

    await reportAsNewUsers(server, 3, "post", post.id);

    expect(await socket.waitForEvents("content:visibility")).toEqual([
      { targetType: "post", targetId: post.id, authorId: author.id, isHidden: true },
    ]);
  });
});

describe("a report's snapshot", () => {
  it("keeps the text and the photo of a deleted post", async () => {
    const { author, post, reader } = await createAuthorWithPost({ text: "Ten adults in one tub" });
    await postReport(reader, "post", post.id).expect(201);

    await author.delete(`/posts/${post.id}`).expect(204);
    await server.runJobs();

    const [{ evidence }] = (await getQueue(await createModerator(server))).items;
    expect(evidence.text).toBe("Ten adults in one tub");
    await server.getPublicUrl(evidence.photos[0].urls.large).expect(200);
  });

  it("keeps each reported version of an edited post", async () => {
    const { author, post } = await createAuthorWithPost({ text: "Before" });
    await reportAsNewUsers(server, 1, "post", post.id);
    await author.patch(`/posts/${post.id}`, { text: "After" }).expect(200);

    await reportAsNewUsers(server, 2, "post", post.id);

    expect((await getQueue(await createModerator(server))).items).toMatchObject([
      { evidence: { text: "Before" }, laterEvidence: [{ text: "After" }] },
    ]);
  });

  it("keeps a post's photo descriptions after its text", async () => {
    const { post } = await createAuthorWithPost({
      text: "For sale",
      photoDescriptions: ["Call me"],
    });

    await reportAsNewUsers(server, 1, "post", post.id);

    const [{ evidence }] = (await getQueue(await createModerator(server))).items;
    expect(evidence.text).toBe("For sale\n\nCall me");
  });

  it("keeps a profile's handle after a rename", async () => {
    const user = await server.createUser({ handle: "fake_vet", displayName: "Sam" });
    await reportAsNewUsers(server, 1, "user", user.id);

    await user.patch("/me", { handle: "sam" }).expect(200);

    const [{ evidence }] = (await getQueue(await createModerator(server))).items;
    expect(evidence.title).toBe("Sam · @fake_vet");
  });

  it("shows a message with the ones before it, and none after", async () => {
    const [sender, recipient] = [await server.createUser(), await server.createUser()];
    await sendTestMessage(recipient, sender, { text: "Is she available?" });
    const message = await sendTestMessage(sender, recipient, { text: "Pay by gift card" });
    await sendTestMessage(recipient, sender, { text: "No" });

    await postReport(recipient, "message", message.id).expect(201);

    expect((await getQueue(await createModerator(server))).items[0].evidence).toEqual({
      text: "Pay by gift card",
      context: [{ isByAuthor: false, text: "Is she available?" }],
      photos: [],
    });
  });

  it("leaves out a gecko's private notes", async () => {
    const owner = await server.createUser();
    const gecko = await createGecko(owner, { visibility: "public", notes: "Paid 400" });

    await reportAsNewUsers(server, 1, "gecko", gecko.id);

    expect(JSON.stringify(await getQueue(await createModerator(server)))).not.toContain("Paid 400");
  });
});

describe("POST /reports", () => {
  it("answers 404 for a private gecko", async () => {
    const gecko = await createGecko(await server.createUser(), { visibility: "private" });

    await postReport(await server.createUser(), "gecko", gecko.id).expect(404);
  });

  it("answers 404 for a message between two other users", async () => {
    const message = await sendTestMessage(await server.createUser(), await server.createUser());

    await postReport(await server.createUser(), "message", message.id).expect(404);
  });

  it("refuses the reporter's own content", async () => {
    const { author, post } = await createAuthorWithPost();

    const { body } = await postReport(author, "post", post.id).expect(422);

    expect(body.code).toBe("cannot_report_own_content");
  });

  it("refuses another user's report id", async () => {
    const { post, reader } = await createAuthorWithPost();
    const { body: report } = await postReport(reader, "post", post.id).expect(201);

    await postReport(await server.createUser(), "post", post.id, { id: report.id }).expect(409);
  });

  it("refuses a detail of 1,001 characters", async () => {
    const { post, reader } = await createAuthorWithPost();

    await postReport(reader, "post", post.id, { detail: "a".repeat(1001) }).expect(422);
  });

  it("accepts a suspended reporter", async () => {
    const { post } = await createAuthorWithPost();

    await postReport(await server.createUser({ status: "suspended" }), "post", post.id).expect(201);
  });

  it("refuses an account that has not completed Profile setup", async () => {
    const { post } = await createAuthorWithPost();

    await postReport(await server.createUser({ termsAcceptedAt: null }), "post", post.id).expect(
      403,
    );
  });
});
