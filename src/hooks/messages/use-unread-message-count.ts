import { useQuery } from "@tanstack/react-query";

import { unwrapResponse } from "@/api/client";
import { messageKeys } from "@/api/query-keys/messages";
import { useUserSession } from "@/hooks/session/use-user-session";

export function useUnreadMessageCount(): number {
  const { api } = useUserSession();
  const { data } = useQuery({
    queryKey: messageKeys.unreadCount,
    queryFn: ({ signal }) => unwrapResponse(api.GET("/messages/unread-count", { signal })),
    meta: { persist: true },
  });
  return data?.count ?? 0;
}
