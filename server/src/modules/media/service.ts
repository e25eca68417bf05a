import { and, eq, type SQL } from "drizzle-orm";
import { createChildRunner } from "../../child-process/child-runner.ts";
import type { Context } from "../../context.ts";
import { getFirstRow } from "../../db/database.ts";
import { media } from "../../db/schema/media.ts";
import { runTransaction } from "../../db/transaction.ts";
import { createIdConflictError } from "../../http/api-error.ts";
import type { ProcessedImage } from "./image-processing.ts";
import { PHOTO_SIZES, type PhotoSize, type UploadedMedia } from "./schemas.ts";

/** Each image being encoded takes tens of megabytes, so further uploads wait their turn. */
const MAX_CONCURRENT_IMAGE_COUNT = 2;

const processImageInChildProcess = createChildRunner<string, ProcessedImage>(
  new URL("encoder-process", import.meta.url),
  { concurrentTasksPerWorker: MAX_CONCURRENT_IMAGE_COUNT },
);

export function getMediaFileName(key: string, size: PhotoSize): string {
  return `${key}-${size}.jpg`;
}

/**
 * The row is inserted first and committed last. A concurrent upload with the same key waits for
 * that commit and then writes no file, so that nobody can overwrite another user's photo.
 */
export async function storeImage(
  { database, storage, clock }: Pick<Context, "database" | "storage" | "clock">,
  ownerId: string,
  key: string,
  { files, ...image }: ProcessedImage,
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const [insertedRow] = await transaction
      .insert(media)
      .values({ ...image, key, ownerId, createdAt: clock.now() })
      .onConflictDoNothing()
      .returning({ key: media.key });
    if (!insertedRow) return;
    await Promise.all(
      PHOTO_SIZES.map((size) => storage.writeFile(getMediaFileName(key, size), files[size])),
    );
  });
}

export async function uploadMedia(
  context: Context,
  ownerId: string,
  key: string,
  filePath: string,
): Promise<UploadedMedia> {
  await storeImage(context, ownerId, key, await processImageInChildProcess(filePath));
  const row = getFirstRow(await context.database.select().from(media).where(eq(media.key, key)));
  if (row.ownerId !== ownerId) throw createIdConflictError("Media", key);
  return { key, width: row.width, height: row.height, thumbhash: row.thumbhash };
}

/**
 * Deletes the photos that meet `condition`. Each is checked again under its row lock, so that a
 * concurrent attach wins or is refused. The deletion commits after the files are gone, so that a
 * failure leaves a row for the retry to find.
 */
export async function deleteMedia({ database, storage }: Context, condition: SQL): Promise<void> {
  const candidates = await database.select({ key: media.key }).from(media).where(condition);
  for (const { key } of candidates) {
    const isCandidate = eq(media.key, key);
    await runTransaction(database, async (transaction) => {
      await transaction.select({ key: media.key }).from(media).where(isCandidate).for("update");
      const { rowCount } = await transaction.delete(media).where(and(isCandidate, condition));
      if (!rowCount) return;
      await Promise.all(PHOTO_SIZES.map((size) => storage.deleteFile(getMediaFileName(key, size))));
    });
  }
}
