import { useLocalSearchParams } from "expo-router";

import { WeightScreen } from "@/screens/weights/weight-screen";

export default function WeightRoute() {
  const { id, entryId, draftId } = useLocalSearchParams<{
    id: string;
    entryId?: string;
    draftId?: string;
  }>();
  return <WeightScreen geckoId={id} entryId={entryId} draftId={draftId} />;
}
