import { NewMessageScreen } from "@/screens/messages/new-message-screen";

export default function NewMessageRoute() {
  return <NewMessageScreen />;
}
