export const messageKeys = {
  conversationLists: ["messages", "conversations"] as const,
  /** An empty `query` is the full list. */
  conversations: (query: string) => ["messages", "conversations", query] as const,
  chat: (peerId: string) => ["messages", "chat", peerId] as const,
  unreadCount: ["messages", "unread-count"] as const,
};
