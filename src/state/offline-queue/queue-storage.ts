import type { MMKV } from "react-native-mmkv";

import { readRecord, writeRecord } from "@/state/versioned-storage";

import type { QueueItem } from "./queue-item";

// Each item has its own key, so that a change writes one item whatever the length of the queue.
export const QUEUE_KEY_PREFIX = "offline-queue.";

export function loadQueueItems<TOperation>(storage: MMKV): QueueItem<TOperation>[] {
  return storage
    .getAllKeys()
    .filter((key) => key.startsWith(QUEUE_KEY_PREFIX))
    .flatMap((key) => readRecord<QueueItem<TOperation>>(storage, key) ?? [])
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
}

export function saveQueueItem(storage: MMKV, item: QueueItem<unknown>) {
  writeRecord(storage, QUEUE_KEY_PREFIX + item.id, item);
}

export function deleteQueueItem(storage: MMKV, itemId: string) {
  storage.remove(QUEUE_KEY_PREFIX + itemId);
}
