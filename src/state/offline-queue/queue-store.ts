import { randomUUID } from "expo-crypto";
import type { MMKV } from "react-native-mmkv";
import { createStore } from "zustand/vanilla";

import type { QueueItem } from "./queue-item";
import { deleteQueueItem, loadQueueItems, saveQueueItem } from "./queue-storage";

/** The ordered items, in memory and on disk. An item keeps its identity until it changes. */
export function createQueueStore<TOperation>(storage: MMKV) {
  type Item = QueueItem<TOperation>;
  const store = createStore(() => ({ items: loadQueueItems<TOperation>(storage) }));
  const getItems = () => store.getState().items;

  function appendItem(operation: TOperation) {
    const item: Item = {
      id: randomUUID(),
      sequenceNumber: (getItems().at(-1)?.sequenceNumber ?? 0) + 1,
      createdAt: new Date().toISOString(),
      status: "pending",
      operation,
    };
    saveQueueItem(storage, item);
    store.setState({ items: [...getItems(), item] });
    return item;
  }

  function replaceItem(item: Item) {
    saveQueueItem(storage, item);
    store.setState({ items: getItems().map((other) => (other.id === item.id ? item : other)) });
  }

  function removeItem(itemId: string) {
    deleteQueueItem(storage, itemId);
    store.setState({ items: getItems().filter(({ id }) => id !== itemId) });
  }

  const findItem = (itemId: string) => getItems().find(({ id }) => id === itemId);

  return { store, getItems, findItem, appendItem, replaceItem, removeItem };
}
