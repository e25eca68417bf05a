import type { Collection, KnownParent } from "./collection.ts";
import { groupByName, toCodeKey, toNameKey } from "./lookup.ts";
import type { PlannedGecko } from "./plan-geckos.ts";
import type { MappedRow } from "./select-gecko-rows.ts";

const NAME_WITH_CODE = /^[^()]+\(([^()]+)\)$/;

/** The keeper's records as they will be after the import, so that row order does not matter. */
export interface ParentCandidates {
  /** Geckos and external ancestors. */
  byId: Map<string, KnownParent>;
  /** Like `byId`, and also by the id that an export from another account gives a row. */
  byCrestkinId: Map<string, KnownParent>;
  geckosByCode: Map<string, KnownParent>;
  geckosByName: Map<string, KnownParent[]>;
  externalAncestorsByName: Map<string, KnownParent[]>;
  /** The name keys of the names and ID codes of rows that are left out. */
  skippedKeys: Set<string>;
}

function toParent(id: string, { name, idCode }: { name: string; idCode: string }): KnownParent {
  return { id, name, idCode, isExternal: false };
}

export function indexParentCandidates(
  planned: PlannedGecko[],
  { geckos: savedGeckos, externalAncestors }: Collection,
  skippedRows: MappedRow[],
): ParentCandidates {
  const geckosById = new Map(savedGeckos.map((gecko) => [gecko.id, toParent(gecko.id, gecko)]));
  const geckosByExportedId = new Map<string, KnownParent>();
  for (const { id, fields, row } of planned) {
    const parent = toParent(id, fields);
    geckosById.set(id, parent);
    geckosByExportedId.set(row.cells.crestkinId?.text.toLowerCase() ?? id, parent);
  }

  const geckos = [...geckosById.values()];
  const byId = new Map([...externalAncestors, ...geckos].map((parent) => [parent.id, parent]));
  const skippedCells = skippedRows.flatMap(({ cells }) => [cells.name, cells.idCode]);
  return {
    byId,
    byCrestkinId: new Map([...byId, ...geckosByExportedId]),
    geckosByCode: new Map(geckos.map((gecko) => [toCodeKey(gecko.idCode ?? ""), gecko])),
    geckosByName: groupByName(geckos),
    externalAncestorsByName: groupByName(externalAncestors),
    skippedKeys: new Set(skippedCells.flatMap((cell) => (cell ? toNameKey(cell.text) : []))),
  };
}

/** Tries each of `texts` as an ID code, as a name, and as "Name (ID code)", until one matches. */
export function findGeckos(candidates: ParentCandidates, texts: string[]): KnownParent[] {
  const findByCode = (idCode = "") => candidates.geckosByCode.get(toCodeKey(idCode));
  for (const text of texts) {
    const matches =
      findByCode(text) ??
      candidates.geckosByName.get(toNameKey(text)) ??
      findByCode(NAME_WITH_CODE.exec(text)?.[1]);
    if (matches) return [matches].flat();
  }
  return [];
}
