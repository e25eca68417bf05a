import { stringify } from "csv-stringify/sync";
import type { GeckoRow } from "../../db/schema/geckos.ts";
import { findTrait } from "../catalog/catalog.ts";
import type { KnownParent } from "../imports/planning/collection.ts";
import { convertTenthsToGrams } from "../weights/rules.ts";
import type { WeightEntry } from "../weights/schemas.ts";

/** Each file also starts with a byte-order mark, without which Excel does not read it as UTF-8. */
const CSV_OPTIONS = {
  record_delimiter: "windows",
  quoted_match: /[\r\n;\t]/,
  escape_formulas: true,
} as const;

const GECKO_HEADERS = [
  "Name",
  "ID code",
  "Sex",
  "Hatch date",
  "Hatch date approximate",
  "Morph",
  "Traits",
  "Sire",
  "Sire ID code",
  "Dam",
  "Dam ID code",
  "Status",
  "Visibility",
  "Weight (g)",
  "Weight date",
  "Notes",
  "Crestkin ID",
  "Sire Crestkin ID",
  "Dam Crestkin ID",
];
const WEIGHT_HEADERS = [
  "Name",
  "ID code",
  "Weight date",
  "Weight (g)",
  "Weight note",
  "Crestkin ID",
];

const STATUS_LABELS = {
  active: "active",
  forBreeding: "for breeding",
  sold: "sold",
  deceased: "deceased",
};

/** Custom text is quoted, so that an import does not split it or match words inside it. */
function formatTrait(value: string): string {
  return findTrait(value)?.name ?? (value && `"${value.replaceAll('"', '""')}"`);
}

export function formatGeckosCsv(geckos: GeckoRow[], parents: Map<string, KnownParent>): string {
  function findNamedParent(parentId: string | null) {
    const parent = parents.get(parentId ?? "");
    return parent?.name ? parent : undefined;
  }

  const records = geckos.map((gecko) => {
    const sire = findNamedParent(gecko.sireId);
    const dam = findNamedParent(gecko.damId);
    return [
      gecko.name,
      gecko.idCode,
      gecko.sex,
      gecko.hatchDate,
      gecko.hatchDate && (gecko.hatchApprox ? "yes" : "no"),
      formatTrait(gecko.morph),
      gecko.traits.map(formatTrait).join(", "),
      sire?.name,
      sire?.idCode,
      dam?.name,
      dam?.idCode,
      STATUS_LABELS[gecko.status],
      gecko.visibility,
      gecko.latestWeightTenths && convertTenthsToGrams(gecko.latestWeightTenths),
      gecko.latestWeightDate,
      gecko.notes,
      gecko.id,
      sire?.id,
      dam?.id,
    ];
  });
  return stringify([GECKO_HEADERS, ...records], { ...CSV_OPTIONS, bom: true });
}

export function formatWeightsHeader(): string {
  return stringify([WEIGHT_HEADERS], { ...CSV_OPTIONS, bom: true });
}

export function formatWeightRecords(geckos: GeckoRow[], entries: WeightEntry[]): string {
  const geckosById = new Map(geckos.map((gecko) => [gecko.id, gecko]));
  const records = entries.map(({ geckoId, date, grams, note }) => {
    const gecko = geckosById.get(geckoId);
    return [gecko?.name, gecko?.idCode, date, grams, note, geckoId];
  });
  return stringify(records, CSV_OPTIONS);
}
