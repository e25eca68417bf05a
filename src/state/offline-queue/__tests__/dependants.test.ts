import { onlineManager } from "@tanstack/react-query";

import { OUTCOME_TIMEOUT_MS } from "../create-offline-queue";
import { createOperation, networkError, notFoundError, startTestQueue } from "./test-queue";

const sire = createOperation("sire", { createdId: "sire" });
const child = createOperation("child", { createdId: "child", requiredIds: ["sire"] });
const weight = createOperation("weight", { orderingKey: "child", requiredIds: ["child"] });
const message = createOperation("message");

async function enqueueAll(queue, operations) {
  const itemIds = operations.map((operation) => queue.enqueueOperation(operation));
  await jest.runAllTimersAsync();
  return itemIds;
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});

afterEach(() => jest.useRealTimers());

describe("a failed item", () => {
  const startFailingQueue = (name) =>
    startTestQueue({ errorsByName: { [name]: Array(4).fill(networkError) } });

  it("holds back its dependants, transitively, and nothing else", async () => {
    const queue = startFailingQueue("sire");

    await enqueueAll(queue, [sire, child, weight, message]);

    expect(queue.getStatuses()).toEqual(["sire: failed", "child: pending", "weight: pending"]);
  });

  it("holds back later operations with its ordering key", async () => {
    const queue = startFailingQueue("message");

    await enqueueAll(queue, [message, createOperation("next", { orderingKey: "message" })]);

    expect(queue.getStatuses()).toEqual(["message: failed", "next: pending"]);
  });

  it("is sent before its dependants on Retry", async () => {
    const queue = startFailingQueue("sire");
    const [sireItemId] = await enqueueAll(queue, [sire, child, weight]);

    queue.retryItem(sireItemId);
    await jest.runAllTimersAsync();

    expect(queue.attemptedNames.slice(4)).toEqual(["sire", "child", "weight"]);
  });

  it("returns its dependants as drafts on Discard", async () => {
    const queue = startFailingQueue("child");
    const [childItemId] = await enqueueAll(queue, [child, weight]);

    queue.discardItem(childItemId);

    expect(queue.getStatuses()).toEqual(["weight: rejected"]);
  });
});

describe("a refused item", () => {
  it("drops a weight with its reason and still sends the message after it", async () => {
    const queue = startTestQueue({ errorsByName: { weight: [notFoundError] } });

    await enqueueAll(queue, [weight, message]);

    expect(queue.attemptedNames).toEqual(["weight", "message"]);
    expect(queue.getStatuses()).toEqual(["weight: rejected"]);
    expect(queue.onReject).toHaveBeenCalledWith({
      operation: weight,
      reason: { code: "not_found", values: {} },
    });
  });

  it("becomes a draft together with its dependants, which are never attempted", async () => {
    const onRelease = jest.fn();
    const queue = startTestQueue({ errorsByName: { sire: [notFoundError] }, onRelease });

    await enqueueAll(queue, [sire, child, weight]);

    expect(queue.attemptedNames).toEqual(["sire"]);
    expect(queue.getItems().map((item) => item.rejectionReason.code)).toEqual([
      "not_found",
      "dependency_not_sent",
      "dependency_not_sent",
    ]);
    expect(onRelease).not.toHaveBeenCalled();
  });

  it("is dropped when it cannot become a draft", async () => {
    const queue = startTestQueue({
      errorsByName: { message: [notFoundError] },
      canBecomeDraft: () => false,
    });

    await enqueueAll(queue, [message]);

    expect(queue.getItems()).toEqual([]);
    expect(queue.onReject).toHaveBeenCalledTimes(1);
  });

  it("stays a draft after a restart", async () => {
    const queue = startTestQueue({ errorsByName: { sire: [notFoundError] } });
    await enqueueAll(queue, [sire]);
    queue.stopSending();

    const nextQueue = startTestQueue({ storage: queue.storage });
    await jest.runAllTimersAsync();

    expect(nextQueue.getStatuses()).toEqual(["sire: rejected"]);
  });

  it("can be sent again", async () => {
    const queue = startTestQueue({ errorsByName: { sire: [notFoundError] } });
    const [sireItemId] = await enqueueAll(queue, [sire]);

    queue.retryItem(sireItemId);
    await jest.runAllTimersAsync();

    expect(queue.attemptedNames).toEqual(["sire", "sire"]);
    expect(queue.getItems()).toEqual([]);
  });
});

describe("enqueueAndWait", () => {
  it("hands a refusal to the form and keeps no draft", async () => {
    const queue = startTestQueue({ errorsByName: { sire: [notFoundError] } });

    const outcome = await queue.enqueueAndWait(sire);

    expect(outcome).toEqual({ status: "rejected", error: notFoundError });
    expect(queue.getItems()).toEqual([]);
    expect(queue.onReject).not.toHaveBeenCalled();
  });

  it("does not wait behind another item", async () => {
    const queue = startTestQueue({ sendOperation: () => new Promise(() => undefined) });
    queue.enqueueOperation(message);

    expect(await queue.enqueueAndWait(sire)).toEqual({ status: "pending" });
  });

  it("keeps a draft when the refusal arrives after the timeout", async () => {
    const queue = startTestQueue({
      sendOperation: () =>
        new Promise((_, reject) => setTimeout(reject, OUTCOME_TIMEOUT_MS + 1, notFoundError)),
    });

    const outcome = queue.enqueueAndWait(sire);
    await jest.runAllTimersAsync();

    expect(await outcome).toEqual({ status: "pending" });
    expect(queue.getStatuses()).toEqual(["sire: rejected"]);
  });
});

it("a dependant that cannot become a draft is dropped with its refused parent", async () => {
  const like = createOperation("like", { requiredIds: ["sire"] });
  const queue = startTestQueue({
    errorsByName: { sire: [notFoundError] },
    canBecomeDraft: ({ name }) => name !== "like",
  });

  await enqueueAll(queue, [sire, like]);

  expect(queue.getStatuses()).toEqual(["sire: rejected"]);
});
