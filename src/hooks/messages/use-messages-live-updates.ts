import { messageKeys } from "@/api/query-keys/messages";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useSocketEvent } from "@/hooks/use-socket-event";
import { useSocketReconnect } from "@/hooks/use-socket-reconnect";
import { cacheMessage, cacheReadReceipt } from "@/state/messages/message-cache";

export function useMessagesLiveUpdates(): void {
  const { userId, queryClient } = useUserSession();

  useSocketEvent("message:new", (event) => cacheMessage(queryClient, event));
  useSocketEvent("message:read", (receipt) => cacheReadReceipt(queryClient, userId, receipt));
  // An open chat catches up by itself, from its sequence number.
  useSocketReconnect(() => {
    void queryClient.invalidateQueries({ queryKey: messageKeys.conversationLists });
    void queryClient.invalidateQueries({ queryKey: messageKeys.unreadCount });
  });
}
