import { QueryClient } from "@tanstack/react-query";

import { accountKeys } from "@/api/query-keys/account";
import { discoverKeys } from "@/api/query-keys/discover";
import { postKeys } from "@/api/query-keys/posts";
import { createCurrentUser, createUserSummary } from "@/testing/factories";

import { storeOwnProfile } from "../profile-cache";

const user = createCurrentUser();
const browseKey = discoverKeys.browse(undefined);

function createCache() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const items = [
    { id: "own-post", author: createUserSummary({ id: user.id, displayName: "Mossy" }) },
    { id: "other-post", author: createUserSummary({ displayName: "Tom K." }) },
  ];
  queryClient.setQueryData(postKeys.feed, { pages: [{ items }], pageParams: [undefined] });
  queryClient.setQueryData(accountKeys.currentUser, user);
  queryClient.setQueryData(browseKey, { keepers: [] });
  const getPosts = () => queryClient.getQueryData(postKeys.feed).pages[0].items;
  const isInvalidated = (queryKey) => queryClient.getQueryState(queryKey).isInvalidated;
  return { queryClient, getPosts, isInvalidated };
}

it("a new name reaches the user's cached posts and leaves other posts identical", () => {
  const { queryClient, getPosts } = createCache();
  const otherPost = getPosts()[1];

  storeOwnProfile(queryClient, { ...user, displayName: "Moss" });

  expect(getPosts()[0].author.displayName).toBe("Moss");
  expect(getPosts()[1]).toBe(otherPost);
});

it("a new name reloads neither the feed nor Discover", () => {
  const { queryClient, isInvalidated } = createCache();

  storeOwnProfile(queryClient, { ...user, displayName: "Moss" });

  expect([postKeys.feed, browseKey].map(isInvalidated)).toEqual([false, false]);
});

it("a new location reloads Discover but not the feed", () => {
  const { queryClient, isInvalidated } = createCache();

  storeOwnProfile(queryClient, { ...user, geoCell: "1423:1848" });

  expect([postKeys.feed, browseKey].map(isInvalidated)).toEqual([false, true]);
});

it("a saved profile survives a response that was requested before it", async () => {
  const { queryClient } = createCache();
  const queryKey = accountKeys.currentUser;
  const request = queryClient.fetchQuery({ queryKey, queryFn: async () => user });

  storeOwnProfile(queryClient, { ...user, bio: "Lilly Whites" });
  await request;

  expect(queryClient.getQueryData(queryKey).bio).toBe("Lilly Whites");
});
