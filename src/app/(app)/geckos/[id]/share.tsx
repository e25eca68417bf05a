import { useLocalSearchParams } from "expo-router";

import { ShareScreen } from "@/screens/sharing/share-screen";

export default function ShareRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ShareScreen geckoId={id} />;
}
