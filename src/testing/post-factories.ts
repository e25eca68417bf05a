import { randomUUID } from "expo-crypto";

import type { Schemas } from "@/api/types";

import { createPhoto, createUserSummary } from "./factories";

let recordCount = 0;

/** Later than that of every record created before. */
function createTimestamp() {
  recordCount += 1;
  return new Date(Date.UTC(2026, 0, 1, 0, recordCount)).toISOString();
}

const UNCHANGED_RECORD = {
  likeCount: 0,
  isLiked: false,
  hidden: false,
  underReview: false,
  editedAt: null,
};

export function createPost(overrides: Partial<Schemas["FeedPost"]> = {}): Schemas["FeedPost"] {
  const author = overrides.author ?? {
    ...createUserSummary(),
    isFollowing: true,
    followsViewer: false,
  };
  return {
    ...UNCHANGED_RECORD,
    id: randomUUID(),
    kind: "post",
    authorId: author.id,
    author,
    text: "Fresh shed",
    mentions: [],
    photos: [{ ...createPhoto(), description: "" }],
    geckos: [],
    commentCount: 0,
    isSaved: false,
    isNearby: false,
    expiresAt: null,
    createdAt: createTimestamp(),
    ...overrides,
  };
}

/** A thread, which also serves as a plain comment or, with `parentId`, as a reply. */
export function createThread(
  overrides: Partial<Schemas["CommentThread"]> = {},
): Schemas["CommentThread"] {
  const author =
    overrides.author ?? createUserSummary({ handle: "nordgeck", displayName: "Nordgeck" });
  return {
    ...UNCHANGED_RECORD,
    id: randomUUID(),
    postId: randomUUID(),
    parentId: null,
    authorId: author.id,
    author,
    text: "Lovely",
    mentions: [],
    replyCount: 0,
    replies: { items: [], nextCursor: null },
    createdAt: createTimestamp(),
    ...overrides,
  };
}
