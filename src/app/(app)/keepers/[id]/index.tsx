import { useLocalSearchParams } from "expo-router";

import { KeeperProfileScreen } from "@/screens/keepers/keeper-profile-screen";

export default function KeeperProfileRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <KeeperProfileScreen reference={id} />;
}
