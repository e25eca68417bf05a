import { useMMKVObject } from "react-native-mmkv";

import type { Schemas } from "@/api/types";
import { usePendingOperations } from "@/hooks/offline-queue/use-queue-items";
import { useUserSession } from "@/hooks/session/use-user-session";
import { getWeightsKey } from "@/state/collection/collection-storage";
import type { OwnWeightEntry } from "@/state/collection/own-gecko";
import { applyPendingWeights } from "@/state/collection/pending-changes";

/** The weights of an own gecko, oldest first, with queued changes applied. It works offline. */
export function useOwnWeights(geckoId: string): OwnWeightEntry[] {
  const { storage } = useUserSession();
  const [savedEntries] = useMMKVObject<Schemas["WeightEntry"][]>(getWeightsKey(geckoId), storage);
  const items = usePendingOperations("createWeight", "updateWeight", "deleteWeight");
  return applyPendingWeights(geckoId, savedEntries ?? [], items);
}
