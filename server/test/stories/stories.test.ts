import { describe, expect, it } from "vitest";
import { deleteOldStoriesJob } from "../../src/modules/stories/jobs.ts";
import { listTablesContaining } from "../support/accounts.ts";
import { createPost } from "../support/posts.ts";
import { startTestServer } from "../support/test-server.ts";
import { blockUser, createFollowedUser } from "../support/users.ts";

const server = await startTestServer();

async function createStory(author, photoCount = 1) {
  const photoKeys = await Promise.all(Array.from({ length: photoCount }, author.uploadPhoto));
  return createPost(author, { kind: "story", photoKeys });
}

const createFollowedAuthor = (viewer, handle = "author") =>
  createFollowedUser(server, viewer, { handle });

async function listGroups(viewer) {
  return (await viewer.get("/stories").expect(200)).body.items;
}

async function listHandles(viewer) {
  return (await listGroups(viewer)).map((group) => group.author.handle);
}

describe("GET /stories", () => {
  it("groups an author's stories, oldest first", async () => {
    const viewer = await server.createUser();
    const author = await createFollowedAuthor(viewer);
    const stories = [await createStory(author), await createStory(author)];

    const groups = await listGroups(viewer);

    expect(groups).toMatchObject([{ stories: [{ id: stories[0].id }, { id: stories[1].id }] }]);
  });

  it("binds a story's mentions to their users", async () => {
    const [author, mentioned] = [await server.createUser(), await server.createUser()];
    await createPost(author, { kind: "story", text: `With @${mentioned.handle}` });

    const [{ stories }] = await listGroups(author);

    expect(stories[0].mentions).toEqual([{ handle: mentioned.handle, userId: mentioned.id }]);
  });

  it("orders own, then unseen, then seen", async () => {
    const viewer = await server.createUser({ handle: "viewer" });
    await createStory(viewer);
    await createStory(await createFollowedAuthor(viewer, "unseen"));
    const seenStory = await createStory(await createFollowedAuthor(viewer, "seen"));

    await viewer.put(`/stories/${seenStory.id}/view`, { seenPhotoCount: 1 }).expect(204);

    expect(await listHandles(viewer)).toEqual(["viewer", "unseen", "seen"]);
  });

  it("leaves out keepers who are not followed", async () => {
    const viewer = await server.createUser();

    await createStory(await server.createUser());

    expect(await listHandles(viewer)).toEqual([]);
  });

  it("keeps a story for 23 hours", async () => {
    const viewer = await server.createUser();
    await createStory(await createFollowedAuthor(viewer));

    server.clock.advance({ hours: 23 });

    expect(await listHandles(viewer)).toEqual(["author"]);
  });

  it("drops a story after 25 hours, with no job having run", async () => {
    const viewer = await server.createUser();
    await createStory(await createFollowedAuthor(viewer));

    server.clock.advance({ hours: 25 });

    expect(await listHandles(viewer)).toEqual([]);
  });

  it("drops a deleted story", async () => {
    const viewer = await server.createUser();
    const author = await createFollowedAuthor(viewer);
    const story = await createStory(author);

    await author.delete(`/posts/${story.id}`).expect(204);

    expect(await listHandles(viewer)).toEqual([]);
  });

  it("drops the stories of an author who blocks the viewer", async () => {
    const viewer = await server.createUser();
    const author = await createFollowedAuthor(viewer);
    await createStory(author);

    await blockUser(author, viewer);

    expect(await listHandles(viewer)).toEqual([]);
  });
});

describe("GET /posts/:id for a story", () => {
  it("answers 404 after 25 hours, to its author too", async () => {
    const author = await server.createUser();
    const story = await createStory(author);
    await author.get(`/posts/${story.id}`).expect(200);

    server.clock.advance({ hours: 25 });

    await author.get(`/posts/${story.id}`).expect(404);
  });
});

describe("a story view", () => {
  it("never lowers the seen count", async () => {
    const viewer = await server.createUser();
    const story = await createStory(await createFollowedAuthor(viewer), 2);
    await viewer.put(`/stories/${story.id}/view`, { seenPhotoCount: 2 }).expect(204);

    await viewer.put(`/stories/${story.id}/view`, { seenPhotoCount: 1 }).expect(204);

    expect(await listGroups(viewer)).toMatchObject([{ stories: [{ seenPhotoCount: 2 }] }]);
  });

  it("is refused for an expired story", async () => {
    const viewer = await server.createUser();
    const story = await createStory(await createFollowedAuthor(viewer));
    server.clock.advance({ hours: 25 });

    const response = await viewer.put(`/stories/${story.id}/view`, { seenPhotoCount: 1 });

    expect(response.status).toBe(404);
  });
});

describe("the hourly story job", () => {
  async function runJobAfter(duration) {
    server.clock.advance(duration);
    await deleteOldStoriesJob.run(server.context, {});
    await server.runJobs();
  }

  it("erases the text and the files after 7 days", async () => {
    await createPost(await server.createUser(), { kind: "story", text: "erasable" });

    await runJobAfter({ days: 7, minutes: 1 });

    expect(await listTablesContaining(server, "erasable")).toEqual([]);
    expect(await server.listStoredFiles()).toEqual([]);
  });

  it("erases who saw the story", async () => {
    const viewer = await server.createUser();
    const story = await createStory(await createFollowedAuthor(viewer));
    await viewer.put(`/stories/${story.id}/view`, { seenPhotoCount: 1 }).expect(204);

    await runJobAfter({ days: 8 });

    expect(await listTablesContaining(server, story.id)).toEqual(["posts"]);
  });

  it("keeps the files of a story that is 6 days old", async () => {
    await createStory(await server.createUser());

    await runJobAfter({ days: 6 });

    expect(await server.listStoredFiles()).toHaveLength(3);
  });

  it("does not let a replayed create publish the story again", async () => {
    const author = await server.createUser();
    const { id } = await createStory(author);
    await runJobAfter({ days: 8 });

    const replayedStory = await createPost(author, { id, kind: "story" });

    expect(replayedStory.isDeleted).toBe(true);
    expect(await listHandles(author)).toEqual([]);
  });
});
