import { onlineManager } from "@tanstack/react-query";

import { ApiError } from "@/api/api-error";

import { createOperation, networkError, startTestQueue } from "./test-queue";

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});

afterEach(() => jest.useRealTimers());

it("sends one operation at a time, in order", async () => {
  const events = [];
  const queue = startTestQueue({
    sendOperation: async ({ name }) => {
      events.push(`start ${name}`);
      await Promise.resolve();
      events.push(`end ${name}`);
    },
  });

  queue.enqueueOperation(createOperation("a"));
  queue.enqueueOperation(createOperation("b"));
  await jest.runAllTimersAsync();

  expect(events).toEqual(["start a", "end a", "start b", "end b"]);
  expect(queue.getItems()).toEqual([]);
});

it("makes no attempt while offline and sends on reconnect", async () => {
  onlineManager.setOnline(false);
  const queue = startTestQueue();
  queue.enqueueOperation(createOperation("a"));
  await jest.runAllTimersAsync();
  expect(queue.attemptedNames).toEqual([]);

  onlineManager.setOnline(true);
  await jest.runAllTimersAsync();

  expect(queue.attemptedNames).toEqual(["a"]);
});

it("uses no retry while the network does not reach the server", async () => {
  const queue = startTestQueue({
    errorsByName: { a: Array(6).fill(networkError) },
    isServerReachable: () => false,
  });

  queue.enqueueOperation(createOperation("a"));
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
    await jest.runAllTimersAsync();
    queue.resumeSending();
  }
  await jest.runAllTimersAsync();

  expect(queue.attemptedNames).toHaveLength(6);
  expect(queue.getStatuses()).toEqual(["a: pending"]);
});

it.each([0, 503])("retries status %i after 1, 3 and 9 seconds, then fails", async (status) => {
  const error = new ApiError(status, { code: "unknown" });
  const queue = startTestQueue({ errorsByName: { a: Array(4).fill(error) } });
  const attemptCounts = [];

  queue.enqueueOperation(createOperation("a"));
  for (const elapsedMs of [999, 1, 2_999, 1, 8_999, 1, 60_000]) {
    await jest.advanceTimersByTimeAsync(elapsedMs);
    attemptCounts.push(queue.attemptedNames.length);
  }

  expect(attemptCounts).toEqual([1, 2, 2, 3, 3, 4, 4]);
  expect(queue.getStatuses()).toEqual(["a: failed"]);
});

it("waits for Retry-After on a 429 without using a retry", async () => {
  const error = new ApiError(429, { code: "rate_limited" }, 30_000);
  const queue = startTestQueue({ errorsByName: { a: Array(5).fill(error) } });

  queue.enqueueOperation(createOperation("a"));
  await jest.advanceTimersByTimeAsync(29_999);
  expect(queue.attemptedNames).toHaveLength(1);
  await jest.runAllTimersAsync();

  expect(queue.attemptedNames).toHaveLength(6);
  expect(queue.getItems()).toEqual([]);
});

it("keeps the queue for the next sign-in after a 401", async () => {
  const queue = startTestQueue({ errorsByName: { a: [new ApiError(401, { code: "unknown" })] } });
  queue.enqueueOperation(createOperation("a"));
  queue.enqueueOperation(createOperation("b"));
  await jest.runAllTimersAsync();
  expect(queue.attemptedNames).toEqual(["a"]);
  queue.stopSending();

  const nextQueue = startTestQueue({ storage: queue.storage });
  await jest.runAllTimersAsync();

  expect(nextQueue.attemptedNames).toEqual(["a", "b"]);
});

it("restores 200 operations in order after a restart", async () => {
  const names = Array.from({ length: 200 }, (_, index) => `operation ${index}`);
  const queue = startTestQueue();
  queue.stopSending();
  for (const name of names) queue.enqueueOperation(createOperation(name));

  const nextQueue = startTestQueue({ storage: queue.storage });
  await jest.runAllTimersAsync();

  expect(nextQueue.attemptedNames).toEqual(names);
  expect(queue.storage.getAllKeys()).toEqual([]);
});

it("writes only the new item when the queue is long", () => {
  const queue = startTestQueue();
  queue.stopSending();
  for (let index = 0; index < 200; index++)
    queue.enqueueOperation(createOperation(`operation ${index}`));
  const setSpy = jest.spyOn(queue.storage, "set");

  queue.enqueueOperation(createOperation("last"));

  expect(setSpy).toHaveBeenCalledTimes(1);
  expect(JSON.parse(setSpy.mock.calls[0][1]).value.operation.name).toBe("last");
});

it("sends one record when Save is tapped twice", async () => {
  const queue = startTestQueue();
  const operation = createOperation("a", { createdId: "gecko" });

  const outcomes = await Promise.all([
    queue.enqueueAndWait(operation),
    queue.enqueueAndWait(operation),
  ]);

  expect(outcomes).toEqual([{ status: "sent" }, { status: "sent" }]);
  expect(queue.attemptedNames).toEqual(["a"]);
});

it("reports a local fault and fails the item without retries", async () => {
  const error = new TypeError("payload is undefined");
  const reportError = jest.fn();
  const queue = startTestQueue({ errorsByName: { a: [error] }, reportError });

  queue.enqueueOperation(createOperation("a"));
  await jest.runAllTimersAsync();

  expect(reportError).toHaveBeenCalledWith(error);
  expect(queue.getStatuses()).toEqual(["a: failed"]);
});

it("aborts the attempt of an item that is discarded while it is sent", () => {
  const sendOperation = jest.fn(() => new Promise(() => undefined));
  const queue = startTestQueue({ sendOperation });
  const itemId = queue.enqueueOperation(createOperation("a"));

  queue.discardItem(itemId);

  expect(sendOperation.mock.calls[0][1].aborted).toBe(true);
  expect(queue.getItems()).toEqual([]);
});
