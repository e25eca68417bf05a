import { and, eq, isNull, sql } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../../context.ts";
import { insertRows } from "../../db/batches.ts";
import { getFirstRow, type QueryExecutor, type Transaction } from "../../db/database.ts";
import { GECKO_SEXES, geckos } from "../../db/schema/geckos.ts";
import { createIdConflictError, createNotFoundError } from "../../http/api-error.ts";
import { createTextSchema, idSchema } from "../../http/schemas.ts";
import { LIMITS } from "../../limits.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { assertEditKeepsLinksValid } from "./link-conflicts.ts";
import { emitLineageChanged, runPedigreeWrite } from "./pedigree-write.ts";
import { selectVisibleRelativeId } from "./relatives.ts";
import { releaseGeckoLinks } from "./release-links.ts";
import { setParents } from "./set-parents.ts";

export const externalAncestorSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    sex: z.enum(GECKO_SEXES),
    breederName: z.string().nullable(),
    sireId: z.uuid().nullable().meta({ description: "Null too when it is private or removed." }),
    damId: z.uuid().nullable(),
  })
  .meta({ id: "ExternalAncestor" });

export const externalAncestorInputSchema = z.object({
  id: idSchema,
  name: createTextSchema(LIMITS.geckoNameMaxLength).min(1),
  sex: z.enum(["male", "female"]),
  breederName: createTextSchema(LIMITS.displayNameMaxLength).nullable().optional(),
  sireId: idSchema.nullable().optional(),
  damId: idSchema.nullable().optional(),
});

export const externalAncestorPatchSchema = externalAncestorInputSchema.omit({ id: true }).partial();

type ExternalAncestorInput = z.output<typeof externalAncestorInputSchema>;

function isOwnExternalAncestor({ viewerId }: Viewer) {
  return and(eq(geckos.ownerId, viewerId), sql`${geckos.isExternal}`);
}

function selectExternalAncestors(executor: QueryExecutor, viewer: Viewer) {
  const { id, name, sex, breederName } = geckos;
  const sireId = selectVisibleRelativeId(viewer, geckos.sireId);
  const damId = selectVisibleRelativeId(viewer, geckos.damId);
  return executor.select({ id, name, sex, breederName, sireId, damId }).from(geckos);
}

export function listExternalAncestors(executor: QueryExecutor, viewer: Viewer) {
  return selectExternalAncestors(executor, viewer)
    .where(and(isOwnExternalAncestor(viewer), isNull(geckos.deletedAt)))
    .orderBy(geckos.name, geckos.id);
}

async function findExternalAncestor(executor: QueryExecutor, viewer: Viewer, id: string) {
  const [row] = await selectExternalAncestors(executor, viewer).where(
    and(isOwnExternalAncestor(viewer), eq(geckos.id, id)),
  );
  return row;
}

/** Inserts rows without parents, and returns how many ids were new. */
export function insertExternalAncestors(
  transaction: Transaction,
  { viewerId, now }: Viewer,
  ancestors: Pick<ExternalAncestorInput, "id" | "name" | "sex" | "breederName">[],
): Promise<number> {
  // "public" lets it show in the tree of a public descendant; no list includes an external ancestor.
  const sharedFields = { idCode: "", isExternal: true, visibility: "public" } as const;
  const rows = ancestors.map(({ id, name, sex, breederName }) => ({
    ...sharedFields,
    id,
    name,
    sex,
    breederName: breederName || null,
    ownerId: viewerId,
    createdAt: now,
    updatedAt: now,
  }));
  return insertRows(transaction, geckos, rows, sql`on conflict do nothing`);
}

export function createExternalAncestor(
  context: Context,
  viewer: Viewer,
  input: ExternalAncestorInput,
) {
  const { id, sireId, damId } = input;
  return runPedigreeWrite(context, viewer, async ({ transaction }) => {
    const isNew = (await insertExternalAncestors(transaction, viewer, [input])) === 1;
    if (isNew) await setParents(context, transaction, viewer, [{ geckoId: id, sireId, damId }]);
    const ancestor = await findExternalAncestor(transaction, viewer, id);
    if (!ancestor) throw createIdConflictError("External ancestor", id);
    return ancestor;
  });
}

export function updateExternalAncestor(
  context: Context,
  viewer: Viewer,
  id: string,
  { sireId, damId, name, sex, breederName }: z.output<typeof externalAncestorPatchSchema>,
) {
  return runPedigreeWrite(context, viewer, async (write) => {
    const { transaction } = write;
    const { rowCount } = await transaction
      .update(geckos)
      .set({
        name,
        sex,
        breederName: breederName === "" ? null : breederName,
        updatedAt: viewer.now,
      })
      .where(and(isOwnExternalAncestor(viewer), eq(geckos.id, id), isNull(geckos.deletedAt)));
    if (!rowCount) throw createNotFoundError("External ancestor", id);

    await setParents(context, transaction, viewer, [{ geckoId: id, sireId, damId }]);
    await assertEditKeepsLinksValid(context, transaction, viewer, [id]);
    emitLineageChanged(write, [viewer.viewerId]);
    return getFirstRow(await selectExternalAncestors(transaction, viewer).where(eq(geckos.id, id)));
  });
}

export function deleteExternalAncestor(context: Context, viewer: Viewer, id: string) {
  return runPedigreeWrite(context, viewer, async ({ transaction }) => {
    const { rowCount } = await transaction
      .update(geckos)
      .set({ name: "", breederName: null, deletedAt: viewer.now, updatedAt: viewer.now })
      .where(and(isOwnExternalAncestor(viewer), eq(geckos.id, id)));
    if (!rowCount) throw createNotFoundError("External ancestor", id);
    await releaseGeckoLinks(context, transaction, viewer, id);
  });
}
