import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import type { GeckoRow } from "../../../db/schema/geckos.ts";
import { LIMITS } from "../../../limits.ts";
import type { TraitSelection } from "../../catalog/catalog.ts";
import { resolveTraits } from "../../catalog/resolve-traits.ts";
import { createIdCodeAllocator, getFirstIdCode } from "../../geckos/id-codes.ts";
import { applyGeckoChanges, EMPTY_GECKO_FIELDS, type GeckoFields } from "../../geckos/rules.ts";
import { geckoChangesSchema } from "../../geckos/schemas.ts";
import type { ReportProblem } from "../problems.ts";
import { parseTraitList, selectMorph } from "../values/parse-traits.ts";
import { toCodeKey } from "./lookup.ts";
import { mapRows } from "./map-rows.ts";
import type { MatchedRow } from "./match-rows.ts";
import { readText, type ParsedRow } from "./parse-row.ts";

/** Room for the most traits at their longest, each quoted and separated. */
const MAX_TRAIT_CELL_LENGTH = LIMITS.traitMaxCount * (LIMITS.traitMaxLength + 4);

const CODE_FIELDS = ["idCode", "sire", "sireIdCode", "dam", "damIdCode"] as const;

/** The columns of a saved gecko that an import can change. */
export const EDITABLE_FIELDS = [
  "name",
  "idCode",
  "sex",
  "hatchDate",
  "hatchApprox",
  "morph",
  "traits",
  "status",
  "notes",
] as const;

export interface PlannedGecko extends MatchedRow {
  id: string;
  /** The columns to store. */
  fields: GeckoFields;
}

interface PlanSettings {
  handle: string;
  visibility: GeckoRow["visibility"] | undefined;
  now: Date;
}

export function listEditedFields({ existing, fields }: PlannedGecko) {
  return EDITABLE_FIELDS.filter(
    (field) => existing && !isDeepStrictEqual(existing[field], fields[field]),
  );
}

/** Applies each row to its gecko through the editor's rules. A blank cell changes nothing. */
export function planGeckos(
  matches: MatchedRow[],
  savedGeckos: GeckoRow[],
  { handle, visibility, now }: PlanSettings,
  report: ReportProblem,
): Promise<PlannedGecko[]> {
  const allocateIdCode = createIdCodeAllocator([
    ...savedGeckos.map(({ idCode }) => idCode),
    // A generated code must not turn a gecko into the parent that another row names.
    ...matches.flatMap(({ row }) => CODE_FIELDS.flatMap((field) => row.cells[field]?.text ?? [])),
  ]);

  function getIdCode({ row, existing }: MatchedRow): string {
    const isSavedCode =
      existing && toCodeKey(row.idCode ?? existing.idCode) === toCodeKey(existing.idCode);
    if (isSavedCode) return existing.idCode;
    const year = new Date(row.hatch?.date ?? now).getUTCFullYear();
    return row.idCode ?? allocateIdCode(getFirstIdCode(handle, year));
  }

  return mapRows(matches, (match) => {
    const { row, existing } = match;
    const current = existing ?? EMPTY_GECKO_FIELDS;
    const idCode = getIdCode(match);
    const changes = {
      // Breeders often leave hatchlings unnamed.
      name: row.name ?? existing?.name ?? idCode,
      idCode,
      sex: row.sex,
      hatchDate: row.hatch?.date,
      hatchApprox: row.hatch?.isApproximate,
      ...readTraits(row, current, report),
      status: row.status,
      notes: row.notes,
      visibility: existing ? undefined : visibility,
    };
    const fields = applyGeckoChanges(current, changes, now);
    return { ...match, id: existing?.id ?? randomUUID(), fields };
  });
}

/** Returns undefined when both cells are blank or when they have an error. */
function readTraits(
  { cells }: ParsedRow,
  current: TraitSelection,
  report: ReportProblem,
): TraitSelection | undefined {
  const cell = cells.traits ?? cells.morph;
  if (!cell) return undefined;
  const morphText = readText(cells.morph, MAX_TRAIT_CELL_LENGTH, report);
  const traitsText = readText(cells.traits, MAX_TRAIT_CELL_LENGTH, report);
  const morphValues = morphText ? parseTraitList(morphText) : [current.morph];
  const traitValues = traitsText ? parseTraitList(traitsText) : current.traits;
  if (!morphValues || !traitValues) {
    report("invalidTraits", cell);
    return undefined;
  }

  const { morph, traits } = selectMorph(morphValues);
  const { violation, ...selection } = resolveTraits(
    { morph, traits: [...traits, ...traitValues] },
    current,
  );
  if (violation) report("impossibleGenotype", cell, violation.names);
  else if (!geckoChangesSchema.safeParse(selection).success) report("invalidTraits", cell);
  else return selection;
  return undefined;
}
