import { useLocalSearchParams } from "expo-router";

import { MatchesScreen } from "@/screens/pairing/matches-screen";

export default function MatchesRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MatchesScreen geckoId={id} />;
}
