import { describe, expect, it } from "vitest";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();
const FAMILY_EMOJI = "👨‍👩‍👧‍👦";

describe("Profile setup", () => {
  const setup = { handle: "Fern_1", displayName: "Fern", hasAcceptedTerms: true };
  const createPendingUser = () => server.createUser({ termsAcceptedAt: null, discoverable: false });

  it("completes the profile and leaves it not discoverable by default", async () => {
    const user = await createPendingUser();

    const response = await user.post("/me/setup", setup).expect(200);

    expect(response.body).toMatchObject({
      handle: "Fern_1",
      hasCompletedSetup: true,
      discoverable: false,
    });
  });

  it("is refused with a country code that is not assigned", async () => {
    const user = await createPendingUser();

    const response = await user.post("/me/setup", { ...setup, country: "XY" }).expect(422);

    expect(response.body.errors[0].field).toBe("country");
  });

  it("is refused without the terms", async () => {
    const user = await createPendingUser();

    const response = await user
      .post("/me/setup", { ...setup, hasAcceptedTerms: false })
      .expect(422);

    expect(response.body.errors[0].field).toBe("hasAcceptedTerms");
  });

  it("refuses a handle that differs from a taken one only in case", async () => {
    await server.createUser({ handle: "fern_1" });
    const user = await createPendingUser();

    const response = await user.post("/me/setup", setup).expect(409);

    expect(response.body.errors).toMatchObject([{ field: "handle", code: "handle_taken" }]);
  });

  it.each(["ab", "a".repeat(21), "fern house", "férn"])("refuses the handle %j", async (handle) => {
    const user = await createPendingUser();

    const response = await user.post("/me/setup", { ...setup, handle });

    expect(response.body.errors[0].field).toBe("handle");
  });

  it("hides a user who has not completed it", async () => {
    const [user, viewer] = [await createPendingUser(), await server.createUser()];

    const response = await viewer.get(`/users/${user.id}`);

    expect(response.status).toBe(404);
  });
});

describe("GET /handles/:handle", () => {
  it("suggests a free handle for a taken one", async () => {
    await server.createUser({ handle: "fern" });
    const user = await server.createUser();

    const response = await user.get("/handles/FERN");

    expect(response.body).toEqual({
      isAvailable: false,
      suggestion: expect.stringMatching(/^fern\d+$/),
    });
  });

  it("reports the caller's own handle as available", async () => {
    const user = await server.createUser({ handle: "fern" });

    const response = await user.get("/handles/fern");

    expect(response.body.isAvailable).toBe(true);
  });
});

describe("PATCH /me", () => {
  it("changes only the given fields", async () => {
    const user = await server.createUser({ displayName: "Fern", country: "NL" });

    const response = await user.patch("/me", { bio: "Reds" });

    expect(response.body).toMatchObject({ displayName: "Fern", country: "NL", bio: "Reds" });
  });

  it("counts a family emoji as one of the bio's 300 characters", async () => {
    const user = await server.createUser();

    const response = await user.patch("/me", { bio: "a".repeat(299) + FAMILY_EMOJI });

    expect(response.status).toBe(200);
  });

  it("refuses a bio of 301 characters", async () => {
    const user = await server.createUser();

    const response = await user.patch("/me", { bio: "a".repeat(300) + FAMILY_EMOJI });

    expect(response.body.errors).toMatchObject([{ field: "bio", code: "too_big" }]);
  });

  it("refuses exact coordinates as a geoCell", async () => {
    const user = await server.createUser();

    const response = await user.patch("/me", { geoCell: "52.0907:5.1214" });

    expect(response.body.errors[0].field).toBe("geoCell");
  });

  it("refuses another user's upload as the avatar", async () => {
    const [user, uploader] = [await server.createUser(), await server.createUser()];

    const response = await user.patch("/me", { avatarKey: await uploader.uploadPhoto() });

    expect(response.body.code).toBe("photo_not_found");
  });

  it("deletes the files of a replaced avatar", async () => {
    const user = await server.createUser();
    await user.patch("/me", { avatarKey: await user.uploadPhoto() }).expect(200);

    await user.patch("/me", { avatarKey: null }).expect(200);
    await server.runJobs();

    expect(await server.listStoredFiles()).toEqual([]);
  });
});

describe("GET /users/:id", () => {
  it("finds a keeper who is not discoverable by exact handle", async () => {
    const keeper = await server.createUser({ handle: "Quiet", discoverable: false });
    const viewer = await server.createUser();

    const response = await viewer.get("/users/@quiet");

    expect(response.body.id).toBe(keeper.id);
  });

  it("does not reveal the keeper's cell", async () => {
    const keeper = await server.createUser({ geoCell: "1420:1851" });
    const viewer = await server.createUser();

    const response = await viewer.get(`/users/${keeper.id}`).expect(200);

    expect(response.text).not.toContain("1420:1851");
  });
});
