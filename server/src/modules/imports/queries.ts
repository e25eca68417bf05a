import { and, eq, isNull } from "drizzle-orm";
import type { QueryExecutor } from "../../db/database.ts";
import { geckos } from "../../db/schema/geckos.ts";
import { weightEntries } from "../../db/schema/weights.ts";
import { equalsAny } from "../../db/sql.ts";
import { listGeckoLinks } from "../lineage/link-queries.ts";
import { loadPedigree } from "../lineage/pedigree-queries.ts";
import { isNamedRelative, selectRelative } from "../lineage/relatives.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { getWeightKey, type Collection, type KnownParent } from "./planning/collection.ts";

/** The current parents of `children`, as `viewer` may see them. */
export async function loadParents(
  executor: QueryExecutor,
  viewer: Viewer,
  children: { sireId: string | null; damId: string | null }[],
): Promise<Map<string, KnownParent>> {
  const parentIds = children
    .flatMap(({ sireId, damId }) => [sireId, damId])
    .filter((id) => id !== null);
  const rows = await executor
    .select({ relative: selectRelative(viewer, geckos.id) })
    .from(geckos)
    .where(equalsAny(geckos.id, [...new Set(parentIds)]));
  return new Map(
    rows.map(({ relative }) => {
      const { id, kind } = relative;
      const name = isNamedRelative(relative) ? relative.name : "";
      const idCode = kind === "gecko" ? relative.idCode : null;
      return [id, { id, name, idCode, isExternal: kind === "external" }];
    }),
  );
}

export async function loadCollection(
  executor: QueryExecutor,
  viewer: Viewer,
  weightDates: string[],
): Promise<Collection> {
  const records = await executor
    .select()
    .from(geckos)
    .where(and(eq(geckos.ownerId, viewer.viewerId), isNull(geckos.deletedAt)));
  const ownGeckos = records.filter(({ isExternal }) => !isExternal);
  const geckoIds = ownGeckos.map(({ id }) => id);
  const weights = await executor
    .select()
    .from(weightEntries)
    .where(
      and(
        equalsAny(weightEntries.geckoId, geckoIds),
        equalsAny(weightEntries.date, [...new Set(weightDates)]),
      ),
    );

  return {
    geckos: ownGeckos,
    externalAncestors: records
      .filter(({ isExternal }) => isExternal)
      .map(({ id, name }) => ({ id, name, idCode: null, isExternal: true })),
    parents: await loadParents(executor, viewer, ownGeckos),
    links: await listGeckoLinks(executor, geckoIds),
    pedigree: await loadPedigree(
      executor,
      records.map(({ id }) => id),
    ),
    weightTenths: new Map(
      weights.map(({ geckoId, date, tenths }) => [getWeightKey(geckoId, date), tenths]),
    ),
  };
}
