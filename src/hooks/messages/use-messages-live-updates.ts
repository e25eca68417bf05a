import { messageKeys } from "@/api/query-keys/messages";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useSocketEvent } from "@/hooks/use-socket-event";
import { useSocketReconnect } from "@/hooks/use-socket-reconnect";
import { cacheMessage, cacheReadReceipt } from "@/state/messages/message-cache";

export function useMessagesLiveUpdates(): void {
  const { userId, queryClient } = useUserSession();

  function refreshConversations() {
    void queryClient.invalidateQueries({ queryKey: messageKeys.conversationLists });
    void queryClient.invalidateQueries({ queryKey: messageKeys.unreadCount });
  }

  useSocketEvent("message:new", (event) => cacheMessage(queryClient, event));
  useSocketEvent("message:read", (receipt) => cacheReadReceipt(queryClient, userId, receipt));
  // The moderation handler finds a hidden message by its id, but no query holds a restored one.
  useSocketEvent("content:visibility", ({ targetType, authorId, isHidden }) => {
    if (targetType !== "message") return;
    if (!isHidden) void queryClient.invalidateQueries({ queryKey: messageKeys.chat(authorId) });
    refreshConversations();
  });
  // An open chat catches up by itself, from its sequence number.
  useSocketReconnect(refreshConversations);
}
