import type { PhotoSource } from "@/api/photo-source";
import type { Schemas } from "@/api/types";
import type { LocalPhoto } from "@/state/photos/local-photo";

export type GeckoPhoto = { local: LocalPhoto } | { remote: Schemas["Photo"] };

/** Set while the record has a queued change. */
export type SyncStatus = "pending" | "failed";

/** A gecko of the signed-in user, which is why it carries no owner. */
export type OwnGecko = Omit<Schemas["Gecko"], "owner" | "photos" | "photoKeys" | "coverPhoto"> & {
  photos: GeckoPhoto[];
  coverPhoto: PhotoSource | null;
  syncStatus?: SyncStatus;
};

export type OwnWeightEntry = Schemas["WeightEntry"] & { syncStatus?: SyncStatus };

/** What the editor changes. */
export type GeckoFields = Required<Omit<Schemas["GeckoChanges"], "photoKeys">> & {
  photos: GeckoPhoto[];
};

export function toOwnGecko({ owner, photoKeys, photos, ...gecko }: Schemas["Gecko"]): OwnGecko {
  return { ...gecko, photos: photos.map((remote) => ({ remote })) };
}

export function toPhotoSource(photo: GeckoPhoto, getFileUri: (fileName: string) => string) {
  if ("remote" in photo) return photo.remote;
  const { fileName, width, height } = photo.local;
  return { uri: getFileUri(fileName), width, height };
}
