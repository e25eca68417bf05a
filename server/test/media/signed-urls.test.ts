import { describe, expect, it } from "vitest";
import { deleteAbandonedUploadsJob } from "../../src/modules/media/jobs.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

async function createUserWithAvatar() {
  const user = await server.createUser();
  const { body } = await user.patch("/me", { avatarKey: await user.uploadPhoto() });
  return { user, avatar: body.avatar };
}

describe("a signed URL", () => {
  it("serves the photo without a session", async () => {
    const { avatar } = await createUserWithAvatar();

    const response = await server.getPublicUrl(avatar.urls.medium);

    expect(response.type).toBe("image/jpeg");
  });

  it("repeats an hour later, so that caches hit", async () => {
    const { user, avatar } = await createUserWithAvatar();
    server.clock.advance({ hours: 1 });

    const response = await user.get("/me");

    expect(response.body.avatar.urls).toEqual(avatar.urls);
  });

  it("expires within 12 hours", async () => {
    const { avatar } = await createUserWithAvatar();
    server.clock.advance({ hours: 12 });

    const response = await server.getPublicUrl(avatar.urls.small);

    expect(response.status).toBe(404);
  });

  it("does not open another photo", async () => {
    const { user, avatar } = await createUserWithAvatar();
    const otherKey = await user.uploadPhoto();

    const response = await server.getPublicUrl(avatar.urls.small.replace(avatar.key, otherKey));

    expect(response.status).toBe(404);
  });
});

describe("the daily upload sweep", () => {
  it("deletes a photo that was never attached, after 30 days", async () => {
    await (await server.createUser()).uploadPhoto();
    server.clock.advance({ days: 31 });

    await deleteAbandonedUploadsJob.run(server.context, {});

    expect(await server.listStoredFiles()).toEqual([]);
  });

  it("keeps a recent upload that a queued post may still attach", async () => {
    await (await server.createUser()).uploadPhoto();
    server.clock.advance({ days: 29 });

    await deleteAbandonedUploadsJob.run(server.context, {});

    expect(await server.listStoredFiles()).toHaveLength(3);
  });

  it("keeps an attached photo", async () => {
    await createUserWithAvatar();
    server.clock.advance({ days: 31 });

    await deleteAbandonedUploadsJob.run(server.context, {});

    expect(await server.listStoredFiles()).toHaveLength(3);
  });
});
