import { focusManager, QueryClient } from "@tanstack/react-query";
import { createMMKV } from "react-native-mmkv";

import { persistQueries, restoreQueries } from "@/state/query-persistence";

const storage = createMMKV({ id: "test" });

function startClient() {
  const queryClient = new QueryClient();
  restoreQueries(queryClient, storage);
  persistQueries(queryClient, storage);
  return queryClient;
}

function restartClient() {
  jest.advanceTimersByTime(1000);
  return startClient();
}

function fetchData(queryClient, name, data, meta = { persist: true }) {
  return queryClient.fetchQuery({ queryKey: [name], queryFn: async () => data, meta });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => focusManager.setFocused(undefined));

it("a persisted query is restored synchronously, marked for a refetch", async () => {
  await fetchData(startClient(), "geckos", ["Ember"]);

  const state = restartClient().getQueryState(["geckos"]);

  expect(state).toMatchObject({ data: ["Ember"], isInvalidated: true });
});

it("a query without meta.persist is not stored", async () => {
  await fetchData(startClient(), "search", ["Ember"], {});

  expect(restartClient().getQueryData(["search"])).toBeUndefined();
});

it("a burst of changes to one query writes only that query, once", async () => {
  const firstClient = startClient();
  await fetchData(firstClient, "geckos", ["Ember"]);
  await fetchData(firstClient, "feed", ["Post"]);
  const queryClient = restartClient();
  const changedKeys = [];
  storage.addOnValueChangedListener((key) => changedKeys.push(decodeURIComponent(key)));

  queryClient.setQueryData(["feed"], ["First"]);
  queryClient.setQueryData(["feed"], ["Second"]);
  jest.advanceTimersByTime(1000);

  expect(changedKeys).toEqual(['query:["feed"]']);
});

it("pending changes are written as the app leaves the foreground", async () => {
  await fetchData(startClient(), "geckos", ["Ember"]);

  focusManager.setFocused(false);

  expect(startClient().getQueryData(["geckos"])).toEqual(["Ember"]);
});

it("a failed refetch keeps the stored data", async () => {
  const queryClient = startClient();
  await fetchData(queryClient, "geckos", ["Ember"]);

  await fetchData(queryClient, "geckos", Promise.reject(new Error("Offline"))).catch(() => null);

  expect(restartClient().getQueryState(["geckos"])).toMatchObject({
    data: ["Ember"],
    status: "success",
  });
});

it("an unobserved persisted query is not garbage-collected", async () => {
  const queryClient = startClient();
  await fetchData(queryClient, "geckos", ["Ember"]);

  jest.advanceTimersByTime(24 * 60 * 60 * 1000);

  expect(queryClient.getQueryData(["geckos"])).toEqual(["Ember"]);
});

it.each(["removeQueries", "resetQueries"])(
  "%s deletes a restored query from storage",
  async (method) => {
    await fetchData(startClient(), "chat", ["Hello"]);

    await restartClient()[method]({ queryKey: ["chat"] });

    expect(restartClient().getQueryData(["chat"])).toBeUndefined();
  },
);

it("persistedPageCount limits the stored pages", async () => {
  const data = { pages: ["first", "second"], pageParams: [null, "cursor"] };
  await fetchData(startClient(), "feed", data, { persist: true, persistedPageCount: 1 });

  expect(restartClient().getQueryData(["feed"])).toEqual({ pages: ["first"], pageParams: [null] });
});

it("a corrupt entry is dropped", () => {
  storage.set("query:broken", "{");

  startClient();

  expect(storage.getAllKeys()).toEqual([]);
});
