import { API_URL } from "@/api/api-url";
import type { PhotoSize, PhotoSource } from "@/api/photo-source";
import type { Schemas } from "@/api/types";
import type { LocalPhoto } from "@/state/photos/local-photo";

export type GeckoPhoto = { local: LocalPhoto } | { remote: Schemas["Photo"] };

/** Set while the record has a queued change. */
export type SyncStatus = "pending" | "failed";

/** A gecko as the device stores it: without its owner, who is the user, or URLs, which expire. */
export type StoredGecko = Omit<
  Schemas["Gecko"],
  "owner" | "photos" | "photoKeys" | "coverPhoto"
> & {
  photos: Schemas["UploadedMedia"][];
};

/** A stored gecko with photo URLs, and with its queued changes applied. */
export type OwnGecko = Omit<StoredGecko, "photos"> & {
  photos: GeckoPhoto[];
  coverPhoto: PhotoSource | null;
  syncStatus?: SyncStatus;
};

export type OwnWeightEntry = Schemas["WeightEntry"] & { syncStatus?: SyncStatus };

/** What the editor changes. */
export type GeckoFields = Required<Omit<Schemas["GeckoChanges"], "photoKeys">> & {
  photos: GeckoPhoto[];
};

export function toStoredGecko(gecko: Schemas["Gecko"]): StoredGecko {
  const { owner, photoKeys, coverPhoto, photos, ...fields } = gecko;
  return { ...fields, photos: photos.map(({ urls, ...media }) => media) };
}

function toSignedPhoto(geckoId: string, media: Schemas["UploadedMedia"], photoQuery: string) {
  const getUrl = (size: PhotoSize) =>
    `${API_URL}/geckos/${geckoId}/photos/${media.key}/${size}?${photoQuery}`;
  const urls = { small: getUrl("small"), medium: getUrl("medium"), large: getUrl("large") };
  return { ...media, urls };
}

const ownGeckoCache = new WeakMap<StoredGecko, { photoQuery: string; gecko: OwnGecko }>();

/** The result keeps its identity until `stored` or `photoQuery` changes. */
export function toOwnGecko(stored: StoredGecko, photoQuery: string): OwnGecko {
  const cached = ownGeckoCache.get(stored);
  if (cached?.photoQuery === photoQuery) return cached.gecko;
  const photos = stored.photos.map((media) => ({
    remote: toSignedPhoto(stored.id, media, photoQuery),
  }));
  const gecko = { ...stored, photos, coverPhoto: photos[0]?.remote ?? null };
  ownGeckoCache.set(stored, { photoQuery, gecko });
  return gecko;
}

export function toPhotoSource(photo: GeckoPhoto, getFileUri: (fileName: string) => string) {
  if ("remote" in photo) return photo.remote;
  const { fileName, width, height } = photo.local;
  return { uri: getFileUri(fileName), width, height };
}
