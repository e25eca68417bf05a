import type { Schemas } from "@/api/types";
import { useRecordItems } from "@/hooks/offline-queue/use-queue-items";
import type { OperationItem } from "@/state/offline-queue/operation";
import { applyCommentItem, applyPostItem } from "@/state/posts/pending-changes";

const isUnsent = ({ status }: OperationItem) => status !== "rejected";

/** The cached post with the user's unsent edits, like and save applied over it. */
export function usePostWithChanges<Post extends Schemas["Post"]>(cachedPost: Post): Post {
  return useRecordItems(cachedPost.id, "updatePost", "setPostLike", "setPostSave")
    .filter(isUnsent)
    .reduce(applyPostItem, cachedPost);
}

/** The cached comment with the user's unsent edit and like applied over it. */
export function useCommentWithChanges(cachedComment: Schemas["Comment"]): Schemas["Comment"] {
  return useRecordItems(cachedComment.id, "updateComment", "setCommentLike")
    .filter(isUnsent)
    .reduce(applyCommentItem, cachedComment);
}
