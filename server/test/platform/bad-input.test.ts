import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import document from "../../openapi.json";
import { createBadInputFixture } from "../support/bad-input-fixture.ts";
import { createArbitraries } from "../support/request-arbitraries.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

/** `BAD_INPUT_SEED` and `BAD_INPUT_COUNT` widen the search beyond what CI has time for. */
const SAMPLE_OPTIONS = {
  seed: Number(process.env.BAD_INPUT_SEED ?? 1),
  numRuns: Number(process.env.BAD_INPUT_COUNT ?? 25),
};

const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ path, method, operation })),
);
// Reads go first and deletions last, so that each operation still finds its records.
const METHOD_ORDER = ["get", "patch", "post", "put", "delete"];
operations.sort(
  (first, second) => METHOD_ORDER.indexOf(first.method) - METHOD_ORDER.indexOf(second.method),
);
const resourceNames = [...new Set(operations.map(({ path }) => path.split("/")[1]))];

describe("generated requests cause no 5xx and reveal nothing private", () => {
  it.each(resourceNames)("under /%s", async (resourceName) => {
    const { caller, knownValues, privateDataPattern } = await createBadInputFixture(server);
    const { createRequest } = createArbitraries(document, knownValues);
    const resourceOperations = operations.filter(({ path }) => path.split("/")[1] === resourceName);
    const failures = [];

    for (const { path, method, operation } of resourceOperations) {
      const requests = await fc.sample(createRequest(path, operation), SAMPLE_OPTIONS);
      for (const request of new Map(
        requests.map((item) => [JSON.stringify(item), item]),
      ).values()) {
        const response = await caller[method](`${request.path}?${request.query}`)
          .type("json")
          .send(JSON.stringify(request.body));
        if (response.status >= 500 || privateDataPattern.test(response.text)) {
          failures.push(`${method} ${JSON.stringify(request).slice(0, 500)}: ${response.status}`);
        }
      }
    }

    expect(failures).toEqual([]);
  });
});

describe("generated socket payloads are acknowledged without an internal error", () => {
  it.each(Object.entries(document.components.schemas.ClientEvents.properties))(
    "for %s",
    async (eventName, eventSchema) => {
      const { caller, knownValues } = await createBadInputFixture(server);
      const { createValue } = createArbitraries(document, knownValues);
      const socket = await caller.connectSocket();
      const errorCodes = [];

      for (const payload of await fc.sample(
        createValue(eventSchema.properties.payload),
        SAMPLE_OPTIONS,
      )) {
        errorCodes.push((await socket.send(eventName, payload)).error?.code);
      }

      expect(errorCodes).not.toContain("internal_error");
    },
  );

  it("after an unknown event and one with no payload or acknowledgement", async () => {
    const { socket, send } = await (await server.createUser()).connectSocket();

    socket.emit("no-such-event", {}).emit("message:send").emit("message:send", Buffer.alloc(9), 1);

    expect((await send("message:send", {})).error.code).toBe("validation_failed");
  });
});
