import { describe, expect, it } from "vitest";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

describe("errors", () => {
  it("are problem documents with a code", async () => {
    const response = await server.anonymous.get("/no-such-route");

    expect([response.type, response.body.code]).toEqual(["application/problem+json", "not_found"]);
  });

  it("name malformed JSON", async () => {
    const user = await server.createUser();

    const response = await user.patch("/me").type("json").send('{"bio": ');

    expect(response.body).toMatchObject({ status: 400, code: "malformed_request" });
  });

  it("name a body over the limit", async () => {
    const user = await server.createUser();

    const response = await user.patch("/me", { bio: "a".repeat(300_000) });

    expect(response.body).toMatchObject({ status: 413, code: "body_too_large" });
  });

  it.each([
    ["U+0000", "a\0b"],
    ["an unpaired surrogate", "a\ud800b"],
  ])("name the field that contains %s", async (_name, bio) => {
    const user = await server.createUser();

    const response = await user.patch("/me", { bio });

    expect(response.body.errors).toMatchObject([{ field: "bio", code: "invalid_format" }]);
  });

  it("name a cursor that the server did not issue", async () => {
    const user = await server.createUser();

    const response = await user.get(`/users/${user.id}/followers`, { cursor: "abc" });

    expect(response.body.errors[0].field).toBe("cursor");
  });
});

describe("the write rate limit", () => {
  async function createLimitedUser() {
    const user = await server.createUser();
    await server.context.rateLimiters.write.consume(user.id, 1200);
    return user;
  }

  it("answers 429 with Retry-After", async () => {
    const user = await createLimitedUser();

    const response = await user.patch("/me", { bio: "Reds" }).expect(429);

    expect(response.headers["retry-after"]).toMatch(/^[1-9]\d?$/);
  });

  it("leaves reads alone", async () => {
    const user = await createLimitedUser();

    const response = await user.get("/me");

    expect(response.status).toBe(200);
  });

  it("leaves other users alone", async () => {
    await createLimitedUser();
    const otherUser = await server.createUser();

    const response = await otherUser.patch("/me", { bio: "Reds" });

    expect(response.status).toBe(200);
  });
});

it("serves the OpenAPI document", async () => {
  const response = await server.anonymous.get("/openapi.json").expect(200);

  expect(response.body.paths["/feed"].get.operationId).toBe("getFeed");
});

describe("GET /health", () => {
  it("answers ok", async () => {
    const response = await server.anonymous.get("/health");

    expect(response.body).toEqual({ status: "ok" });
  });
});

describe("the request log", () => {
  it("has the route's pattern, not its URL", async () => {
    const user = await server.createUser();

    await user.get("/handles/private_word").expect(200);

    expect(JSON.parse(server.logLines.at(-1))).toMatchObject({
      route: "/handles/:handle",
      status: 200,
    });
  });
});
