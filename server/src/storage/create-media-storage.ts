import { ConfigError, type Config } from "../config.ts";
import { createDiskStorage } from "./disk-storage.ts";
import type { MediaStorage } from "./media-storage.ts";
import { createS3Storage } from "./s3-storage.ts";

export function createMediaStorage({ MEDIA_DIRECTORY, S3_URL, S3_REGION }: Config): MediaStorage {
  if (S3_URL && !MEDIA_DIRECTORY) return createS3Storage(S3_URL, S3_REGION);
  if (MEDIA_DIRECTORY && !S3_URL) return createDiskStorage(MEDIA_DIRECTORY);
  throw new ConfigError("Set exactly one of MEDIA_DIRECTORY and S3_URL");
}
