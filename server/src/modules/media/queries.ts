import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Transaction } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { media } from "../../db/schema/media.ts";
import { selectSubquery } from "../../db/sql.ts";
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

const getLockMediaQuery = definePreparedQuery((database) =>
  database
    .select({ key: media.key, ownerId: media.ownerId })
    .from(media)
    .where(sql`${media.key} = any(${sql.placeholder("keys")})`)
    .for("share")
    .prepare("lock_media"),
);

/** Keeps `deleteMedia` off the photos until the transaction ends. Returns those that exist. */
export function lockMedia(transaction: Transaction, keys: string[]) {
  return getLockMediaQuery(transaction.connection).execute({ keys });
}

/** Only a key's owner can attach it to a record. Call it in the transaction that attaches it. */
export async function assertOwnsMedia(
  transaction: Transaction,
  ownerId: string,
  keys: string[],
  field: string,
): Promise<void> {
  if (keys.length === 0) return;
  const ownedRows = (await lockMedia(transaction, keys)).filter((row) => row.ownerId === ownerId);
  const missingKey = keys.find((key) => !ownedRows.some((row) => row.key === key));
  if (!missingKey) return;
  const detail = `${field} ${missingKey} is not the caller's upload`;
  throw new ApiError("photo_not_found", detail, { field });
}
