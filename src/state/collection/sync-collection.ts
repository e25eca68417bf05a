import { unwrapResponse, type ApiClient } from "@/api/client";
import type { Schemas } from "@/api/types";

import { getCachedGeckos, writeGeckos, type CollectionCache } from "./collection-cache";
import { markSynced, storeWeights } from "./collection-storage";
import { toOwnGecko, type OwnGecko } from "./own-gecko";

const BATCH_SIZE = 100;
const PHOTO_URL_MARGIN_MS = 2 * 60 * 60 * 1000;

type SyncContext = CollectionCache & { api: ApiClient; signal: AbortSignal };

type GeckosById = Map<string, OwnGecko>;

function indexCachedGeckos(cache: CollectionCache): GeckosById {
  return new Map(getCachedGeckos(cache).map((gecko) => [gecko.id, gecko]));
}

function hasExpiringPhotoUrls({ coverPhoto }: OwnGecko, now: number): boolean {
  if (!coverPhoto || !("urls" in coverPhoto)) return false;
  const expirySeconds = Number(/[?&]expires=(\d+)/.exec(coverPhoto.urls.small)?.[1]);
  return expirySeconds * 1000 < now + PHOTO_URL_MARGIN_MS;
}

async function fetchWeights({ api, signal }: SyncContext, geckoIds: string[]) {
  const entriesByGeckoId = new Map<string, Schemas["WeightEntry"][]>(
    geckoIds.map((id) => [id, []]),
  );
  if (geckoIds.length === 0) return entriesByGeckoId;
  const query = { geckoIds: geckoIds.join() };
  const { items } = await unwrapResponse(api.GET("/weights", { params: { query }, signal }));
  for (const entry of items) entriesByGeckoId.get(entry.geckoId)?.push(entry);
  return entriesByGeckoId;
}

async function syncBatch(context: SyncContext, geckoIds: string[], snapshot: GeckosById) {
  const { api, storage, signal } = context;
  const query = { ids: geckoIds.join(), limit: BATCH_SIZE };
  const { items } = await unwrapResponse(api.GET("/geckos", { params: { query }, signal }));
  // Weights are read second, so they are never older than the version that is stored with them.
  const changedGeckos = items.filter(({ id, version }) => snapshot.get(id)?.version !== version);
  const entriesByGeckoId = await fetchWeights(
    context,
    changedGeckos.map(({ id }) => id),
  );
  if (signal.aborted) return;

  // A record that the offline queue has written since the snapshot is newer than this response.
  const current = indexCachedGeckos(context);
  const geckos = items.filter(({ id }) => current.get(id) === snapshot.get(id));
  for (const { id } of geckos) {
    const entries = entriesByGeckoId.get(id);
    if (entries) storeWeights(storage, id, entries);
  }
  writeGeckos(context, geckos.map(toOwnGecko));
}

/**
 * Compares the server's versions with the device's and fetches only what differs. Each batch is
 * stored and shown as it arrives, so an interrupted sync resumes where it stopped.
 */
export async function syncCollection(context: SyncContext): Promise<OwnGecko[]> {
  const { api, storage, signal } = context;
  const snapshot = indexCachedGeckos(context);
  const { items: versions } = await unwrapResponse(api.GET("/gecko-versions", { signal }));

  const serverIds = new Set(versions.map(({ id }) => id));
  const removedIds = [...snapshot.keys()].filter((id) => !serverIds.has(id));
  if (removedIds.length > 0 && !signal.aborted) writeGeckos(context, [], removedIds);

  const staleIds = versions
    .filter(({ id, version }) => {
      const gecko = snapshot.get(id);
      return gecko?.version !== version || hasExpiringPhotoUrls(gecko, Date.now());
    })
    .map(({ id }) => id);
  for (let start = 0; start < staleIds.length; start += BATCH_SIZE) {
    await syncBatch(context, staleIds.slice(start, start + BATCH_SIZE), snapshot);
  }
  if (!signal.aborted) markSynced(storage);
  return getCachedGeckos(context);
}
