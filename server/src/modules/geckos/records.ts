import { and, desc, eq, sql } from "drizzle-orm";
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";
import type { Context } from "../../context.ts";
import { getFirstRow, type QueryExecutor } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { geckos } from "../../db/schema/geckos.ts";
import { users } from "../../db/schema/users.ts";
import { equalsAny } from "../../db/sql.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import {
  getTimePosition,
  isOlderThan,
  toPage,
  type Page,
  type TimePageQuery,
} from "../../http/pagination.ts";
import { selectVisibleRelativeId } from "../lineage/relatives.ts";
import { selectPhotos } from "../media/queries.ts";
import { toPhoto } from "../media/signed-urls.ts";
import { assertCanSeeUser } from "../users/profile.ts";
import { VIEWER_PLACEHOLDERS, type SqlViewer, type Viewer } from "../visibility/viewer.ts";
import { canSeeGecko, isInCollection } from "../visibility/visibility.ts";
import { selectWeightEntries, toWeightEntry } from "../weights/queries.ts";
import type { Gecko, GeckoDetail, GeckoSummary } from "./schemas.ts";
import { geckoSummaryColumns, toGeckoSummary } from "./summary.ts";

/** PostgreSQL sets `xmin` on every update, so no writer of the row can forget to bump it. */
const geckoVersion = sql<string>`${geckos}.xmin::text`;

function selectGeckoFields(viewer: SqlViewer) {
  return {
    ...geckoSummaryColumns,
    photos: selectPhotos(geckos.photoKeys),
    sireId: selectVisibleRelativeId(viewer, geckos.sireId),
    damId: selectVisibleRelativeId(viewer, geckos.damId),
    notes: geckos.notes,
    hidden: geckos.hidden,
    underReview: geckos.underReview,
    version: geckoVersion,
    createdAt: geckos.createdAt,
    updatedAt: geckos.updatedAt,
  };
}

type GeckoRecordRow = SelectResultFields<ReturnType<typeof selectGeckoFields>>;

function toGecko(context: Context, viewer: Viewer, row: GeckoRecordRow): Gecko {
  return {
    ...toGeckoSummary(context, row),
    ownerId: row.owner.id,
    photos: row.photos.map((photo) => toPhoto(context, photo)),
    photoKeys: row.photos.map(({ key }) => key),
    sireId: row.sireId,
    damId: row.damId,
    notes: row.owner.id === viewer.viewerId ? row.notes : "",
    hidden: row.hidden,
    underReview: row.underReview,
    version: row.version,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
  };
}

function selectGeckos(executor: QueryExecutor, viewer: SqlViewer) {
  return executor
    .select(selectGeckoFields(viewer))
    .from(geckos)
    .innerJoin(users, eq(users.id, geckos.ownerId));
}

const getGeckoDetailQuery = definePreparedQuery((database) =>
  database
    .select({ ...selectGeckoFields(VIEWER_PLACEHOLDERS), weights: selectWeightEntries() })
    .from(geckos)
    .innerJoin(users, eq(users.id, geckos.ownerId))
    .where(and(eq(geckos.id, sql.placeholder("geckoId")), canSeeGecko(VIEWER_PLACEHOLDERS)))
    .prepare("gecko_detail"),
);

export async function getGeckoDetail(
  context: Context,
  viewer: Viewer,
  geckoId: string,
): Promise<GeckoDetail> {
  const [row] = await getGeckoDetailQuery(context.database).execute({ ...viewer, geckoId });
  if (!row) throw createNotFoundError("Gecko", geckoId);
  const isOwner = row.owner.id === viewer.viewerId;
  const weights = row.weights.map((entry) => toWeightEntry(entry, isOwner));
  return { ...toGecko(context, viewer, row), weights };
}

/** The response to a write by the owner. The caller has already checked access. */
export async function getSavedGecko(
  context: Context,
  transaction: QueryExecutor,
  viewer: Viewer,
  geckoId: string,
): Promise<Gecko> {
  const rows = await selectGeckos(transaction, viewer).where(eq(geckos.id, geckoId));
  return toGecko(context, viewer, getFirstRow(rows));
}

export async function listOwnGeckos(
  context: Context,
  viewer: Viewer,
  { limit, cursor, ids }: TimePageQuery & { ids?: string[] },
): Promise<Page<Gecko>> {
  const rows = await selectGeckos(context.database, viewer)
    .where(
      and(
        eq(geckos.ownerId, viewer.viewerId),
        isInCollection(),
        isOlderThan(geckos, cursor),
        ids && equalsAny(geckos.id, ids),
      ),
    )
    .orderBy(desc(geckos.createdAt), desc(geckos.id))
    .limit(limit + 1);
  return toPage(rows, limit, getTimePosition, (row) => toGecko(context, viewer, row));
}

export function listOwnGeckoVersions(context: Context, ownerId: string) {
  return context.database
    .select({ id: geckos.id, version: geckoVersion })
    .from(geckos)
    .where(and(eq(geckos.ownerId, ownerId), isInCollection()))
    .orderBy(desc(geckos.createdAt), desc(geckos.id));
}

/** A profile shows only public geckos, also to its own keeper. */
export async function listPublicGeckos(
  context: Context,
  viewer: Viewer,
  ownerId: string,
  { limit, cursor }: TimePageQuery,
): Promise<Page<GeckoSummary>> {
  const rows = await context.database
    .select({ ...geckoSummaryColumns, createdAt: geckos.createdAt })
    .from(geckos)
    .innerJoin(users, eq(users.id, geckos.ownerId))
    .where(
      and(
        eq(geckos.ownerId, ownerId),
        eq(geckos.visibility, "public"),
        canSeeGecko(viewer),
        isOlderThan(geckos, cursor),
      ),
    )
    .orderBy(desc(geckos.createdAt), desc(geckos.id))
    .limit(limit + 1);
  if (rows.length === 0) await assertCanSeeUser(context.database, viewer, ownerId);
  return toPage(rows, limit, getTimePosition, (row) => toGeckoSummary(context, row));
}
