import { useLocalSearchParams } from "expo-router";

import { ExternalAncestorScreen } from "@/screens/lineage/external-ancestor-screen";

export default function ExternalAncestorRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ExternalAncestorScreen ancestorId={id} />;
}
