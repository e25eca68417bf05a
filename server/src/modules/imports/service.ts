import { eq } from "drizzle-orm";
import pLimit from "p-limit";
import { createChildRunner } from "../../child-process/child-runner.ts";
import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { imports } from "../../db/schema/imports.ts";
import type { UserRow } from "../../db/schema/users.ts";
import { runTransaction } from "../../db/transaction.ts";
import { ApiError, createIdConflictError } from "../../http/api-error.ts";
import { getUserRoom } from "../../realtime/rooms.ts";
import { lockCollection } from "../geckos/queries.ts";
import { emitGeckoChanged } from "../geckos/service.ts";
import { createViewer } from "../visibility/viewer.ts";
import { planImport } from "./planning/plan-import.ts";
import { toPreview } from "./preview.ts";
import type { Table } from "./reading/read-table.ts";
import type { ReadRequest } from "./reading/reader-process.ts";
import { savePlan } from "./save-plan.ts";
import {
  importSummarySchema,
  type CreateImportQuery,
  type ImportOptions,
  type ImportPreview,
  type ImportSummary,
} from "./schemas.ts";

/** Bounds the memory and the database connections that imports take from other requests. */
const MAX_CONCURRENT_IMPORT_COUNT = 2;
/** The part of an import's time that reading and planning take. */
const PLANNING_FRACTION = 0.2;
const MAX_RETAINED_HEAP_BYTES = 48 * 1024 * 1024;

const runWhenSlotIsFree = pLimit(MAX_CONCURRENT_IMPORT_COUNT);

/** The parsers are synchronous, and would stall the server's event loop. */
const readTableInChildProcess = createChildRunner<ReadRequest, Table>(
  new URL("reading/reader-process", import.meta.url),
  { maxMemoryLimitBeforeRecycle: MAX_RETAINED_HEAP_BYTES },
);

export function previewImport(
  { database, clock }: Context,
  user: UserRow,
  filePath: string,
  options: ImportOptions,
): Promise<ImportPreview> {
  return runWhenSlotIsFree(async () => {
    const table = await readTableInChildProcess({ filePath, options });
    return toPreview(await planImport(database, user, table, options, clock.now()));
  });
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

/** Plans again under the collection lock, since the collection can change after the preview. */
async function saveImport(
  context: Context,
  user: UserRow,
  filePath: string,
  { id, skipErrors, ...options }: CreateImportQuery,
): Promise<ImportSummary> {
  const table = await readTableInChildProcess({ filePath, options });
  const now = context.clock.now();
  function emitProgress(savedFraction: number) {
    const fraction = PLANNING_FRACTION + (1 - PLANNING_FRACTION) * savedFraction;
    const rooms = [getUserRoom(user.id)];
    context.realtime.emit("import:progress", { importId: id, fraction }, { rooms });
  }

  return runTransaction(context.database, async (transaction) => {
    await lockCollection(transaction, user.id);
    const savedSummary = await findSavedSummary(transaction, user.id, id);
    if (savedSummary) return savedSummary;

    const plan = await planImport(transaction, user, table, options, now);
    const preview = toPreview(plan);
    assertNoBlockers(preview, skipErrors);
    const viewer = createViewer(user, now);
    await savePlan({ context, transaction, viewer, owner: user, plan }, emitProgress);
    await transaction
      .insert(imports)
      .values({ ...preview.summary, id, ownerId: user.id, createdAt: now });

    // One event is enough: on any change, a device compares the versions of all its geckos.
    const [firstGecko] = plan.geckos;
    if (firstGecko)
      transaction.afterCommit(() => emitGeckoChanged(context, user.id, firstGecko.id));
    return preview.summary;
  });
}

export function createImport(
  context: Context,
  user: UserRow,
  filePath: string,
  query: CreateImportQuery,
): Promise<ImportSummary> {
  return runWhenSlotIsFree(() => saveImport(context, user, filePath, query));
}
