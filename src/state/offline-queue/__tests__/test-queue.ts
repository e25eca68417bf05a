import { randomUUID } from "expo-crypto";
import { createMMKV } from "react-native-mmkv";

import { ApiError } from "@/api/api-error";

import { createOfflineQueue } from "../create-offline-queue";

export const networkError = new ApiError(0, { code: "network" });
export const notFoundError = new ApiError(404, { code: "not_found" });

export function createOperation(name, dependencies = {}) {
  return { name, dependencies: { orderingKey: name, ...dependencies } };
}

/** `errorsByName` lists what each attempt of an operation throws; later attempts succeed. */
export function startTestQueue({
  errorsByName = {},
  storage = createMMKV({ id: randomUUID() }),
  ...options
} = {}) {
  const attemptedNames = [];
  const onReject = jest.fn();
  const queue = createOfflineQueue({
    storage,
    getDependencies: (operation) => operation.dependencies,
    sendOperation: async ({ name }) => {
      attemptedNames.push(name);
      const error = errorsByName[name]?.shift();
      if (error) throw error;
    },
    canBecomeDraft: () => true,
    isServerReachable: () => true,
    onRelease: jest.fn(),
    reportError: jest.fn(),
    ...options,
  });
  const stopSending = queue.startSending(onReject);
  const getItems = () => queue.store.getState().items;
  const getStatuses = () => getItems().map((item) => `${item.operation.name}: ${item.status}`);
  return { ...queue, storage, stopSending, attemptedNames, onReject, getItems, getStatuses };
}
