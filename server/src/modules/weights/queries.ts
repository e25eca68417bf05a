import { and, eq, sql, type SQL } from "drizzle-orm";
import type { QueryExecutor, Transaction } from "../../db/database.ts";
import { geckos } from "../../db/schema/geckos.ts";
import {
  weightEntries,
  weightEntryTombstones,
  type WeightEntryRow,
} from "../../db/schema/weights.ts";
import { equalsAny, selectSubquery } from "../../db/sql.ts";
import { convertTenthsToGrams } from "./rules.ts";
import type { WeightEntry } from "./schemas.ts";

/** A select field with every entry of the `geckos` row in scope, oldest first. */
export function selectWeightEntries(): SQL<WeightEntryRow[]> {
  return selectSubquery(sql`
    select coalesce(json_agg(json_build_object(
      'id', ${weightEntries.id}, 'geckoId', ${weightEntries.geckoId}, 'date', ${weightEntries.date},
      'tenths', ${weightEntries.tenths}, 'note', ${weightEntries.note}
    ) order by ${weightEntries.date}), '[]')
    from ${weightEntries} where ${weightEntries.geckoId} = ${geckos.id}`);
}

export function toWeightEntry(row: WeightEntryRow, isOwner: boolean): WeightEntry {
  const { id, geckoId, date, tenths, note } = row;
  return {
    id,
    geckoId,
    date,
    grams: convertTenthsToGrams(tenths),
    note: isOwner && note !== "" ? note : null,
  };
}

export async function listOwnWeightEntries(
  executor: QueryExecutor,
  ownerId: string,
  geckoIds: string[],
): Promise<WeightEntry[]> {
  const rows = await executor
    .select({ entry: weightEntries })
    .from(weightEntries)
    .innerJoin(geckos, eq(geckos.id, weightEntries.geckoId))
    .where(and(equalsAny(geckos.id, geckoIds), eq(geckos.ownerId, ownerId)))
    .orderBy(weightEntries.geckoId, weightEntries.date);
  return rows.map(({ entry }) => toWeightEntry(entry, true));
}

export async function deleteWeightEntryRow(transaction: Transaction, entry: WeightEntryRow) {
  await transaction.delete(weightEntries).where(eq(weightEntries.id, entry.id));
  await transaction.insert(weightEntryTombstones).values({ id: entry.id, geckoId: entry.geckoId });
}

function selectRecentEntryValue(column: SQL, offset: 0 | 1): SQL {
  return sql`(select ${column} from ${weightEntries} where ${weightEntries.geckoId} = ${geckos.id}
    order by ${weightEntries.date} desc limit 1 offset ${offset})`;
}

/**
 * Call it after every change to the entries of `geckoIds`. It copies the two latest entries to the
 * gecko rows, which also changes their versions, so that devices fetch the weights again.
 */
export async function refreshLatestWeights(executor: QueryExecutor, geckoIds: string[]) {
  await executor
    .update(geckos)
    .set({
      latestWeightDate: selectRecentEntryValue(sql`${weightEntries.date}`, 0),
      latestWeightTenths: selectRecentEntryValue(sql`${weightEntries.tenths}`, 0),
      previousWeightTenths: selectRecentEntryValue(sql`${weightEntries.tenths}`, 1),
    })
    .where(equalsAny(geckos.id, geckoIds));
}
