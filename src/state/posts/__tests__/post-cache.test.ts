import { InfiniteQueryObserver, QueryClient } from "@tanstack/react-query";

import { postKeys } from "@/api/query-keys/posts";
import { createPost } from "@/testing/post-factories";
import { applyLike } from "@/utils/posts/like-state";

import { insertOwnPost, insertSavedPost, updateCachedPost } from "../post-cache";

const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
afterEach(() => queryClient.clear());

function cachePages(queryKey, pagesOfPosts) {
  const pages = pagesOfPosts.map((items) => ({ items, nextCursor: "next" }));
  queryClient.setQueryData(queryKey, { pages, pageParams: pages.map(() => null) });
}

const getPosts = (queryKey) =>
  queryClient.getQueryData(queryKey).pages.flatMap(({ items }) => items);
const likePost = ({ id }) => updateCachedPost(queryClient, id, (post) => applyLike(post, true));

it("a like reaches every list that holds the post", () => {
  const post = createPost();
  cachePages(postKeys.feed, [[post]]);
  cachePages(postKeys.saved, [[post]]);

  likePost(post);

  expect([getPosts(postKeys.feed)[0].likeCount, getPosts(postKeys.saved)[0].likeCount]).toEqual([
    1, 1,
  ]);
});

it("a like in a feed of 500 posts replaces one object", () => {
  cachePages(
    postKeys.feed,
    Array.from({ length: 25 }, () => Array.from({ length: 20 }, () => createPost())),
  );
  const previousPosts = getPosts(postKeys.feed);

  likePost(previousPosts[321]);

  expect(
    getPosts(postKeys.feed).filter((post, index) => post !== previousPosts[index]),
  ).toHaveLength(1);
});

it("a like survives a page that was loading at the time", async () => {
  const post = createPost();
  cachePages(postKeys.feed, [[post]]);
  const nextPage = Promise.withResolvers();
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey: postKeys.feed,
    queryFn: () => nextPage.promise,
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
  const pageRequest = observer.fetchNextPage();

  likePost(post);
  nextPage.resolve({ items: [createPost()], nextCursor: null });
  await pageRequest;

  expect(getPosts(postKeys.feed).map(({ likeCount }) => likeCount)).toEqual([1, 0]);
});

it("the user's own post is inserted once, at the top", () => {
  const [oldPost, ownPost] = [createPost({ text: "Old" }), createPost({ text: "Own" })];
  cachePages(postKeys.feed, [[oldPost]]);

  insertOwnPost(queryClient, ownPost);
  insertOwnPost(queryClient, ownPost);

  expect(getPosts(postKeys.feed).map(({ text }) => text)).toEqual(["Own", "Old"]);
});

it("a saved post is inserted once, at the top of the saved list", () => {
  const [savedPost, feedPost] = [createPost({ text: "Earlier" }), createPost({ text: "New" })];
  cachePages(postKeys.saved, [[savedPost]]);
  cachePages(postKeys.feed, [[feedPost]]);

  insertSavedPost(queryClient, feedPost.id);
  insertSavedPost(queryClient, feedPost.id);

  expect(getPosts(postKeys.saved).map(({ text }) => text)).toEqual(["New", "Earlier"]);
});
