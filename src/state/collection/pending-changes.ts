import type { Schemas } from "@/api/types";
import type { OperationItem } from "@/state/offline-queue/operation";
import { getLatestWeight, upsertEntry } from "@/utils/weights/growth";

import { toPhotoSource, type OwnGecko, type OwnWeightEntry, type SyncStatus } from "./own-gecko";

export type GeckoItem = OperationItem<"createGecko" | "updateGecko" | "deleteGecko">;
export type WeightItem = OperationItem<"createWeight" | "updateWeight" | "deleteWeight">;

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

/** Returns the collection as it will be once the queue is sent. Other geckos keep their identity. */
export function applyPendingChanges(
  savedGeckos: OwnGecko[],
  geckoItems: GeckoItem[],
  weightItems: WeightItem[],
  { userId, getFileUri, getWeights }: OverlayContext,
): OwnGecko[] {
  if (geckoItems.length === 0 && weightItems.length === 0) return savedGeckos;
  const geckosById = new Map(savedGeckos.map((gecko) => [gecko.id, gecko]));

  for (const item of geckoItems) {
    const { geckoId } = item.operation.payload;
    const gecko = applyGeckoItem(geckosById.get(geckoId), item, userId);
    const cover = gecko?.photos[0];
    const coverPhoto = cover ? toPhotoSource(cover, getFileUri) : null;
    if (gecko) geckosById.set(geckoId, { ...gecko, coverPhoto });
    else geckosById.delete(geckoId);
  }

  for (const item of weightItems) {
    const { geckoId } = item.operation.payload.entry;
    const gecko = geckosById.get(geckoId);
    if (!gecko) continue;
    geckosById.set(geckoId, {
      ...gecko,
      latestWeight: getLatestWeight(applyPendingWeights(geckoId, getWeights(geckoId), weightItems)),
      syncStatus: getSyncStatus(item, gecko.syncStatus),
    });
  }
  return [...geckosById.values()];
}
