import { eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { runAfterCommit } from "../../db/after-commit.ts";
import type { Transaction } from "../../db/database.ts";
import { imports } from "../../db/schema/imports.ts";
import type { UserRow } from "../../db/schema/users.ts";
import { ApiError, createIdConflictError } from "../../http/api-error.ts";
import { lockCollection } from "../geckos/queries.ts";
import { emitGeckoChanged } from "../geckos/service.ts";
import { lockPedigree } from "../lineage/pedigree-queries.ts";
import { planImport } from "./planning/plan-import.ts";
import { toPreview } from "./preview.ts";
import { readTable } from "./reading/read-table.ts";
import { savePlan } from "./save-plan.ts";
import {
  importSummarySchema,
  type CreateImportQuery,
  type ImportOptions,
  type ImportPreview,
  type ImportSummary,
} from "./schemas.ts";

export async function previewImport(
  { database, clock }: Context,
  user: UserRow,
  file: Buffer,
  options: ImportOptions,
): Promise<ImportPreview> {
  const table = await readTable(file, options);
  return toPreview(await planImport(database, user, table, options, clock.now()));
}

async function findSavedSummary(transaction: Transaction, ownerId: string, id: string) {
  const [saved] = await transaction.select().from(imports).where(eq(imports.id, id));
  if (saved && saved.ownerId !== ownerId) throw createIdConflictError("Import", id);
  return saved && importSummarySchema.parse(saved);
}

function assertNoBlockers({ blockers }: ImportPreview, skipErrors = false): void {
  const remainingBlockers = blockers.filter((blocker) => !(blocker === "errors" && skipErrors));
  if (remainingBlockers.length === 0) return;
  throw new ApiError(
    "import_not_ready",
    `The preview has blockers: ${remainingBlockers.join(", ")}`,
  );
}

/** Plans again under the locks, since the collection can change after the preview. */
export async function createImport(
  context: Context,
  user: UserRow,
  file: Buffer,
  { id, skipErrors, ...options }: CreateImportQuery,
): Promise<ImportSummary> {
  const table = await readTable(file, options);
  const now = context.clock.now();
  return context.database.transaction(async (transaction) => {
    await lockPedigree(transaction);
    await lockCollection(transaction, user.id);
    const savedSummary = await findSavedSummary(transaction, user.id, id);
    if (savedSummary) return savedSummary;

    const plan = await planImport(transaction, user, table, options, now);
    const preview = toPreview(plan);
    assertNoBlockers(preview, skipErrors);
    await savePlan(context, transaction, user, plan, now);
    await transaction
      .insert(imports)
      .values({ ...preview.summary, id, ownerId: user.id, createdAt: now });

    // One event is enough: on any change, a device compares the versions of all its geckos.
    const [firstGecko] = plan.geckos;
    if (firstGecko) runAfterCommit(() => emitGeckoChanged(context, user.id, firstGecko.id));
    return preview.summary;
  });
}
