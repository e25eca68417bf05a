import { and, eq, ne, sql } from "drizzle-orm";
import { acquireAdvisoryLock } from "../../db/advisory-lock.ts";
import type { QueryExecutor, Transaction } from "../../db/database.ts";
import { geckos, type GeckoRow } from "../../db/schema/geckos.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import { isInCollection } from "../visibility/visibility.ts";
import { createIdCodeAllocator, splitIdCode } from "./id-codes.ts";

/**
 * Serializes the writes to one owner's geckos, external ancestors and imports. Lock order: the
 * collection, then the pedigree, then gecko rows.
 */
export async function lockCollection(transaction: Transaction, ownerId: string): Promise<void> {
  await acquireAdvisoryLock(transaction, `collection:${ownerId}`);
}

/** Locks and returns a gecko of `ownerId`'s collection. Any other gecko is not found. */
export async function lockOwnGecko(
  transaction: Transaction,
  ownerId: string,
  geckoId: string,
): Promise<GeckoRow> {
  const [gecko] = await transaction
    .select()
    .from(geckos)
    .where(and(eq(geckos.id, geckoId), eq(geckos.ownerId, ownerId), isInCollection()))
    .for("no key update");
  if (!gecko) throw createNotFoundError("Gecko", geckoId);
  return gecko;
}

/** Returns the name of another gecko of `ownerId` that has `idCode`, ignoring case. */
export async function findIdCodeHolderName(
  executor: QueryExecutor,
  { ownerId, idCode, geckoId }: { ownerId: string; idCode: string; geckoId: string },
): Promise<string | undefined> {
  const [holder] = await executor
    .select({ name: geckos.name })
    .from(geckos)
    .where(
      and(
        eq(geckos.ownerId, ownerId),
        sql`lower(${geckos.idCode}) = lower(${idCode})`,
        isInCollection(),
        ne(geckos.id, geckoId),
      ),
    );
  return holder?.name;
}

/** Returns `preferredCode` when `ownerId` has no such code, otherwise the next free one after it. */
export async function findFreeIdCode(
  executor: QueryExecutor,
  ownerId: string,
  preferredCode: string,
): Promise<string> {
  const { stem } = splitIdCode(preferredCode);
  const rows = await executor
    .select({ idCode: geckos.idCode })
    .from(geckos)
    .where(
      and(
        eq(geckos.ownerId, ownerId),
        isInCollection(),
        sql`starts_with(lower(${geckos.idCode} || '-'), lower(${stem}))`,
      ),
    );
  return createIdCodeAllocator(rows.map(({ idCode }) => idCode))(preferredCode);
}
