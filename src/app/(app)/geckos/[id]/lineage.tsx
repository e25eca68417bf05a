import { useLocalSearchParams } from "expo-router";

import { LineageScreen } from "@/screens/lineage/lineage-screen";

export default function LineageRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LineageScreen geckoId={id} />;
}
