import { randomUUID } from "node:crypto";
import { subDays } from "date-fns/subDays";
import { geckos, type GeckoRow } from "../../src/db/schema/geckos.ts";
import { weightEntries, type WeightEntryRow } from "../../src/db/schema/weights.ts";
import type { TraitSelection } from "../../src/modules/catalog/catalog.ts";
import { createIdCodeAllocator, getFirstIdCode } from "../../src/modules/geckos/id-codes.ts";
import { applyGeckoChanges, EMPTY_GECKO_FIELDS } from "../../src/modules/geckos/rules.ts";
import { refreshLatestWeights } from "../../src/modules/weights/queries.ts";
import { convertGramsToTenths } from "../../src/modules/weights/rules.ts";
import { ILLUSTRATION_VIEWS, type IllustratedMorph } from "./illustrations.ts";
import type { SampleContext } from "./sample-context.ts";

const DAYS_PER_MONTH = 30.44;
const HATCHLING_GRAMS = 2;
/** Gives about 15 g at twelve months on the logistic curve. */
const MONTHLY_GROWTH_RATE = 0.2;
const MAX_ENTRY_COUNT = 14;
const WEIGHT_DROP_FACTOR = 0.81;

const TRAITS_BY_ILLUSTRATION: Record<IllustratedMorph, TraitSelection> = {
  axanthic: { morph: "axanthic", traits: [] },
  cappuccino: { morph: "cappuccino", traits: [] },
  "dark-extreme-harlequin": { morph: "extreme-harlequin", traits: ["black"] },
  "halloween-harlequin": { morph: "halloween", traits: ["harlequin"] },
  "lavender-pinstripe": { morph: "pinstripe", traits: ["lavender"] },
  "lilly-white": { morph: "lilly-white", traits: ["red"] },
  "olive-flame": { morph: "flame", traits: ["olive"] },
  "orange-tiger": { morph: "tiger", traits: ["orange"] },
  "red-dalmatian": { morph: "dalmatian", traits: ["red"] },
  "red-harlequin": { morph: "harlequin", traits: ["red"] },
  "tricolor-pinstripe": { morph: "tricolor", traits: ["pinstripe"] },
  "yellow-dalmatian": { morph: "dalmatian", traits: ["yellow"] },
};

/** Public and active unless stated. `illustratedMorph` decides the photos, morph and base traits. */
export interface SampleGecko extends Partial<
  Pick<GeckoRow, "id" | "status" | "visibility" | "notes">
> {
  handle: string;
  name: string;
  sex: GeckoRow["sex"];
  ageMonths: number;
  illustratedMorph: IllustratedMorph;
  extraTraits?: string[];
  /** The first is the cover. */
  views?: readonly (typeof ILLUSTRATION_VIEWS)[number][];
  /** The weight that the growth curve approaches. */
  adultGrams?: number;
  /** Makes one entry a flagged drop: 0 is the latest entry, 1 the one before it. */
  dropIndex?: number;
}

function toCalendarDate(date: Date): string {
  return date.toISOString().slice(0, 10);
}

function getExpectedGrams(ageDays: number, adultGrams: number): number {
  const decay = Math.exp((-MONTHLY_GROWTH_RATE * ageDays) / DAYS_PER_MONTH);
  return adultGrams / (1 + (adultGrams / HATCHLING_GRAMS - 1) * decay);
}

function createWeightHistory(sample: SampleContext, gecko: SampleGecko, geckoId: string) {
  const ageDays = Math.round(gecko.ageMonths * DAYS_PER_MONTH);
  const adultGrams = gecko.adultGrams ?? sample.getRandomInteger(40, 55);
  const lastAgeDays = Math.max(ageDays - sample.getRandomInteger(2, 20), 0);
  const intervalCount = Math.min(Math.floor(lastAgeDays / 25), MAX_ENTRY_COUNT - 1);
  const getEntryAgeDays = (index: number) =>
    Math.round(lastAgeDays * (1 - index / Math.max(intervalCount, 1)));

  return Array.from({ length: intervalCount + 1 }, (_, index): WeightEntryRow => {
    const isDrop = index === gecko.dropIndex;
    const grams = isDrop
      ? getExpectedGrams(getEntryAgeDays(index + 1), adultGrams) * WEIGHT_DROP_FACTOR
      : getExpectedGrams(getEntryAgeDays(index), adultGrams);
    return {
      id: randomUUID(),
      geckoId,
      date: toCalendarDate(sample.getPastDate({ days: ageDays - getEntryAgeDays(index) })),
      tenths: convertGramsToTenths((grams * sample.getRandomInteger(98, 102)) / 100),
      note: isDrop ? "Off food for a week after a shed." : "",
    };
  });
}

async function createIdCodeAllocators({ context, keepers }: SampleContext) {
  const rows = await context.database.select().from(geckos);
  return new Map(
    keepers.map(({ id }) => {
      const takenCodes = rows.filter(({ ownerId }) => ownerId === id).map(({ idCode }) => idCode);
      return [id, createIdCodeAllocator(takenCodes)];
    }),
  );
}

/** Inserts geckos with photos and a weight history, and returns their ids in the same order. */
export async function insertSampleGeckos(
  sample: SampleContext,
  sampleGeckos: SampleGecko[],
): Promise<string[]> {
  const { database, clock } = sample.context;
  const allocators = await createIdCodeAllocators(sample);
  const entries: WeightEntryRow[] = [];

  async function createRow(gecko: SampleGecko) {
    const { id = randomUUID(), illustratedMorph, views = ILLUSTRATION_VIEWS } = gecko;
    const owner = sample.getKeeper(gecko.handle);
    const ageDays = Math.round(gecko.ageMonths * DAYS_PER_MONTH);
    const hatchDate = subDays(clock.now(), ageDays);
    const { morph, traits } = TRAITS_BY_ILLUSTRATION[illustratedMorph];
    // Lists start with the newest records, which should be living geckos with photos.
    const isRecentRecord = views.length > 0 && !["sold", "deceased"].includes(gecko.status ?? "");
    const recordAgeHours = isRecentRecord
      ? sample.getRandomInteger(1, Math.min(ageDays, 120) * 24 + 1)
      : ageDays * 24;
    const createdAt = sample.getPastDate({ hours: recordAgeHours });
    const changes = {
      ...gecko,
      idCode: allocators.get(owner.id)?.(getFirstIdCode(owner.handle, hatchDate.getUTCFullYear())),
      hatchDate: toCalendarDate(hatchDate),
      morph,
      traits: [...traits, ...(gecko.extraTraits ?? [])],
      visibility: gecko.visibility ?? "public",
    };
    entries.push(...createWeightHistory(sample, gecko, id));
    const photoKeys = await Promise.all(
      views.map((view) => sample.getPhotoKey(owner.id, `${illustratedMorph}-${view}`)),
    );
    return {
      ...applyGeckoChanges(EMPTY_GECKO_FIELDS, { ...changes, photoKeys }, createdAt),
      id,
      ownerId: owner.id,
      createdAt,
      updatedAt: createdAt,
    };
  }

  const rows = await Promise.all(sampleGeckos.map(createRow));
  const geckoIds = rows.map(({ id }) => id);
  await database.insert(geckos).values(rows);
  await database.insert(weightEntries).values(entries);
  await refreshLatestWeights(database, geckoIds);
  return geckoIds;
}
