import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { buildApi } from "../../src/api.ts";
import { startTestServer } from "../support/test-server.ts";
import { EXPECTED_ACCESS } from "./expected-access.ts";

const server = await startTestServer();
const { routes, socketEvents } = buildApi();

/** The distinct error codes with which the routes of `accessLevels` answer `client`. */
async function listErrorCodes(client, accessLevels) {
  const codes = new Set();
  for (const { method, path } of routes.filter(({ access }) => accessLevels.includes(access))) {
    codes.add((await client[method](path.replace(/:\w+/g, randomUUID()))).body.code);
  }
  return [...codes];
}

describe("access levels", () => {
  it.each(Object.keys(EXPECTED_ACCESS))("lists every %s route and socket event", (level) => {
    const declarations = [
      ...routes.map(({ method, path, access }) => ({
        name: `${method.toUpperCase()} ${path}`,
        access,
      })),
      ...socketEvents.map(({ name, access }) => ({ name: `EVENT ${name}`, access })),
    ];

    const names = declarations.filter(({ access }) => access === level).map(({ name }) => name);

    expect(names.sort()).toEqual(EXPECTED_ACCESS[level]);
  });

  it("refuses a request without a session", async () => {
    const codes = await listErrorCodes(server.anonymous, ["authenticated", "active", "moderator"]);

    expect(codes).toEqual(["unauthenticated"]);
  });

  it("refuses a suspended user's writes", async () => {
    const user = await server.createUser({ status: "suspended", role: "moderator" });

    expect(await listErrorCodes(user, ["active", "moderator"])).toEqual(["account_suspended"]);
  });

  it("refuses writes before Profile setup", async () => {
    const user = await server.createUser({ termsAcceptedAt: null });

    expect(await listErrorCodes(user, ["active"])).toEqual(["profile_incomplete"]);
  });

  it("refuses a keeper the moderator routes", async () => {
    expect(await listErrorCodes(await server.createUser(), ["moderator"])).toEqual(["forbidden"]);
  });
});
