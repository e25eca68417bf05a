import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { unwrapResponse } from "@/api/client";
import { activityKeys } from "@/api/query-keys/safety";
import { useUserSession } from "@/hooks/session/use-user-session";
import { usePagedQuery } from "@/hooks/use-paged-query";

/** Marks Activity read when the screen is left, so that new items stay highlighted until then. */
function useMarkReadOnBlur(): void {
  const { api } = useUserSession();
  const queryClient = useQueryClient();
  const { mutate: markRead } = useMutation({
    mutationFn: () => unwrapResponse(api.POST("/activity/read")),
    onMutate: () => queryClient.setQueryData(activityKeys.unreadCount, { count: 0 }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: activityKeys.all }),
  });

  useFocusEffect(
    useCallback(
      () => () => {
        const list = queryClient.getQueryState(activityKeys.list);
        const isCurrent = list?.status === "success" && list.fetchStatus === "idle";
        if (isCurrent) markRead();
      },
      [queryClient, markRead],
    ),
  );
}

export function useActivityList() {
  const { api } = useUserSession();
  useMarkReadOnBlur();
  return usePagedQuery({
    queryKey: activityKeys.list,
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(api.GET("/activity", { params: { query: { cursor } }, signal })),
    refetchOnMount: "always",
    meta: { persist: true },
  });
}
