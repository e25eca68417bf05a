import { describe, expect, it } from "vitest";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

async function createFollowers(followee, count) {
  const followers = [];
  for (let index = 0; index < count; index++) {
    const follower = await server.createUser();
    await follower.put(`/users/${followee.id}/follow`).expect(204);
    followers.push(follower);
  }
  return followers;
}

describe("following", () => {
  it("counts once when repeated", async () => {
    const followee = await server.createUser();
    const [follower] = await createFollowers(followee, 1);

    await follower.put(`/users/${followee.id}/follow`).expect(204);

    const profile = await follower.get(`/users/${followee.id}`);
    expect(profile.body).toMatchObject({
      isFollowing: true,
      followsViewer: false,
      followerCount: 1,
    });
  });

  it("shows to the followee as followsViewer", async () => {
    const followee = await server.createUser();
    const [follower] = await createFollowers(followee, 1);

    const profile = await followee.get(`/users/${follower.id}`);

    expect(profile.body).toMatchObject({
      isFollowing: false,
      followsViewer: true,
      followingCount: 1,
    });
  });

  it("ends with DELETE", async () => {
    const followee = await server.createUser();
    const [follower] = await createFollowers(followee, 1);

    await follower.delete(`/users/${followee.id}/follow`).expect(204);

    expect((await follower.get(`/users/${follower.id}/following`)).body.items).toEqual([]);
  });

  it("is refused for oneself", async () => {
    const user = await server.createUser();

    const response = await user.put(`/users/${user.id}/follow`);

    expect(response.body.code).toBe("cannot_follow_self");
  });

  it("is refused across a block", async () => {
    const [blocker, blocked] = [await server.createUser(), await server.createUser()];
    await blocker.put(`/users/${blocked.id}/block`).expect(204);

    const response = await blocked.put(`/users/${blocker.id}/follow`);

    expect(response.status).toBe(404);
  });
});

describe("the follower list", () => {
  it("pages newest first", async () => {
    const followee = await server.createUser();
    const [oldest] = await createFollowers(followee, 3);
    const path = `/users/${followee.id}/followers`;
    const firstPage = await followee.get(path, { limit: 2 });

    const secondPage = await followee.get(path, { limit: 2, cursor: firstPage.body.nextCursor });

    expect(secondPage.body).toMatchObject({ items: [{ id: oldest.id }], nextCursor: null });
  });

  it("and its count leave out a keeper whom the viewer blocks", async () => {
    const [followee, viewer] = [await server.createUser(), await server.createUser()];
    const [follower] = await createFollowers(followee, 1);
    await viewer.put(`/users/${follower.id}/block`).expect(204);

    const list = await viewer.get(`/users/${followee.id}/followers`);
    const profile = await viewer.get(`/users/${followee.id}`);

    expect([list.body.items, profile.body.followerCount]).toEqual([[], 0]);
  });
});
