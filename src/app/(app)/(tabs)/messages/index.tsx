import { ConversationsScreen } from "@/screens/messages/conversations-screen";

export default function MessagesRoute() {
  return <ConversationsScreen />;
}
