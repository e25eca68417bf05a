import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import document from "../../openapi.json";
import { createBadInputFixture } from "../support/bad-input-fixture.ts";
import { createExampleFactory } from "../support/example-requests.ts";
import { createMessageInput } from "../support/messages.ts";
import { listOperations, METHODS, sendOperation } from "../support/operations.ts";
import { applyChanges, createArbitraries } from "../support/request-arbitraries.ts";
import { startProvider } from "../support/sign-in.ts";
import { startTestServer } from "../support/test-server.ts";

const { identityProviders } = await startProvider();
const server = await startTestServer({ identityProviders });

/** `BAD_INPUT_SEED` and `BAD_INPUT_COUNT` widen the search beyond what CI has time for. */
const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
const SAMPLE_COUNT = Number(process.env.BAD_INPUT_COUNT ?? 12);
const TEST_OPTIONS = { timeout: 60_000 + SAMPLE_COUNT * 10_000 };

/** Each operation has its own seed, so that operations with one schema get different values. */
async function sampleChanges(arbitrary, operationIndex) {
  const samples = await fc.sample(arbitrary, {
    seed: SEED * 1000 + operationIndex,
    numRuns: SAMPLE_COUNT,
  });
  return new Map(samples.map((changes) => [JSON.stringify(changes), changes]));
}

function resetRateLimits(userIds) {
  const limiters = Object.values(server.context.rateLimiters);
  const keys = [...userIds, "127.0.0.1"];
  return Promise.all(limiters.flatMap((limiter) => keys.map((key) => limiter.delete(key))));
}

describe.each(METHODS)("every %s operation", (method) => {
  it("accepts its example request", async () => {
    const createExample = createExampleFactory(server, await createBadInputFixture(server));

    const failures = [];
    for (const operation of listOperations(method)) {
      const response = await sendOperation(operation, await createExample(operation));
      if (response.status >= 400) failures.push(`${operation.operationId}: ${response.text}`);
    }

    expect(failures).toEqual([]);
  });

  it("answers changed examples without a 5xx or private data", TEST_OPTIONS, async () => {
    const fixture = await createBadInputFixture(server);
    const createExample = createExampleFactory(server, fixture);
    const { createChanges } = createArbitraries(document, fixture.knownValues);

    const failures = [];
    for (const [index, operation] of listOperations(method).entries()) {
      await resetRateLimits([fixture.own.user.id, fixture.other.user.id]);
      for (const [description, changes] of await sampleChanges(createChanges(operation), index)) {
        const request = applyChanges(await createExample(operation), changes);
        const { status, text } = await sendOperation(operation, request);
        if (status >= 500 || fixture.privateDataPattern.test(text)) {
          failures.push(`${operation.operationId} ${description.slice(0, 500)}: ${status}`);
        }
      }
    }

    expect(failures).toEqual([]);
    // A foreign key violation answers 404, but only a race with an erasure may cause one.
    expect(server.logLines.filter((line) => line.includes("Referenced row"))).toEqual([]);
  });
});

describe("a socket", () => {
  it.each(Object.entries(document.components.schemas.ClientEvents.properties))(
    "acknowledges changed payloads of %s without an internal error",
    TEST_OPTIONS,
    async (eventName, { properties: { payload: bodySchema } }) => {
      const { own, other, knownValues } = await createBadInputFixture(server);
      const { createChanges } = createArbitraries(document, knownValues);
      const socket = await own.user.connectSocket();

      const errorCodes = [];
      for (const [, changes] of await sampleChanges(createChanges({ bodySchema }), 0)) {
        const body = { ...createMessageInput(other.user), postId: other.post.id };
        const { error } = await socket.sendEvent(eventName, applyChanges({ body }, changes).body);
        errorCodes.push(error?.code);
      }

      expect(errorCodes).not.toContain("internal_error");
    },
  );

  it("stays usable after an unknown event and one with no payload or acknowledgement", async () => {
    const { socket, sendEvent } = await (await server.createUser()).connectSocket();

    socket.emit("no-such-event", {}).emit("message:send").emit("message:send", Buffer.alloc(9), 1);

    expect((await sendEvent("message:send", {})).error.code).toBe("validation_failed");
  });
});
