import { useLocalSearchParams } from "expo-router";

import { NewMessageScreen } from "@/screens/messages/new-message-screen";

export default function NewMessageRoute() {
  const { query } = useLocalSearchParams<{ query?: string }>();
  return <NewMessageScreen initialSearchText={query} />;
}
