import { lineageKeys } from "@/api/query-keys/lineage";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useSocketEvent } from "@/hooks/use-socket-event";

export function useLineageLiveUpdates(): void {
  const { queryClient } = useUserSession();
  useSocketEvent("lineage:changed", () => {
    void queryClient.invalidateQueries({ queryKey: lineageKeys.all });
  });
}
