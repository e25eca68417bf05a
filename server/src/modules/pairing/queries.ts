import { and, desc, eq, ne, not, notInArray, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { geckos, type GeckoRow } from "../../db/schema/geckos.ts";
import { users } from "../../db/schema/users.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import { isOlderThan, type TimePosition } from "../../http/pagination.ts";
import { geckoSummaryColumns } from "../geckos/summary.ts";
import { listedGeoCell } from "../users/location.ts";
import { VIEWER_PLACEHOLDERS, type Viewer } from "../visibility/viewer.ts";
import { canDiscoverGecko, canSeeGecko, isInCollection } from "../visibility/visibility.ts";
import { getLatestMatureHatchDate, getUtcDate, MIN_BREEDING_WEIGHT_TENTHS } from "./readiness.ts";

const getVisibleGeckosQuery = definePreparedQuery((database) =>
  database
    .select({ ...geckoSummaryColumns, geoCell: listedGeoCell })
    .from(geckos)
    .innerJoin(users, eq(users.id, geckos.ownerId))
    .where(
      and(sql`${geckos.id} = any(${sql.placeholder("ids")})`, canSeeGecko(VIEWER_PLACEHOLDERS)),
    )
    .prepare("list_pairing_geckos"),
);

export function listVisibleGeckos(database: Database, viewer: Viewer, ids: string[]) {
  return getVisibleGeckosQuery(database).execute({ ...viewer, ids });
}

export function getGeckoById<Row extends { id: string }>(rows: Row[], id: string): Row {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw createNotFoundError("Gecko", id);
  return row;
}

/** The candidates of one group have the same score before kinship. */
export interface CandidateGroup {
  source: "own" | "listed";
  meetsGoal: boolean;
  isFemaleUnready: boolean;
}

export interface CandidateFilter {
  sex: GeckoRow["sex"];
  /** A candidate meets a goal when it has any of these. */
  goalTraits: string[];
  excludedTraits: string[];
}

function hasAnyTrait(traits: string[]): SQL {
  if (traits.length === 0) return sql`false`;
  return sql`(array_append(${geckos.traits}, ${geckos.morph}) && ${sql.param(traits)})`;
}

function isUnreadyFemale(now: Date): SQL {
  return sql`((${geckos.latestWeightTenths} < ${MIN_BREEDING_WEIGHT_TENTHS}
    or ${geckos.hatchDate} > ${getLatestMatureHatchDate(getUtcDate(now))}) is true)`;
}

function hasValue(condition: SQL, expectedValue: boolean): SQL {
  return expectedValue ? condition : not(condition);
}

/** Lists one batch of a group: the last added own geckos, or the last listed of other keepers. */
export function listCandidates(
  database: Database,
  viewer: Viewer,
  { sex, goalTraits, excludedTraits }: CandidateFilter,
  { source, meetsGoal, isFemaleUnready }: CandidateGroup,
  { limit, cursor }: { limit: number; cursor: TimePosition | undefined },
): Promise<TimePosition[]> {
  const timeColumn = source === "own" ? geckos.createdAt : geckos.listedAt;
  const position = { createdAt: sql`${timeColumn}`.mapWith(geckos.createdAt), id: geckos.id };
  const isInSource =
    source === "own"
      ? and(eq(geckos.ownerId, viewer.viewerId), isInCollection())
      : and(ne(geckos.ownerId, viewer.viewerId), canDiscoverGecko(viewer));

  return database
    .select(position)
    .from(geckos)
    .innerJoin(users, eq(users.id, geckos.ownerId))
    .where(
      and(
        isInSource,
        sql`${timeColumn} is not null`,
        isOlderThan(position, cursor),
        eq(geckos.sex, sex),
        notInArray(geckos.status, ["sold", "deceased"]),
        not(hasAnyTrait(excludedTraits)),
        hasValue(hasAnyTrait(goalTraits), meetsGoal),
        sex === "female" ? hasValue(isUnreadyFemale(viewer.now), isFemaleUnready) : undefined,
      ),
    )
    .orderBy(desc(timeColumn), desc(geckos.id))
    .limit(limit);
}
