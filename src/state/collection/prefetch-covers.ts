import { Image } from "expo-image";

import { toImageSource } from "@/api/photo-source";
import { isInKeepersCare, sortGeckos } from "@/utils/geckos/collection-filter";

import { getCachedGeckos, type CollectionCache } from "./collection-cache";
import { PHOTO_QUERY_KEY } from "./collection-storage";
import { toOwnGecko } from "./own-gecko";

const MAX_COVER_COUNT = 200;

/**
 * Downloads the cover thumbnails of the newest geckos in the keeper's care into the disk cache, one
 * at a time, so that the list has them offline. Rejects at the first failed download.
 */
export async function prefetchCovers(cache: CollectionCache, signal: AbortSignal): Promise<void> {
  const photoQuery = cache.storage.getString(PHOTO_QUERY_KEY) ?? "";
  const sources = sortGeckos(getCachedGeckos(cache).filter(isInKeepersCare), "newest")
    .flatMap((gecko) => toOwnGecko(gecko, photoQuery).coverPhoto ?? [])
    .slice(0, MAX_COVER_COUNT)
    .map((photo) => toImageSource(photo, "small"));

  for (const source of sources) {
    const cachePath = await Image.getCachePathAsync(source.cacheKey ?? source.uri);
    if (signal.aborted) return;
    // Image.prefetch takes no cacheKey, so its files would be stored under the expiring URL.
    if (!cachePath) (await Image.loadAsync(source)).release();
  }
}
