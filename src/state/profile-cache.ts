import type { QueryClient } from "@tanstack/react-query";

import { accountKeys } from "@/api/query-keys/account";
import { discoverKeys } from "@/api/query-keys/discover";
import { keeperKeys } from "@/api/query-keys/keepers";
import { postKeys } from "@/api/query-keys/posts";
import type { Schemas } from "@/api/types";

import { containsId } from "./cache-eviction";
import type { CurrentUser } from "./session/user-session";
import { updateQueries } from "./update-queries";

/** Copies `value`, with the current fields in each embedded `UserSummary` of `user`. */
function replaceUserSummaries(value: unknown, user: CurrentUser): unknown {
  if (Array.isArray(value)) return value.map((item) => replaceUserSummaries(item, user));
  if (typeof value !== "object" || value === null) return value;
  if ("id" in value && value.id === user.id && "handle" in value) {
    const { handle, displayName, avatar, avatarUrl, country } = user;
    return { ...value, handle, displayName, avatar, avatarUrl, country };
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, replaceUserSummaries(field, user)]),
  );
}

/** Shows a saved profile in every cached post, comment and list, without reloading them. */
export function storeOwnProfile(queryClient: QueryClient, user: CurrentUser): void {
  const previousUser = queryClient.getQueryData<CurrentUser>(accountKeys.currentUser);
  updateQueries(queryClient, {}, (data) =>
    containsId(data, user.id) ? replaceUserSummaries(data, user) : data,
  );
  updateQueries(queryClient, { queryKey: accountKeys.currentUser, exact: true }, () => user);
  // `updateQueries` skips a query that has not loaded, and the session mirrors this one.
  queryClient.setQueryData(accountKeys.currentUser, user);
  updateQueries<Schemas["Profile"]>(
    queryClient,
    { queryKey: keeperKeys.profile(user.id), exact: true },
    (profile) => ({ ...profile, bio: user.bio }),
  );

  const hasAudienceChanged =
    user.geoCell !== previousUser?.geoCell ||
    user.country !== previousUser.country ||
    user.discoverable !== previousUser.discoverable;
  if (!hasAudienceChanged) return;
  for (const queryKey of [discoverKeys.all, keeperKeys.suggestions, postKeys.feedHead]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
