import { onlineManager } from "@tanstack/react-query";

import { createOperation, networkError, startTestQueue } from "./test-queue";

const like = createOperation("like", { orderingKey: "post", replacesEarlier: true });
const unlike = createOperation("unlike", { orderingKey: "post", replacesEarlier: true });

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});

afterEach(() => jest.useRealTimers());

it("a waiting operation is replaced only by one with its ordering key", () => {
  onlineManager.setOnline(false);
  const queue = startTestQueue();

  for (const operation of [like, createOperation("message"), unlike]) {
    queue.enqueueOperation(operation);
  }

  expect(queue.getStatuses()).toEqual(["message: pending", "unlike: pending"]);
});

it("a failed operation does not hold back its replacement", async () => {
  const queue = startTestQueue({ errorsByName: { like: Array(4).fill(networkError) } });
  queue.enqueueOperation(like);
  await jest.runAllTimersAsync();

  queue.enqueueOperation(unlike);
  await jest.runAllTimersAsync();

  expect(queue.attemptedNames.at(-1)).toBe("unlike");
  expect(queue.getItems()).toEqual([]);
});

it("a replacement is sent only after the attempt in flight has ended", async () => {
  const response = Promise.withResolvers();
  const sendOperation = jest.fn(() => response.promise);
  const queue = startTestQueue({ sendOperation });
  queue.enqueueOperation(like);

  queue.enqueueOperation(unlike);
  await jest.runAllTimersAsync();
  expect(sendOperation).toHaveBeenCalledTimes(1);
  response.resolve();
  await jest.runAllTimersAsync();

  expect(sendOperation.mock.calls.map(([{ name }]) => name)).toEqual(["like", "unlike"]);
});

it("an attempt in flight is not retried once it has been replaced", async () => {
  const queue = startTestQueue({ errorsByName: { like: [networkError] } });

  queue.enqueueOperation(like);
  queue.enqueueOperation(unlike);
  await jest.runAllTimersAsync();

  expect(queue.attemptedNames).toEqual(["like", "unlike"]);
});
