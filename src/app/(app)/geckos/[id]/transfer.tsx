import { useLocalSearchParams } from "expo-router";

import { TransferScreen } from "@/screens/lineage/transfer-screen";

export default function TransferRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TransferScreen geckoId={id} />;
}
