import { useLocalSearchParams } from "expo-router";

import type { SubjectParams } from "@/hooks/messages/use-chat-subject";
import { ChatScreen } from "@/screens/messages/chat-screen";

export default function ChatRoute() {
  const { userId, subjectType, subjectId } = useLocalSearchParams<
    SubjectParams & { userId: string }
  >();
  return (
    <ChatScreen key={userId} peerId={userId} subjectType={subjectType} subjectId={subjectId} />
  );
}
