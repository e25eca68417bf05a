import { useLocalSearchParams } from "expo-router";

import { FollowListScreen } from "@/screens/keepers/follow-list-screen";

export default function FollowersRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FollowListScreen userId={id} direction="followers" />;
}
