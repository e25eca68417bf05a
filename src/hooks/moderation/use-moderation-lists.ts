import { unwrapResponse } from "@/api/client";
import { moderationKeys } from "@/api/query-keys/safety";
import { useUserSession } from "@/hooks/session/use-user-session";
import { usePagedQuery } from "@/hooks/use-paged-query";

// Neither list is persisted: reported content should not stay on a moderator's phone.

export function useModerationQueue() {
  const { api } = useUserSession();
  return usePagedQuery({
    queryKey: moderationKeys.queue,
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(api.GET("/moderation/queue", { params: { query: { cursor } }, signal })),
  });
}

/** Every decision, or those on one author. */
export function useModerationLog(authorId?: string) {
  const { api } = useUserSession();
  return usePagedQuery({
    queryKey: moderationKeys.log(authorId),
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(
        api.GET("/moderation/actions", { params: { query: { cursor, authorId } }, signal }),
      ),
  });
}
