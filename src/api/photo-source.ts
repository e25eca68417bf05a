import type { Schemas } from "@/api/types";

/** A file on the device that has not been uploaded yet. */
export type LocalPhoto = { uri: string; width?: number; height?: number };

export type PhotoSource = (Schemas["Photo"] | LocalPhoto) & { description?: string | null };

/** The long edge is 400, 1080 or 2048 pixels. */
export type PhotoSize = "small" | "medium" | "large";

export function getPhotoKey(photo: PhotoSource): string {
  return "uri" in photo ? photo.uri : photo.key;
}

/** Signed URLs expire, so the cache key is the media key and size. */
export function toImageSource(photo: PhotoSource, size: PhotoSize) {
  return "uri" in photo
    ? { uri: photo.uri }
    : { uri: photo.urls[size], cacheKey: `${photo.key}-${size}` };
}

/** Width over height, limited to the range from 4:5 portrait to 1.91:1 landscape. */
export function getDisplayAspectRatio({ width = 1, height = 1 }: PhotoSource): number {
  return Math.min(Math.max(width / height, 0.8), 1.91);
}
