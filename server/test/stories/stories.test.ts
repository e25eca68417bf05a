import { describe, expect, it } from "vitest";
import { posts } from "../../src/db/schema/posts.ts";
import { deleteOldStoriesJob } from "../../src/modules/stories/jobs.ts";
import { createPost } from "../support/posts.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

async function createStory(author, photoCount = 1) {
  const photoKeys = await Promise.all(Array.from({ length: photoCount }, author.uploadPhoto));
  return createPost(author, { kind: "story", photoKeys });
}

async function createFollowedAuthor(viewer, handle = "author") {
  const author = await server.createUser({ handle });
  await viewer.put(`/users/${author.id}/follow`).expect(204);
  return author;
}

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

    await author.put(`/users/${viewer.id}/block`).expect(204);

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
  it("removes the row and the files after 7 days", async () => {
    await createStory(await server.createUser());
    server.clock.advance({ days: 7, minutes: 1 });

    await deleteOldStoriesJob.run(server.context, {});
    await server.runJobs();

    expect([await server.database.$count(posts), await server.listStoredFiles()]).toEqual([0, []]);
  });

  it("keeps a story that is 6 days old", async () => {
    await createStory(await server.createUser());
    server.clock.advance({ days: 6 });

    await deleteOldStoriesJob.run(server.context, {});

    expect(await server.database.$count(posts)).toBe(1);
  });
});
