import { TabStack } from "@/screens/shell/tab-stack";

export default function FeedLayout() {
  return <TabStack tab="feed" />;
}
