import { TabStack } from "@/screens/shell/tab-stack";

export default function MeLayout() {
  return <TabStack tab="me" />;
}
