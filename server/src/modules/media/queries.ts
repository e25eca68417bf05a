import { and, eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { QueryExecutor } from "../../db/database.ts";
import { media } from "../../db/schema/media.ts";
import { equalsAny, selectSubquery } from "../../db/sql.ts";
import { ApiError } from "../../http/api-error.ts";
import type { UploadedMedia } from "./schemas.ts";

const mediaJson = sql`json_build_object(
  'key', ${media.key}, 'width', ${media.width}, 'height', ${media.height},
  'thumbhash', ${media.thumbhash})`;

/** A select field with the photo whose key is `key`. `toOptionalPhoto` signs it. */
export function selectPhoto(key: SQLWrapper): SQL<UploadedMedia | null> {
  return selectSubquery(sql`select ${mediaJson} from ${media} where ${media.key} = ${key}`);
}

/** A select field with the photos of the uuid array `keys`, in its order. */
export function selectPhotos(keys: SQLWrapper): SQL<UploadedMedia[]> {
  return selectSubquery(sql`
    select coalesce(json_agg(${mediaJson} order by array_position(${keys}, ${media.key})), '[]')
    from ${media} where ${media.key} = any(${keys})`);
}

/** Only a key's owner can attach it to a record. */
export async function assertOwnsMedia(
  executor: QueryExecutor,
  ownerId: string,
  keys: string[],
  field: string,
): Promise<void> {
  if (keys.length === 0) return;
  const ownedRows = await executor
    .select({ key: media.key })
    .from(media)
    .where(and(equalsAny(media.key, keys), eq(media.ownerId, ownerId)));
  const missingKey = keys.find((key) => !ownedRows.some((row) => row.key === key));
  if (missingKey) throw createPhotoNotFoundError(field, missingKey);
}

export function createPhotoNotFoundError(field: string, key: string): ApiError {
  return new ApiError("photo_not_found", `${field} ${key} is not the caller's upload`, { field });
}
