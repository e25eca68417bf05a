import { TabStack } from "@/screens/shell/tab-stack";

export default function DiscoverLayout() {
  return <TabStack tab="discover" />;
}
