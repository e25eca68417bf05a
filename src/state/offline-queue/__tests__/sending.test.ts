import { onlineManager } from "@tanstack/react-query";

import { ApiError } from "@/api/api-error";

import { createOperation, networkError, startTestQueue } from "./test-queue";

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});

afterEach(() => jest.useRealTimers());

test("sends one operation at a time, in order", async () => {
  const events = [];
  const queue = startTestQueue({
    sendOperation: async ({ name }) => {
      events.push(`start ${name}`);
      await Promise.resolve();
      events.push(`end ${name}`);
    },
  });

  queue.enqueue(createOperation("a"));
  queue.enqueue(createOperation("b"));
  await jest.runAllTimersAsync();

  expect(events).toEqual(["start a", "end a", "start b", "end b"]);
  expect(queue.getItems()).toEqual([]);
});

test("makes no attempt while offline and sends on reconnect", async () => {
  onlineManager.setOnline(false);
  const queue = startTestQueue();
  queue.enqueue(createOperation("a"));
  await jest.runAllTimersAsync();
  expect(queue.attemptedNames).toEqual([]);

  onlineManager.setOnline(true);
  await jest.runAllTimersAsync();

  expect(queue.attemptedNames).toEqual(["a"]);
});

test("uses no retry while the network does not reach the server", async () => {
  const queue = startTestQueue({
    errorsByName: { a: Array(6).fill(networkError) },
    isServerReachable: () => false,
  });

  queue.enqueue(createOperation("a"));
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
    await jest.runAllTimersAsync();
    queue.resumeSending();
  }
  await jest.runAllTimersAsync();

  expect(queue.attemptedNames).toHaveLength(6);
  expect(queue.getStatuses()).toEqual(["a: pending"]);
});

test.each([0, 503])("retries status %i after 1, 3 and 9 seconds, then fails", async (status) => {
  const error = new ApiError(status, { code: "unknown" });
  const queue = startTestQueue({ errorsByName: { a: Array(4).fill(error) } });
  const attemptCounts = [];

  queue.enqueue(createOperation("a"));
  for (const elapsedMs of [999, 1, 2_999, 1, 8_999, 1, 60_000]) {
    await jest.advanceTimersByTimeAsync(elapsedMs);
    attemptCounts.push(queue.attemptedNames.length);
  }

  expect(attemptCounts).toEqual([1, 2, 2, 3, 3, 4, 4]);
  expect(queue.getStatuses()).toEqual(["a: failed"]);
});

test("waits for Retry-After on a 429 without using a retry", async () => {
  const error = new ApiError(429, { code: "rate_limited" }, 30_000);
  const queue = startTestQueue({ errorsByName: { a: Array(5).fill(error) } });

  queue.enqueue(createOperation("a"));
  await jest.advanceTimersByTimeAsync(29_999);
  expect(queue.attemptedNames).toHaveLength(1);
  await jest.runAllTimersAsync();

  expect(queue.attemptedNames).toHaveLength(6);
  expect(queue.getItems()).toEqual([]);
});

test("keeps the queue for the next sign-in after a 401", async () => {
  const queue = startTestQueue({ errorsByName: { a: [new ApiError(401, { code: "unknown" })] } });
  queue.enqueue(createOperation("a"));
  queue.enqueue(createOperation("b"));
  await jest.runAllTimersAsync();
  expect(queue.attemptedNames).toEqual(["a"]);
  queue.stop();

  const nextQueue = startTestQueue({ storage: queue.storage });
  await jest.runAllTimersAsync();

  expect(nextQueue.attemptedNames).toEqual(["a", "b"]);
});

test("restores 200 operations in order after a restart", async () => {
  const names = Array.from({ length: 200 }, (_, index) => `operation ${index}`);
  const queue = startTestQueue();
  queue.stop();
  for (const name of names) queue.enqueue(createOperation(name));

  const nextQueue = startTestQueue({ storage: queue.storage });
  await jest.runAllTimersAsync();

  expect(nextQueue.attemptedNames).toEqual(names);
  expect(queue.storage.getAllKeys()).toEqual([]);
});

test("writes only the new item when the queue is long", () => {
  const queue = startTestQueue();
  queue.stop();
  for (let index = 0; index < 200; index++) queue.enqueue(createOperation(`operation ${index}`));
  const setSpy = jest.spyOn(queue.storage, "set");

  queue.enqueue(createOperation("last"));

  expect(setSpy).toHaveBeenCalledTimes(1);
  expect(JSON.parse(setSpy.mock.calls[0][1]).value.operation.name).toBe("last");
});

test("sends one record when Save is tapped twice", async () => {
  const queue = startTestQueue();
  const operation = createOperation("a", { createdId: "gecko" });

  const outcomes = await Promise.all([
    queue.enqueueAndWait(operation),
    queue.enqueueAndWait(operation),
  ]);

  expect(outcomes).toEqual([{ status: "sent" }, { status: "sent" }]);
  expect(queue.attemptedNames).toEqual(["a"]);
});

test("reports a local fault and fails the item without retries", async () => {
  const error = new TypeError("payload is undefined");
  const reportError = jest.fn();
  const queue = startTestQueue({ errorsByName: { a: [error] }, reportError });

  queue.enqueue(createOperation("a"));
  await jest.runAllTimersAsync();

  expect(reportError).toHaveBeenCalledWith(error);
  expect(queue.getStatuses()).toEqual(["a: failed"]);
});

test("aborts the attempt of an item that is discarded while it is sent", () => {
  const sendOperation = jest.fn(() => new Promise(() => undefined));
  const queue = startTestQueue({ sendOperation });
  const itemId = queue.enqueue(createOperation("a"));

  queue.discardItem(itemId);

  expect(sendOperation.mock.calls[0][1].aborted).toBe(true);
  expect(queue.getItems()).toEqual([]);
});
