import type { GeckoRow } from "../../db/schema/geckos.ts";
import { ApiError } from "../../http/api-error.ts";
import { LIMITS } from "../../limits.ts";
import { normalizeSearchText } from "../../text/search-text.ts";
import { findTrait, listTraitValues, type TraitSelection } from "../catalog/catalog.ts";
import { resolveTraits } from "../catalog/resolve-traits.ts";
import type { GeckoChanges } from "./schemas.ts";

/** UTC+14, the zone in which each day begins first. */
const MAX_ZONE_OFFSET_MS = 14 * 60 * 60 * 1000;

/** The columns that an edit writes. Parents change through `setParents`. */
export type GeckoFields = Pick<
  GeckoRow,
  Exclude<keyof GeckoChanges, "sireId" | "damId"> | "listedAt" | "searchText"
>;

export const EMPTY_GECKO_FIELDS: GeckoFields = {
  name: "",
  idCode: "",
  sex: "unsexed",
  hatchDate: null,
  hatchApprox: false,
  morph: "",
  traits: [],
  photoKeys: [],
  status: "active",
  visibility: "private",
  notes: "",
  listedAt: null,
  searchText: "",
};

/** The latest calendar date that is already today somewhere. */
export function getLatestCalendarDate(now: Date): string {
  return new Date(now.getTime() + MAX_ZONE_OFFSET_MS).toISOString().slice(0, 10);
}

export function assertNotInFuture(date: string, field: string, now: Date): void {
  const latestDate = getLatestCalendarDate(now);
  if (date <= latestDate) return;
  throw new ApiError("date_in_future", `${field} ${date} is after ${latestDate}`, { field });
}

/** Catalog traits are left out: a search resolves its terms to their ids instead. */
export function buildGeckoSearchText(gecko: TraitSelection & { name: string; idCode: string }) {
  const customValues = listTraitValues(gecko).filter((value) => !findTrait(value));
  return normalizeSearchText([gecko.name, gecko.idCode, ...customValues].join(" "));
}

function resolveValidTraits(selection: TraitSelection, saved: TraitSelection): TraitSelection {
  const { morph, traits, violation } = resolveTraits(selection, saved);
  if (violation) {
    const { code, names } = violation;
    throw new ApiError(code, `morph and traits describe an impossible genotype: ${names}`, {
      field: "traits",
      values: { names },
    });
  }
  const limit = LIMITS.traitMaxCount;
  if (traits.length > limit) {
    const detail = `traits expand to ${traits.length} values, expected at most ${limit}`;
    throw new ApiError("too_many_traits", detail, { field: "traits", values: { limit } });
  }
  return { morph, traits };
}

/**
 * Returns the columns to store after `changes`, or throws the ApiError of the first broken rule.
 * An undefined change keeps the current value. For a new gecko, `current` is `EMPTY_GECKO_FIELDS`.
 */
export function applyGeckoChanges(
  current: GeckoFields,
  changes: GeckoChanges,
  now: Date,
): GeckoFields {
  if (changes.hatchDate) assertNotInFuture(changes.hatchDate, "hatchDate", now);
  const hatchDate = changes.hatchDate === undefined ? current.hatchDate : changes.hatchDate;
  const fields = {
    name: changes.name ?? current.name,
    idCode: changes.idCode ?? current.idCode,
    sex: changes.sex ?? current.sex,
    hatchDate,
    hatchApprox: hatchDate !== null && (changes.hatchApprox ?? current.hatchApprox),
    ...resolveValidTraits(
      {
        morph: changes.morph ?? current.morph,
        traits: changes.traits ?? current.traits,
      },
      current,
    ),
    photoKeys: [...new Set(changes.photoKeys ?? current.photoKeys)],
    status: changes.status ?? current.status,
    visibility: changes.visibility ?? current.visibility,
    notes: changes.notes ?? current.notes,
  };
  const isListed = fields.status === "forBreeding" && fields.visibility === "public";
  const listedAt = isListed ? (current.listedAt ?? now) : null;
  return { ...fields, listedAt, searchText: buildGeckoSearchText(fields) };
}
