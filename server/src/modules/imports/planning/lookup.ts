import { normalizeSearchText } from "../../../text/search-text.ts";

/** Matches the database's rule that ID codes are unique ignoring case. */
export function toCodeKey(idCode: string): string {
  return idCode.toLowerCase();
}

/** Ignores case, accents, width and repeated spaces. */
export const toNameKey = normalizeSearchText;

export function groupByName<Item extends { name?: string }>(items: Item[]): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    if (item.name === undefined) continue;
    const key = toNameKey(item.name);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}
