import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { acquireAdvisoryLock } from "../../db/advisory-lock.ts";
import type { Database, QueryExecutor, Transaction } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { geckos, type GeckoRow } from "../../db/schema/geckos.ts";
import { parentLinks } from "../../db/schema/lineage.ts";
import { users } from "../../db/schema/users.ts";
import { selectSubquery } from "../../db/sql.ts";
import { lockCollection } from "../geckos/queries.ts";
import { VIEWER_PLACEHOLDERS, type SqlViewer, type Viewer } from "../visibility/viewer.ts";
import { canSeeUser } from "../visibility/visibility.ts";
import type { ParentIds, Pedigree } from "./pedigree.ts";
import { selectRelative, type RelativeRow } from "./relatives.ts";
import type { ParentLink } from "./schemas.ts";

const MAX_FULL_DEPTH_ANCESTOR_COUNT = 2000;

export type PedigreeMember = Pick<
  GeckoRow,
  "id" | "name" | "sex" | "hatchDate" | "sireId" | "damId" | "ownerId" | "isExternal"
>;

export type DetailedMember = ParentIds & { relative: RelativeRow; links: ParentLink[] };

/**
 * Serializes every write to links, ownership, sex and hatch dates until the transaction ends. Row
 * locks cannot stop a cycle whose last two links touch different rows. Take it before any write to
 * a saved gecko in the transaction, or two writers can deadlock.
 *
 * The collection of `userId` is locked first, so that a write that waits for that user's import
 * does not hold the lock that all users share.
 */
export async function lockPedigree(transaction: Transaction, userId: string): Promise<void> {
  await lockCollection(transaction, userId);
  await acquireAdvisoryLock(transaction, "pedigree");
}

const parentOfAncestor = sql`ancestors, lateral (
  select unnest(array[${geckos.sireId}, ${geckos.damId}]) as id
  from ${geckos} where ${geckos.id} = ancestors.id) as parent`;

/** UNION drops an ancestor that was already reached, so inbreeding does not multiply the rows. */
function isAncestorOf(rootIds: SQLWrapper, maxCount: number | null = null): SQL {
  return sql`${geckos.id} = any(array(
    with recursive ancestors (id) as (
      select unnest(${rootIds}::uuid[])
      union
      select parent.id from ${parentOfAncestor} where parent.id is not null)
    select id from ancestors limit ${maxCount}))`;
}

const isInWindow = sql`${geckos.id} = any(array(
  with recursive ancestors (id, generation) as (
    select unnest(${sql.placeholder("rootIds")}::uuid[]), 1
    union
    select parent.id, generation + 1 from ${parentOfAncestor}
    where parent.id is not null and generation < ${sql.placeholder("generationCount")})
  select id from ancestors))`;

const parentIdFields = { id: geckos.id, sireId: geckos.sireId, damId: geckos.damId };

function indexById<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

/** Loads `rootIds` and all their ancestors, with the fields that the parent rules need. */
export async function loadPedigree(
  executor: QueryExecutor,
  rootIds: readonly string[],
): Promise<Map<string, PedigreeMember>> {
  const { name, sex, hatchDate, ownerId, isExternal } = geckos;
  const rows = await executor
    .select({ ...parentIdFields, name, sex, hatchDate, ownerId, isExternal })
    .from(geckos)
    .where(isAncestorOf(sql.param(rootIds)));
  return indexById(rows);
}

const getFullDepthQuery = definePreparedQuery((database) =>
  database
    .select(parentIdFields)
    .from(geckos)
    .where(isAncestorOf(sql.placeholder("rootIds"), MAX_FULL_DEPTH_ANCESTOR_COUNT + 1))
    .prepare("load_full_depth_pedigree"),
);

/** Returns null past 2,000 animals, where the quadratic kinship table would grow too large. */
export async function loadFullDepthPedigree(
  database: Database,
  rootIds: string[],
): Promise<Pedigree | null> {
  const rows = await getFullDepthQuery(database).execute({ rootIds });
  return rows.length > MAX_FULL_DEPTH_ANCESTOR_COUNT ? null : indexById(rows);
}

const getGenerationsQuery = definePreparedQuery((database) =>
  database.select(parentIdFields).from(geckos).where(isInWindow).prepare("load_generations"),
);

/** Loads the parent ids of `generationCount` generations, of which `rootIds` are the first. */
export async function loadGenerations(
  database: Database,
  rootIds: string[],
  generationCount: number,
): Promise<Pedigree> {
  return indexById(await getGenerationsQuery(database).execute({ rootIds, generationCount }));
}

/** A select field with the `parent_links` row in scope. */
export function selectParentLink(viewer: SqlViewer): SQL<ParentLink> {
  return sql`json_build_object(
    'id', ${parentLinks.id}, 'role', ${parentLinks.role}, 'state', ${parentLinks.state},
    'isRecordedByOwner', ${parentLinks.isRecordedByOwner},
    'confirmedByHandle', (select ${users.handle} from ${users}
      where ${users.id} = ${parentLinks.decidedBy} and not ${parentLinks.isRecordedByOwner}
        and ${canSeeUser(viewer)}))`;
}

/** A rejected link stays only as a record of the decision. */
export const isLinkActive = sql`${parentLinks.state} <> 'rejected'`;

const getDetailedGenerationsQuery = definePreparedQuery((database) =>
  database
    .select({
      ...parentIdFields,
      relative: selectRelative(VIEWER_PLACEHOLDERS, geckos.id),
      links: selectSubquery<ParentLink[]>(sql`
        select coalesce(json_agg(${selectParentLink(VIEWER_PLACEHOLDERS)}), '[]')
        from ${parentLinks} where ${parentLinks.childId} = ${geckos.id} and ${isLinkActive}`),
    })
    .from(geckos)
    .where(isInWindow)
    .prepare("load_detailed_generations"),
);

/** Like `loadGenerations`, with each member's details and the links to its parents. */
export async function loadDetailedGenerations(
  database: Database,
  viewer: Viewer,
  rootIds: string[],
  generationCount: number,
): Promise<Pedigree<DetailedMember>> {
  const query = getDetailedGenerationsQuery(database);
  return indexById(await query.execute({ ...viewer, rootIds, generationCount }));
}
