import { useLocalSearchParams } from "expo-router";

import { GeckoDetailScreen } from "@/screens/gecko-detail/gecko-detail-screen";

export default function GeckoRoute() {
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  return <GeckoDetailScreen key={id} geckoId={id} initialTab={tab} />;
}
