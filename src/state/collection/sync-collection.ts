import { unwrapResponse, type ApiClient } from "@/api/client";
import type { Schemas } from "@/api/types";

import { getCachedGeckos, writeGeckos, type CollectionCache } from "./collection-cache";
import { markSynced, storePhotoQuery, storeWeights } from "./collection-storage";
import { toStoredGecko, type StoredGecko } from "./own-gecko";

const BATCH_SIZE = 100;

type SyncContext = CollectionCache & { api: ApiClient };

type GeckosById = Map<string, StoredGecko>;

function indexCachedGeckos(cache: CollectionCache): GeckosById {
  return new Map(getCachedGeckos(cache).map((gecko) => [gecko.id, gecko]));
}

async function fetchWeights({ api, signal }: SyncContext, geckoIds: string[]) {
  const query = { geckoIds: geckoIds.join() };
  const { items } = await unwrapResponse(api.GET("/weights", { params: { query }, signal }));
  const entriesByGeckoId = new Map<string, Schemas["WeightEntry"][]>(
    geckoIds.map((id) => [id, []]),
  );
  for (const entry of items) entriesByGeckoId.get(entry.geckoId)?.push(entry);
  return entriesByGeckoId;
}

async function syncBatch(context: SyncContext, geckoIds: string[], snapshot: GeckosById) {
  const { api, storage, signal } = context;
  const query = { ids: geckoIds.join(), limit: BATCH_SIZE };
  const { items } = await unwrapResponse(api.GET("/geckos", { params: { query }, signal }));
  // Weights are read second, so they are never older than the version that is stored with them.
  const entriesByGeckoId = await fetchWeights(context, geckoIds);
  if (signal.aborted) return;

  // A record that the offline queue has written since the snapshot is newer than this response.
  const current = indexCachedGeckos(context);
  const geckos = items.filter(({ id }) => current.get(id) === snapshot.get(id));
  for (const { id } of geckos) storeWeights(storage, id, entriesByGeckoId.get(id) ?? []);
  writeGeckos(context, geckos.map(toStoredGecko));
}

/**
 * Compares the server's versions with the device's and fetches only what differs. Each batch is
 * stored and shown as it arrives, so an interrupted sync resumes where it stopped.
 */
export async function syncCollection(context: SyncContext): Promise<StoredGecko[]> {
  const { api, storage, signal } = context;
  const snapshot = indexCachedGeckos(context);
  const { items: versions, photoQuery } = await unwrapResponse(
    api.GET("/gecko-versions", { signal }),
  );
  if (signal.aborted) return getCachedGeckos(context);
  storePhotoQuery(storage, photoQuery);

  const serverIds = new Set(versions.map(({ id }) => id));
  const removedIds = [...snapshot.keys()].filter((id) => !serverIds.has(id));
  if (removedIds.length > 0) writeGeckos(context, [], removedIds);

  const staleIds = versions
    .filter(({ id, version }) => snapshot.get(id)?.version !== version)
    .map(({ id }) => id);
  for (let start = 0; start < staleIds.length; start += BATCH_SIZE) {
    await syncBatch(context, staleIds.slice(start, start + BATCH_SIZE), snapshot);
  }
  if (!signal.aborted) markSynced(storage);
  return getCachedGeckos(context);
}
