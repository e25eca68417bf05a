import { shallow } from "zustand/shallow";

import type { Schemas } from "@/api/types";
import type { OperationItem } from "@/state/offline-queue/operation";
import { getLatestWeight, upsertEntry } from "@/utils/weights/growth";

import { toPhotoSource, type OwnGecko, type OwnWeightEntry, type SyncStatus } from "./own-gecko";

export type GeckoItem = OperationItem<"createGecko" | "updateGecko" | "deleteGecko">;
export type WeightItem = OperationItem<"createWeight" | "updateWeight" | "deleteWeight">;

/** The queue items of one gecko, oldest first. */
type GeckoChanges = { geckoItems: GeckoItem[]; weightItems: WeightItem[] };

type OverlayContext = {
  userId: string;
  getFileUri: (fileName: string) => string;
  getWeights: (geckoId: string) => Schemas["WeightEntry"][];
};

/** A failed change outranks the pending ones that it holds back. */
function getSyncStatus(item: GeckoItem | WeightItem, previous?: SyncStatus): SyncStatus {
  return item.status === "failed" || previous === "failed" ? "failed" : "pending";
}

export function applyPendingWeights(
  geckoId: string,
  savedEntries: Schemas["WeightEntry"][],
  items: WeightItem[],
): OwnWeightEntry[] {
  return items.reduce<OwnWeightEntry[]>((entries, item) => {
    const { entry } = item.operation.payload;
    if (entry.geckoId !== geckoId) return entries;
    if (item.operation.type === "deleteWeight") return entries.filter(({ id }) => id !== entry.id);
    return upsertEntry(entries, { ...entry, syncStatus: getSyncStatus(item) });
  }, savedEntries);
}

function applyGeckoItem(gecko: OwnGecko | undefined, item: GeckoItem, userId: string) {
  const { operation, createdAt } = item;
  const syncStatus = getSyncStatus(item, gecko?.syncStatus);
  switch (operation.type) {
    case "createGecko":
      return {
        id: operation.payload.geckoId,
        ownerId: userId,
        coverPhoto: null,
        latestWeight: null,
        hasVerifiedBloodline: false,
        hidden: false,
        underReview: false,
        version: "",
        createdAt,
        updatedAt: createdAt,
        ...operation.payload.fields,
        syncStatus,
      };
    case "updateGecko":
      return gecko && { ...gecko, ...operation.payload.changes, syncStatus };
    case "deleteGecko":
      return undefined;
  }
}

function applyGeckoChanges(
  savedGecko: OwnGecko | undefined,
  { geckoItems, weightItems }: GeckoChanges,
  { userId, getFileUri, getWeights }: OverlayContext,
): OwnGecko | undefined {
  let gecko = savedGecko;
  for (const item of geckoItems) gecko = applyGeckoItem(gecko, item, userId);
  if (!gecko) return undefined;

  if (geckoItems.length > 0) {
    const [cover] = gecko.photos;
    gecko = { ...gecko, coverPhoto: cover ? toPhotoSource(cover, getFileUri) : null };
  }
  if (weightItems.length === 0) return gecko;

  let { syncStatus } = gecko;
  for (const item of weightItems) syncStatus = getSyncStatus(item, syncStatus);
  const entries = applyPendingWeights(gecko.id, getWeights(gecko.id), weightItems);
  return { ...gecko, latestWeight: getLatestWeight(entries), syncStatus };
}

/** Keyed by a gecko's first queue item, so an entry is released together with that item. */
const overlayCache = new WeakMap<object, { inputs: unknown[]; gecko: OwnGecko | undefined }>();

/** Stored weights are not an input: each write of them also replaces the saved gecko. */
function applyGeckoChangesMemoized(
  savedGecko: OwnGecko | undefined,
  changes: GeckoChanges,
  context: OverlayContext,
): OwnGecko | undefined {
  const items = [...changes.geckoItems, ...changes.weightItems];
  const [firstItem] = items;
  if (!firstItem) return savedGecko;

  const inputs = [savedGecko, ...items];
  const cached = overlayCache.get(firstItem);
  if (cached && shallow(cached.inputs, inputs)) return cached.gecko;
  const gecko = applyGeckoChanges(savedGecko, changes, context);
  overlayCache.set(firstItem, { inputs, gecko });
  return gecko;
}

function groupChangesByGecko(geckoItems: GeckoItem[], weightItems: WeightItem[]) {
  const changesById = new Map<string, GeckoChanges>();
  function getChanges(geckoId: string) {
    const changes = changesById.get(geckoId) ?? { geckoItems: [], weightItems: [] };
    changesById.set(geckoId, changes);
    return changes;
  }
  for (const item of geckoItems) getChanges(item.operation.payload.geckoId).geckoItems.push(item);
  for (const item of weightItems) {
    getChanges(item.operation.payload.entry.geckoId).weightItems.push(item);
  }
  return changesById;
}

/**
 * Returns the collection as it will be once the queue is sent. A gecko keeps its identity until
 * its saved record or one of its own queue items changes.
 */
export function applyPendingChanges(
  savedGeckos: OwnGecko[],
  geckoItems: GeckoItem[],
  weightItems: WeightItem[],
  context: OverlayContext,
): OwnGecko[] {
  if (geckoItems.length === 0 && weightItems.length === 0) return savedGeckos;
  const geckosById = new Map(savedGeckos.map((gecko) => [gecko.id, gecko]));

  for (const [geckoId, changes] of groupChangesByGecko(geckoItems, weightItems)) {
    const gecko = applyGeckoChangesMemoized(geckosById.get(geckoId), changes, context);
    if (gecko) geckosById.set(geckoId, gecko);
    else geckosById.delete(geckoId);
  }
  return [...geckosById.values()];
}
