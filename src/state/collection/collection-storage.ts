import type { MMKV } from "react-native-mmkv";

import type { Schemas } from "@/api/types";
import { readJson, writeJson } from "@/state/json-storage";

import type { StoredGecko } from "./own-gecko";

// A key for each gecko and another for its weights: a change writes one record, and a start reads
// no weights.
const GECKO_KEY_PREFIX = "collection.gecko.";
const WEIGHTS_KEY_PREFIX = "collection.weights.";
const HAS_SYNCED_KEY = "collection.has-synced";
export const PHOTO_QUERY_KEY = "collection.photo-query";

export function getWeightsKey(geckoId: string): string {
  return WEIGHTS_KEY_PREFIX + geckoId;
}

/** Returns undefined when the device has never stored this user's collection. */
export function loadGeckos(storage: MMKV): StoredGecko[] | undefined {
  const geckos = storage
    .getAllKeys()
    .filter((key) => key.startsWith(GECKO_KEY_PREFIX))
    .flatMap((key) => readJson<StoredGecko>(storage, key) ?? []);
  return geckos.length > 0 || storage.contains(HAS_SYNCED_KEY) ? geckos : undefined;
}

export function markSynced(storage: MMKV): void {
  storage.set(HAS_SYNCED_KEY, true);
}

/** Writing an unchanged value would render every reader of the collection again. */
export function storePhotoQuery(storage: MMKV, photoQuery: string): void {
  if (storage.getString(PHOTO_QUERY_KEY) !== photoQuery) storage.set(PHOTO_QUERY_KEY, photoQuery);
}

export function storeGecko(storage: MMKV, gecko: StoredGecko): void {
  writeJson(storage, GECKO_KEY_PREFIX + gecko.id, gecko);
}

export function eraseGecko(storage: MMKV, geckoId: string): void {
  storage.remove(GECKO_KEY_PREFIX + geckoId);
  storage.remove(getWeightsKey(geckoId));
}

/** Oldest first. */
export function loadWeights(storage: MMKV, geckoId: string): Schemas["WeightEntry"][] {
  return readJson<Schemas["WeightEntry"][]>(storage, getWeightsKey(geckoId)) ?? [];
}

export function storeWeights(storage: MMKV, geckoId: string, entries: Schemas["WeightEntry"][]) {
  writeJson(storage, getWeightsKey(geckoId), entries);
}
