import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";

import {
  getOperationDependencies,
  type OperationItem,
  type OperationType,
} from "@/state/offline-queue/operation";
import { findNextSendableItem } from "@/state/offline-queue/queue-dependencies";

import { useOfflineQueue } from "./use-offline-queue";

function hasOperationType<Type extends OperationType>(
  item: OperationItem,
  types: readonly Type[],
): item is OperationItem & OperationItem<Type> {
  return types.some((type) => type === item.operation.type);
}

/** Every item of `types`, rejected ones included, oldest first. Other types cause no render. */
export function useQueueItems<Type extends OperationType>(...types: Type[]): OperationItem<Type>[] {
  return useStore(
    useOfflineQueue().store,
    useShallow(({ items }) => items.filter((item) => hasOperationType(item, types))),
  );
}

/** The pending and failed items of `types`, oldest first, to apply over server data. */
export function usePendingOperations<Type extends OperationType>(
  ...types: Type[]
): OperationItem<Type>[] {
  return useStore(
    useOfflineQueue().store,
    useShallow(({ items }) =>
      items
        .filter((item) => item.status !== "rejected")
        .filter((item) => hasOperationType(item, types)),
    ),
  );
}

/** The items of `types` that require one record, oldest first. Other records cause no render. */
export function useRecordItems<Type extends OperationType>(
  recordId: string,
  ...types: Type[]
): OperationItem<Type>[] {
  return useStore(
    useOfflineQueue().store,
    useShallow(({ items }) =>
      items
        .filter((item) => getOperationDependencies(item.operation).requiredIds?.includes(recordId))
        .filter((item) => hasOperationType(item, types)),
    ),
  );
}

/** The refused item that an editor's `draftId` parameter names. */
export function useRejectedOperation<Type extends OperationType>(
  draftId: string | undefined,
  ...types: Type[]
): OperationItem<Type> | undefined {
  return useStore(useOfflineQueue().store, ({ items }) =>
    items
      .filter((item) => hasOperationType(item, types))
      .find(({ id, status }) => id === draftId && status === "rejected"),
  );
}

/** Counts everything that has not reached the server, refused drafts included. */
export function useUnsentItemCount() {
  return useStore(useOfflineQueue().store, ({ items }) => items.length);
}

/** Counts the items that will be sent without any action by the user. */
export function usePendingItemCount() {
  return useStore(
    useOfflineQueue().store,
    ({ items }) => items.filter(({ status }) => status === "pending").length,
  );
}

/** Counts the failed and rejected items, which stay unsent until the user acts. */
export function useStalledItemCount() {
  return useStore(
    useOfflineQueue().store,
    ({ items }) => items.filter(({ status }) => status !== "pending").length,
  );
}

/** False while the item waits behind another one. */
export function useIsNextToSend(itemId: string) {
  return useStore(
    useOfflineQueue().store,
    ({ items }) => findNextSendableItem(items, getOperationDependencies)?.id === itemId,
  );
}

export function useAllQueueItems() {
  return useStore(useOfflineQueue().store, ({ items }) => items);
}
