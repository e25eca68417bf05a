import { sql } from "drizzle-orm";
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";
import type { Context } from "../../context.ts";
import { geckos } from "../../db/schema/geckos.ts";
import { selectPhoto } from "../media/queries.ts";
import { toOptionalPhoto } from "../media/signed-urls.ts";
import { selectUserSummary, toUserSummary } from "../users/summary.ts";
import { convertTenthsToGrams, getFlaggedDropPercent } from "../weights/rules.ts";
import type { GeckoSummary } from "./schemas.ts";

/** The select fields that `toGeckoSummary` needs, from `geckos` joined to its owner in `users`. */
export const geckoSummaryColumns = {
  id: geckos.id,
  name: geckos.name,
  idCode: geckos.idCode,
  sex: geckos.sex,
  hatchDate: geckos.hatchDate,
  hatchApprox: geckos.hatchApprox,
  morph: geckos.morph,
  traits: geckos.traits,
  status: geckos.status,
  visibility: geckos.visibility,
  hasVerifiedBloodline: geckos.hasVerifiedBloodline,
  latestWeightDate: geckos.latestWeightDate,
  latestWeightTenths: geckos.latestWeightTenths,
  previousWeightTenths: geckos.previousWeightTenths,
  coverPhoto: selectPhoto(sql`${geckos.photoKeys}[1]`),
  owner: selectUserSummary(),
};

export type GeckoSummaryRow = SelectResultFields<typeof geckoSummaryColumns>;

function toLatestWeight(row: GeckoSummaryRow): GeckoSummary["latestWeight"] {
  if (row.latestWeightDate === null || row.latestWeightTenths === null) return null;
  return {
    date: row.latestWeightDate,
    grams: convertTenthsToGrams(row.latestWeightTenths),
    dropPercent: getFlaggedDropPercent(row.previousWeightTenths, row.latestWeightTenths),
  };
}

/** Copies field by field, so that extra columns of `row` never reach a response. */
export function toGeckoSummary(context: Context, row: GeckoSummaryRow): GeckoSummary {
  return {
    id: row.id,
    name: row.name,
    idCode: row.idCode,
    sex: row.sex,
    hatchDate: row.hatchDate,
    hatchApprox: row.hatchApprox,
    morph: row.morph,
    traits: row.traits,
    status: row.status,
    visibility: row.visibility,
    coverPhoto: toOptionalPhoto(context, row.coverPhoto),
    latestWeight: toLatestWeight(row),
    hasVerifiedBloodline: row.hasVerifiedBloodline,
    owner: toUserSummary(context, row.owner),
  };
}
