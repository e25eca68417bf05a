import { TabStack } from "@/screens/shell/tab-stack";

export default function MessagesLayout() {
  return <TabStack tab="messages" />;
}
