const lists = ["posts", "list"] as const;
const details = ["posts", "detail"] as const;

export const postKeys = {
  /** The prefix of every paged list of posts. Likes, edits and deletions reach all of them. */
  lists,
  feed: [...lists, "feed"],
  /** Invalidating it counts new posts for the pill and leaves the feed as it is. */
  feedHead: ["posts", "feed-head"],
  saved: [...lists, "saved"],
  userPosts: (userId: string) => [...lists, "user", userId],
  geckoPosts: (geckoId: string) => [...lists, "gecko", geckoId],
  hashtagPosts: (tag: string) => [...lists, "hashtag", tag],
  details,
  detail: (postId: string) => [...details, postId],
  likers: (postId: string) => ["posts", "likers", postId],
  hashtagSuggestions: (prefix: string) => ["posts", "hashtag-suggestions", prefix],
} as const;
