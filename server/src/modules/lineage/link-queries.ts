import { and, eq, getTableColumns, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { QueryExecutor, Transaction } from "../../db/database.ts";
import { geckos } from "../../db/schema/geckos.ts";
import { parentLinks } from "../../db/schema/lineage.ts";
import { equalsAny } from "../../db/sql.ts";
import { isLinkActive } from "./pedigree-queries.ts";
import type { ParentRole } from "./pedigree.ts";

export const childGeckos = alias(geckos, "child");
export const parentGeckos = alias(geckos, "parent");

function pickLinkEndFields(gecko: typeof childGeckos | typeof parentGeckos) {
  const { id, ownerId, sex, hatchDate } = gecko;
  return { id, ownerId, sex, hatchDate };
}

/** Lists the links that match `condition`, which may use `childGeckos` and `parentGeckos`. */
export function listLinks(executor: QueryExecutor, condition: SQL | undefined) {
  return executor
    .select({
      ...getTableColumns(parentLinks),
      child: pickLinkEndFields(childGeckos),
      parent: pickLinkEndFields(parentGeckos),
    })
    .from(parentLinks)
    .innerJoin(childGeckos, eq(childGeckos.id, parentLinks.childId))
    .innerJoin(parentGeckos, eq(parentGeckos.id, parentLinks.parentId))
    .where(condition);
}

export type Link = Awaited<ReturnType<typeof listLinks>>[number];

/** Lists the active links in which one of `geckoIds` is the child or the parent. */
export function listGeckoLinks(executor: QueryExecutor, geckoIds: readonly string[]) {
  const touchesGecko = sql`(${equalsAny(parentLinks.childId, geckoIds)}
    or ${equalsAny(parentLinks.parentId, geckoIds)})`;
  return listLinks(executor, and(touchesGecko, isLinkActive));
}

/** The only writer of the columns of `geckos` that are derived from `parent_links`. */
export async function syncParentColumns(
  transaction: Transaction,
  childIds: readonly string[],
  now: Date,
): Promise<void> {
  const activeLinks = sql`${parentLinks}
    where ${parentLinks.childId} = ${geckos.id} and ${isLinkActive}`;
  const selectParentId = (role: ParentRole) =>
    sql`(select ${parentLinks.parentId} from ${activeLinks} and ${parentLinks.role} = ${role})`;

  await transaction
    .update(geckos)
    .set({
      sireId: selectParentId("sire"),
      damId: selectParentId("dam"),
      hasVerifiedBloodline: sql`(select count(*) = 2 from ${activeLinks}
        and ${parentLinks.state} = 'verified')`,
      updatedAt: now,
    })
    .where(equalsAny(geckos.id, childIds));
}
