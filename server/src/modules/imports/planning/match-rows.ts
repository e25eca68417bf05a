import type { GeckoRow } from "../../../db/schema/geckos.ts";
import type { ReportProblem } from "../problems.ts";
import { groupByName, toCodeKey, toNameKey } from "./lookup.ts";
import type { ParsedRow } from "./parse-row.ts";

/** `existing` is undefined for a row that adds a gecko. */
export type MatchedRow = { row: ParsedRow; existing?: GeckoRow };

/**
 * Pairs each row with the saved gecko that it updates: by Crestkin id, then by ID code, and by
 * unique name for a row that has no ID code. A row with an error is absent from the result.
 */
export function matchRows(
  rows: ParsedRow[],
  geckos: GeckoRow[],
  report: ReportProblem,
): MatchedRow[] {
  const identifiedMatches = matchByIdentifier(rows, geckos, report);
  const claimedGeckos = new Set(identifiedMatches.map(({ existing }) => existing));
  const unclaimedGeckos = geckos.filter((gecko) => !claimedGeckos.has(gecko));
  const isNameOnly = ({ row, existing }: MatchedRow) => !existing && row.idCode === undefined;
  const nameOnlyRows = identifiedMatches.filter(isNameOnly).map(({ row }) => row);

  const matches = [
    ...identifiedMatches.filter((match) => !isNameOnly(match)),
    ...matchByName(nameOnlyRows, unclaimedGeckos, report),
  ].sort((first, second) => first.row.label.rowNumber - second.row.label.rowNumber);
  reportRepeatedNames(matches, report);
  return matches;
}

function matchByIdentifier(rows: ParsedRow[], geckos: GeckoRow[], report: ReportProblem) {
  const geckosById = new Map(geckos.map((gecko) => [gecko.id, gecko]));
  const geckosByCode = new Map(geckos.map((gecko) => [toCodeKey(gecko.idCode), gecko]));
  const rowNumbersByIdentifier = new Map<string, number>();

  return rows.flatMap((row): MatchedRow[] => {
    const codeKey = row.idCode === undefined ? undefined : toCodeKey(row.idCode);
    const codeOwner = geckosByCode.get(codeKey ?? "");
    const crestkinId = row.cells.crestkinId?.text.toLowerCase();
    const existing = geckosById.get(crestkinId ?? "") ?? codeOwner;
    const identifiers = [existing?.id, crestkinId, codeKey].filter((key) => key !== undefined);
    const earlierRowNumber = identifiers
      .map((key) => rowNumbersByIdentifier.get(key))
      .find(Boolean);

    if (earlierRowNumber !== undefined) {
      report("duplicateGecko", row.label, String(earlierRowNumber));
      return [];
    }
    if (codeOwner && codeOwner !== existing) {
      report("idCodeTaken", row.cells.idCode ?? row.label, codeOwner.name);
      return [];
    }
    for (const key of identifiers) rowNumbersByIdentifier.set(key, row.label.rowNumber);
    return [{ row, existing }];
  });
}

function matchByName(rows: ParsedRow[], geckos: GeckoRow[], report: ReportProblem) {
  const geckosByName = groupByName(geckos);
  const rowsByName = groupByName(rows);

  return rows.flatMap((row): MatchedRow[] => {
    if (row.name === undefined) {
      report("missingName", row.label);
      return [];
    }
    const nameKey = toNameKey(row.name);
    const [existing, ...otherGeckos] = geckosByName.get(nameKey) ?? [];
    if (existing && (otherGeckos.length > 0 || rowsByName.get(nameKey)?.length !== 1)) {
      report("ambiguousName", row.cells.name ?? row.label);
      return [];
    }
    return [{ row, existing }];
  });
}

/** Without ID codes, nothing tells two geckos of one name from one gecko entered twice. */
function reportRepeatedNames(matches: MatchedRow[], report: ReportProblem): void {
  const rowsByName = groupByName(matches.map(({ row }) => row));
  for (const { row, existing } of matches) {
    if (existing || row.idCode !== undefined) continue;
    const otherRow = rowsByName.get(toNameKey(row.name ?? ""))?.find((other) => other !== row);
    if (otherRow) report("repeatedName", row.label, String(otherRow.label.rowNumber));
  }
}
