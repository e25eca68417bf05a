import {
  focusManager,
  hydrate,
  type DehydratedState,
  type InfiniteData,
  type Query,
  type QueryClient,
} from "@tanstack/react-query";
import Constants from "expo-constants";
import type { MMKV } from "react-native-mmkv";

import { readJson, writeJson } from "./json-storage";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: {
      /** Keeps the query's data on the device, under its own storage key. */
      persist?: boolean;
      /** Limits a persisted infinite query to its first pages. */
      persistedPageCount?: number;
    };
  }
}

const KEY_PREFIX = "query:";
const WRITE_DELAY_MS = 500;
const MAX_AGE_MS = 90 * 24 * 60 * 60 * 1000;

type PersistedQuery = { appVersion?: string; query: DehydratedState["queries"][number] };

function getStorageKey(query: Query): string {
  return KEY_PREFIX + encodeURIComponent(query.queryHash);
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pages" in data && "pageParams" in data;
}

export function limitPages<Data>(data: Data, pageCount: number | undefined): Data {
  if (!isInfiniteData(data)) return data;
  return {
    ...data,
    pages: data.pages.slice(0, pageCount),
    pageParams: data.pageParams.slice(0, pageCount),
  };
}

function toPersistedQuery({ queryKey, queryHash, meta, state }: Query): PersistedQuery {
  return {
    appVersion: Constants.expoConfig?.version,
    query: {
      queryKey,
      queryHash,
      meta,
      dehydratedAt: Date.now(),
      queryType: isInfiniteData(state.data) ? "infinite" : undefined,
      state: {
        ...state,
        data: limitPages(state.data, meta?.persistedPageCount),
        status: "success",
        fetchStatus: "idle",
        fetchMeta: null,
        fetchFailureCount: 0,
        fetchFailureReason: null,
        error: null,
        isInvalidated: true,
      },
    },
  };
}

/** Loads synchronously, so that the first frame has content. Another app version's data is dropped. */
export function restoreQueries(queryClient: QueryClient, storage: MMKV): void {
  const queries: DehydratedState["queries"] = [];
  for (const key of storage.getAllKeys().filter((name) => name.startsWith(KEY_PREFIX))) {
    const entry = readJson<PersistedQuery>(storage, key);
    const isUsable =
      entry &&
      entry.appVersion === Constants.expoConfig?.version &&
      Date.now() - entry.query.dehydratedAt < MAX_AGE_MS;
    if (isUsable) queries.push(entry.query);
    else storage.remove(key);
  }
  const defaultOptions = { queries: { gcTime: Infinity } };
  hydrate(queryClient, { queries, mutations: [] }, { defaultOptions });
}

/**
 * Writes each changed query with `meta.persist` to its own key, so a change never serializes the
 * rest of the cache. Returns a function that writes the pending changes and stops.
 */
export function persistQueries(queryClient: QueryClient, storage: MMKV): () => void {
  const changedQueries = new Set<Query>();
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  function writeChangedQueries() {
    clearTimeout(writeTimer);
    writeTimer = undefined;
    for (const query of changedQueries) {
      writeJson(storage, getStorageKey(query), toPersistedQuery(query));
    }
    changedQueries.clear();
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const { query } = event;
    if (!query.meta?.persist) return;
    const isReset = event.type === "updated" && query.state.data === undefined;
    if (event.type === "removed" || isReset) {
      changedQueries.delete(query);
      storage.remove(getStorageKey(query));
    } else if (event.type === "updated" && event.action.type === "success") {
      // Exempt from garbage collection, which is indistinguishable from an explicit removal.
      query.setOptions({ ...query.options, gcTime: Infinity });
      changedQueries.add(query);
      writeTimer ??= setTimeout(writeChangedQueries, WRITE_DELAY_MS);
    }
  });

  // Timers stop in the background, where the system can also end the process.
  const unsubscribeFromFocus = focusManager.subscribe(writeChangedQueries);

  return () => {
    unsubscribe();
    unsubscribeFromFocus();
    writeChangedQueries();
  };
}
