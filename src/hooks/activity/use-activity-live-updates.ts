import { useQueryClient } from "@tanstack/react-query";

import { activityKeys } from "@/api/query-keys/safety";
import { useSocketEvent } from "@/hooks/use-socket-event";
import { useSocketReconnect } from "@/hooks/use-socket-reconnect";

export function useActivityLiveUpdates(): void {
  const queryClient = useQueryClient();
  const refreshActivity = () => void queryClient.invalidateQueries({ queryKey: activityKeys.all });

  useSocketEvent("activity:new", refreshActivity);
  useSocketEvent("activity:changed", refreshActivity);
  useSocketReconnect(refreshActivity);
}
