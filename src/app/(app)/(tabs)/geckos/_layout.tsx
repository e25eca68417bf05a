import { TabStack } from "@/screens/shell/tab-stack";

export default function GeckosLayout() {
  return <TabStack tab="geckos" />;
}
