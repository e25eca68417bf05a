import { useLocalSearchParams } from "expo-router";

import { PairingScreen } from "@/screens/pairing/pairing-screen";

export default function PairingRoute() {
  const { maleId, femaleId, geckoId } = useLocalSearchParams<{
    maleId?: string;
    femaleId?: string;
    geckoId?: string;
  }>();
  return <PairingScreen maleId={maleId} femaleId={femaleId} geckoId={geckoId} />;
}
