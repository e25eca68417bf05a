import { geckoKeys } from "@/api/query-keys/geckos";
import type { Schemas } from "@/api/types";
import type { UserSession } from "@/state/session/user-session";
import { getLatestWeight } from "@/utils/weights/growth";

import {
  eraseGecko,
  loadGeckos,
  loadWeights,
  storeGecko,
  storeWeights,
} from "./collection-storage";
import { toStoredGecko, type StoredGecko } from "./own-gecko";

export type CollectionCache = Pick<UserSession, "queryClient" | "storage" | "signal">;

/** Matches no server version, so the next sync fetches the gecko together with its weights. */
const UNCONFIRMED_VERSION = "";

export function getCachedGeckos({ queryClient, storage }: CollectionCache): StoredGecko[] {
  return queryClient.getQueryData<StoredGecko[]>(geckoKeys.collection) ?? loadGeckos(storage) ?? [];
}

/** Updates the query and the device's storage together. Other geckos keep their identity. */
export function writeGeckos(
  cache: CollectionCache,
  saved: StoredGecko[],
  removedIds: string[] = [],
) {
  // A response can arrive after a sign-out has erased `storage`.
  if (cache.signal.aborted) return;
  const geckosById = new Map(getCachedGeckos(cache).map((gecko) => [gecko.id, gecko]));
  for (const gecko of saved) {
    geckosById.set(gecko.id, gecko);
    storeGecko(cache.storage, gecko);
  }
  for (const geckoId of removedIds) {
    geckosById.delete(geckoId);
    eraseGecko(cache.storage, geckoId);
  }
  cache.queryClient.setQueryData(geckoKeys.collection, [...geckosById.values()]);
}

export function cacheSavedGecko(cache: CollectionCache, gecko: Schemas["Gecko"]): void {
  writeGeckos(cache, [{ ...toStoredGecko(gecko), version: UNCONFIRMED_VERSION }]);
}

export function updateCachedWeights(
  cache: CollectionCache,
  geckoId: string,
  update: (entries: Schemas["WeightEntry"][]) => Schemas["WeightEntry"][],
): void {
  const gecko = getCachedGeckos(cache).find(({ id }) => id === geckoId);
  if (!gecko) return;
  const entries = update(loadWeights(cache.storage, geckoId));
  storeWeights(cache.storage, geckoId, entries);
  const latestWeight = getLatestWeight(entries);
  writeGeckos(cache, [{ ...gecko, latestWeight, version: UNCONFIRMED_VERSION }]);
}
