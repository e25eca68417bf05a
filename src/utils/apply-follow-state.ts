function isKeeper(value: object, userId: string): value is { isFollowing: unknown } {
  return "isFollowing" in value && "id" in value && value.id === userId;
}

/**
 * Sets `isFollowing` on every copy of a keeper inside an API response, and adjusts a profile's
 * `followerCount`. Parts without a change keep their identity, so only that keeper's rows render.
 */
export function applyFollowState(value: unknown, userId: string, isFollowing: boolean): unknown {
  if (typeof value !== "object" || value === null) return value;

  if (isKeeper(value, userId)) {
    if (value.isFollowing === isFollowing) return value;
    if (!("followerCount" in value) || typeof value.followerCount !== "number") {
      return { ...value, isFollowing };
    }
    return { ...value, isFollowing, followerCount: value.followerCount + (isFollowing ? 1 : -1) };
  }

  const entries: [string, unknown][] = Object.entries(value);
  const children = entries.map(([, child]) => applyFollowState(child, userId, isFollowing));
  if (entries.every(([, child], index) => child === children[index])) return value;
  if (Array.isArray(value)) return children;
  return Object.fromEntries(entries.map(([key], index) => [key, children[index]]));
}
