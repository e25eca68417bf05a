import { QueryClient } from "@tanstack/react-query";

import { applyUserVisibility, evictFromCache } from "../cache-eviction";

function createClient(dataByKey) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  for (const [key, data] of Object.entries(dataByKey)) queryClient.setQueryData([key], data);
  return queryClient;
}

function createList(...items) {
  return { pages: [{ items, nextCursor: null }], pageParams: [null] };
}

describe("evictFromCache", () => {
  it("removes the record's row from a list without a refetch", () => {
    const queryClient = createClient({ feed: createList({ id: "post-1" }, { id: "post-2" }) });

    evictFromCache(queryClient, "post-1");

    expect(queryClient.getQueryData(["feed"])).toEqual(createList({ id: "post-2" }));
    expect(queryClient.getQueryState(["feed"]).isInvalidated).toBe(false);
  });

  it("removes the row from a response that was in flight", async () => {
    const feed = createList({ id: "post-1" });
    const queryClient = createClient({ feed });
    const request = queryClient.fetchQuery({ queryKey: ["feed"], queryFn: async () => feed });

    evictFromCache(queryClient, "post-1");
    await request;

    expect(queryClient.getQueryData(["feed"])).toEqual(createList());
  });

  it("refetches a list whose row only mentioned the record", () => {
    const queryClient = createClient({ feed: createList({ id: "post-1", geckoIds: ["gecko-1"] }) });

    evictFromCache(queryClient, "gecko-1");

    expect(queryClient.getQueryData(["feed"])).toEqual(createList());
    expect(queryClient.getQueryState(["feed"]).isInvalidated).toBe(true);
  });

  it("clears a query that is keyed by the record", () => {
    const queryClient = createClient({ "chat/user-b": createList({ id: "own-message" }) });

    evictFromCache(queryClient, "user-b");

    expect(queryClient.getQueryData(["chat/user-b"])).toBeUndefined();
  });
});

describe("applyUserVisibility", () => {
  it("leaves a blocked user in no cached query", () => {
    const queryClient = createClient({
      feed: createList({ id: "post-1", author: { id: "user-b" } }),
      profile: { id: "user-b" },
      stories: [{ author: { id: "user-b" } }],
    });

    applyUserVisibility(queryClient, "user-b", false);

    expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain("user-b");
  });

  it("keeps other data, and marks it stale for its counts", () => {
    const queryClient = createClient({ post: { id: "post-by-c", commentCount: 1 } });

    applyUserVisibility(queryClient, "user-b", false);

    expect(queryClient.getQueryState(["post"])).toMatchObject({
      data: { id: "post-by-c" },
      isInvalidated: true,
    });
  });
});
