import { toPage, type Page } from "../../http/pagination.ts";
import type { SearchPosition } from "./request-schemas.ts";

/** Also drops an id whose row disappeared between the two statements. */
export function sortByIds<Item extends { id: string }>(items: Item[], ids: string[]): Item[] {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return ids.flatMap((id) => itemsById.get(id) ?? []);
}

/** `positions` holds up to `limit + 1` rows. */
export async function loadPage<Item>(
  positions: SearchPosition[],
  limit: number,
  loadItems: (ids: string[]) => Promise<Item[]>,
): Promise<Page<Item>> {
  const { items: ids, nextCursor } = toPage(
    positions,
    limit,
    (position) => position,
    (position) => position.id,
  );
  return { items: ids.length > 0 ? await loadItems(ids) : [], nextCursor };
}
