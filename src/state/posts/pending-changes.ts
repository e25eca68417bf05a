import type { Schemas } from "@/api/types";
import type { OperationItem } from "@/state/offline-queue/operation";
import { applyLike } from "@/utils/posts/like-state";

type PostItem = OperationItem<"updatePost" | "setPostLike" | "setPostSave">;
type CommentItem = OperationItem<"updateComment" | "setCommentLike">;

function applyText<Target extends { text: string; editedAt: string | null }>(
  target: Target,
  text: string,
  editedAt: string,
): Target {
  return text === target.text ? target : { ...target, text, editedAt };
}

/** Returns `post` as it will read once the operation has been sent. */
export function applyPostItem<Post extends Schemas["Post"]>(
  post: Post,
  { operation, createdAt }: PostItem,
): Post {
  if (operation.type === "setPostLike") return applyLike(post, operation.payload.isLiked);
  if (operation.type === "setPostSave") return { ...post, isSaved: operation.payload.isSaved };

  const { text = post.text, photoDescriptions } = operation.payload.changes;
  const photos = post.photos.map((photo, index) => ({
    ...photo,
    description: photoDescriptions?.[index] ?? photo.description,
  }));
  return applyText({ ...post, photos }, text, createdAt);
}

/** Returns `comment` as it will read once the operation has been sent. */
export function applyCommentItem(
  comment: Schemas["Comment"],
  { operation, createdAt }: CommentItem,
): Schemas["Comment"] {
  return operation.type === "setCommentLike"
    ? applyLike(comment, operation.payload.isLiked)
    : applyText(comment, operation.payload.text, createdAt);
}
