import type { Schemas } from "@/api/types";

import type { UnsentItem } from "./chat-rows";

/** A stored conversation, a conversation with an unsent message, or both. */
export type ConversationItem = {
  peer: Schemas["UserSummary"];
  conversation?: Schemas["Conversation"];
  unsentItem?: UnsentItem;
};

/** Conversations with an unsent message come first, the most recently written on top. */
export function applyUnsentItems(
  conversations: Schemas["Conversation"][],
  unsentItems: UnsentItem[],
) {
  const itemsByPeerId = new Map<string, ConversationItem>();
  for (const unsentItem of [...unsentItems].reverse()) {
    const peer = unsentItem.operation.payload.recipient;
    // A failed message holds back the later ones, so it stands for the conversation.
    if (!itemsByPeerId.has(peer.id) || unsentItem.status === "failed") {
      itemsByPeerId.set(peer.id, { peer, unsentItem });
    }
  }
  for (const conversation of conversations) {
    const { peer } = conversation;
    itemsByPeerId.set(peer.id, { ...itemsByPeerId.get(peer.id), peer, conversation });
  }
  return [...itemsByPeerId.values()];
}
