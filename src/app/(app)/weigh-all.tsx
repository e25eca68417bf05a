import { useLocalSearchParams } from "expo-router";

import { WeighAllScreen } from "@/screens/weights/weigh-all-screen";
import { parseCollectionFilter } from "@/utils/geckos/collection-filter";

export default function WeighAllRoute() {
  const params = useLocalSearchParams<{ status?: string; query?: string; sort?: string }>();
  return <WeighAllScreen filter={parseCollectionFilter(params)} />;
}
