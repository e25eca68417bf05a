import { onlineManager } from "@tanstack/react-query";
import type { MMKV } from "react-native-mmkv";

import { ApiError } from "@/api/api-error";

import {
  findDependantItems,
  findDuplicateItem,
  findNextSendableItem,
  findReplacedItems,
} from "./queue-dependencies";
import type { OperationDependencies, QueueItem, Rejection, RejectionReason } from "./queue-item";
import { createQueueStore } from "./queue-store";
import { decideOnFailure } from "./retry-policy";

export const OUTCOME_TIMEOUT_MS = 5_000;

export type OperationOutcome =
  { status: "sent" } | { status: "pending" } | { status: "rejected"; error: ApiError };

export type OfflineQueueOptions<TOperation> = {
  storage: MMKV;
  getDependencies: (operation: TOperation) => OperationDependencies;
  /** False for an operation that is dropped after a refusal instead of becoming a draft. */
  canBecomeDraft: (operation: TOperation) => boolean;
  /** Throws an ApiError on failure. `signal` aborts when the item is discarded or the queue stops. */
  sendOperation: (operation: TOperation, signal: AbortSignal) => Promise<void>;
  /** False while the device has a network that does not reach the server. */
  isServerReachable: () => boolean;
  /** Called once an item has left the queue: sent, discarded or queued again as a new item. */
  onRelease: (item: QueueItem<TOperation>) => void;
  reportError: (error: unknown) => void;
};

/** Sends operations one at a time, in order, from `startSending` until its result is called. */
export function createOfflineQueue<TOperation>(options: OfflineQueueOptions<TOperation>) {
  type Item = QueueItem<TOperation>;
  const { getDependencies } = options;
  const { store, getItems, findItem, appendItem, replaceItem, removeItem } =
    createQueueStore<TOperation>(options.storage);

  const retryCounts = new Map<string, number>();
  const waiters = new Map<string, ((outcome: OperationOutcome) => void)[]>();
  let onReject: ((rejection: Rejection<TOperation>) => void) | undefined;
  let isRunning = false;
  let isWaitingForConnection = false;
  let activeAttempt: { itemId: string; controller: AbortController } | undefined;
  let delayTimer: ReturnType<typeof setTimeout> | undefined;

  const canSend = () =>
    isRunning && !isWaitingForConnection && delayTimer === undefined && onlineManager.isOnline();

  async function sendNextItem() {
    if (activeAttempt || !canSend()) return;
    const item = findNextSendableItem(getItems(), getDependencies);
    if (!item) return;

    const controller = new AbortController();
    activeAttempt = { itemId: item.id, controller };
    try {
      await options.sendOperation(item.operation, controller.signal);
      if (!controller.signal.aborted) completeItem(item);
    } catch (error) {
      if (!controller.signal.aborted) handleFailure(item, error);
    }
    activeAttempt = undefined;
    resolveWaiters(item.id, { status: "pending" });
    void sendNextItem();
  }

  /** Call it when the connection may be back. */
  function resumeSending() {
    isWaitingForConnection = false;
    void sendNextItem();
  }

  function releaseItem(item: Item) {
    retryCounts.delete(item.id);
    removeItem(item.id);
    options.onRelease(item);
  }

  function cancelItem(item: Item) {
    if (activeAttempt?.itemId === item.id) activeAttempt.controller.abort();
    releaseItem(item);
  }

  function completeItem(item: Item) {
    releaseItem(item);
    resolveWaiters(item.id, { status: "sent" });
  }

  function handleFailure(item: Item, error: unknown) {
    if (!(error instanceof ApiError)) options.reportError(error);
    const retryCount = retryCounts.get(item.id) ?? 0;
    const isOnline = onlineManager.isOnline() && options.isServerReachable();
    const decision = decideOnFailure(error, { retryCount, isOnline });

    switch (decision.action) {
      case "waitForConnection":
        isWaitingForConnection = true;
        return;
      case "waitForSignIn":
        isRunning = false;
        return;
      case "waitForRateLimit":
        return delaySending(decision.delayMs);
      case "retry":
        retryCounts.set(item.id, retryCount + 1);
        return delaySending(decision.delayMs);
      case "fail":
        retryCounts.delete(item.id);
        return replaceItem({ ...item, status: "failed" });
      case "reject":
        retryCounts.delete(item.id);
        return rejectItem(item, decision.error);
    }
  }

  function delaySending(delayMs: number) {
    delayTimer = setTimeout(() => {
      delayTimer = undefined;
      void sendNextItem();
    }, delayMs);
  }

  function rejectItem(item: Item, error: ApiError) {
    rejectDependants(item);
    if (waiters.has(item.id)) {
      // The waiting form still holds the content, so no draft is kept.
      removeItem(item.id);
      resolveWaiters(item.id, { status: "rejected", error });
      return;
    }
    const { code, values } = error.fieldErrors[0] ?? error;
    const reason = { code, values };
    keepAsDraftOrRelease(item, reason);
    onReject?.({ operation: item.operation, reason });
  }

  function rejectDependants(parent: Item) {
    for (const dependant of findDependantItems(getItems(), parent, getDependencies)) {
      keepAsDraftOrRelease(dependant, { code: "dependency_not_sent" });
    }
  }

  function keepAsDraftOrRelease(item: Item, rejectionReason: RejectionReason) {
    if (!options.canBecomeDraft(item.operation)) return releaseItem(item);
    replaceItem({ ...item, status: "rejected", rejectionReason });
  }

  function resolveWaiters(itemId: string, outcome: OperationOutcome) {
    for (const resolve of waiters.get(itemId) ?? []) resolve(outcome);
    waiters.delete(itemId);
  }

  function enqueueOperation(operation: TOperation) {
    const item = findDuplicateItem(getItems(), operation, getDependencies) ?? appendItem(operation);
    // An attempt in flight still ends before the next one starts, so the server sees `item` last.
    for (const replacedItem of findReplacedItems(getItems(), item, getDependencies)) {
      cancelItem(replacedItem);
    }
    resumeSending();
    return item.id;
  }

  /** Resolves to "pending" when offline, behind other items, or after OUTCOME_TIMEOUT_MS. */
  async function enqueueAndWait(operation: TOperation): Promise<OperationOutcome> {
    const itemId = enqueueOperation(operation);
    if (activeAttempt?.itemId !== itemId) return { status: "pending" };

    const outcome = new Promise<OperationOutcome>((resolve) => {
      waiters.set(itemId, [...(waiters.get(itemId) ?? []), resolve]);
    });
    const timer = setTimeout(
      () => resolveWaiters(itemId, { status: "pending" }),
      OUTCOME_TIMEOUT_MS,
    );
    return outcome.finally(() => clearTimeout(timer));
  }

  /** A failed item keeps its position. A rejected one goes last, after any corrected parent. */
  function retryItem(itemId: string) {
    const item = findItem(itemId);
    if (item?.status === "failed") replaceItem({ ...item, status: "pending" });
    if (item?.status === "rejected") {
      enqueueOperation(item.operation);
      discardItem(item.id);
    }
    resumeSending();
  }

  function discardItem(itemId: string) {
    const item = findItem(itemId);
    if (!item) return;
    if (item.status !== "rejected") rejectDependants(item);
    cancelItem(item);
    void sendNextItem();
  }

  /** `rejectionListener` receives each refusal that no `enqueueAndWait` caller receives. */
  function startSending(rejectionListener: (rejection: Rejection<TOperation>) => void) {
    onReject = rejectionListener;
    isRunning = true;
    const unsubscribe = onlineManager.subscribe(resumeSending);
    resumeSending();

    return function stopSending() {
      isRunning = false;
      unsubscribe();
      clearTimeout(delayTimer);
      delayTimer = undefined;
      activeAttempt?.controller.abort();
    };
  }

  return {
    store,
    enqueueOperation,
    enqueueAndWait,
    retryItem,
    discardItem,
    resumeSending,
    startSending,
  };
}
