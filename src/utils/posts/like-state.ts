/** Idempotent: the count moves only when the state does. */
export function applyLike<Target extends { isLiked: boolean; likeCount: number }>(
  target: Target,
  isLiked: boolean,
): Target {
  if (target.isLiked === isLiked) return target;
  return { ...target, isLiked, likeCount: Math.max(0, target.likeCount + (isLiked ? 1 : -1)) };
}
