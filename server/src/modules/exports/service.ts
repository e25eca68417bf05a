import { makeZip } from "client-zip";
import { and, eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { splitIntoBatches } from "../../db/batches.ts";
import { geckos, type GeckoRow } from "../../db/schema/geckos.ts";
import type { UserRow } from "../../db/schema/users.ts";
import { loadParents } from "../imports/queries.ts";
import { getMediaFileName } from "../media/service.ts";
import { createViewer } from "../visibility/viewer.ts";
import { isInCollection } from "../visibility/visibility.ts";
import { listOwnWeightEntries } from "../weights/queries.ts";
import { formatGeckosCsv, formatWeightRecords, formatWeightsHeader } from "./csv.ts";

const MAX_FILE_STEM_LENGTH = 50;

async function loadExport({ database, clock }: Context, user: UserRow) {
  const ownGeckos = await database
    .select()
    .from(geckos)
    .where(and(eq(geckos.ownerId, user.id), isInCollection()))
    .orderBy(geckos.idCode);
  const parents = await loadParents(database, createViewer(user, clock.now()), ownGeckos);
  return { ownGeckos, geckosCsv: formatGeckosCsv(ownGeckos, parents) };
}

export async function exportGeckosCsv(context: Context, user: UserRow): Promise<string> {
  return (await loadExport(context, user)).geckosCsv;
}

/** The archive reads each photo as the client takes the one before, so memory stays bounded. */
export async function exportCollectionZip(context: Context, user: UserRow) {
  const { ownGeckos, geckosCsv } = await loadExport(context, user);
  async function* generateEntries() {
    yield { name: "geckos.csv", input: geckosCsv };
    yield { name: "weights.csv", input: generateWeightsCsv(context, user.id, ownGeckos) };
    yield* generatePhotoEntries(context, ownGeckos);
  }
  return makeZip(generateEntries());
}

async function* generateWeightsCsv({ database }: Context, ownerId: string, ownGeckos: GeckoRow[]) {
  yield formatWeightsHeader();
  for (const batch of splitIntoBatches(ownGeckos)) {
    const entries = await listOwnWeightEntries(
      database,
      ownerId,
      batch.map(({ id }) => id),
    );
    yield formatWeightRecords(batch, entries);
  }
}

async function* generatePhotoEntries({ storage }: Context, ownGeckos: GeckoRow[]) {
  for (const gecko of ownGeckos) {
    for (const [index, key] of gecko.photoKeys.entries()) {
      const input = await storage.readFile(getMediaFileName(key, "large"));
      if (input) yield { name: `photos/${getDirectoryName(gecko)}/${index + 1}.jpg`, input };
    }
  }
}

/** Keeps only letters and digits of users' text. The id's start keeps similar names apart. */
function getDirectoryName({ id, idCode, name }: GeckoRow): string {
  const stem = `${idCode} ${name}`.match(/[\p{L}\p{N}]+/gu)?.join("-") ?? "gecko";
  return `${Array.from(stem).slice(0, MAX_FILE_STEM_LENGTH).join("")}_${id.slice(0, 8)}`;
}
