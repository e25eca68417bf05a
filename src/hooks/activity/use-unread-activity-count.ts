import { useQuery } from "@tanstack/react-query";

import { unwrapResponse } from "@/api/client";
import { activityKeys } from "@/api/query-keys/safety";
import { useUserSession } from "@/hooks/session/use-user-session";

export function useUnreadActivityCount(): number {
  const { api } = useUserSession();
  const { data } = useQuery({
    queryKey: activityKeys.unreadCount,
    queryFn: ({ signal }) => unwrapResponse(api.GET("/activity/unread", { signal })),
    meta: { persist: true },
  });
  return data?.count ?? 0;
}
