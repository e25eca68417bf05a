import { toGeoCell } from "../../src/modules/geo/geo-cell.ts";
import { createGecko } from "./geckos.ts";

export const AMSTERDAM = toGeoCell(52.37, 4.89);
/** About 40 km from Amsterdam. */
export const UTRECHT = toGeoCell(52.09, 5.12);
/** About 580 km from Amsterdam. */
export const BERLIN = toGeoCell(52.52, 13.4);
export const SEOUL = toGeoCell(37.57, 126.98);

export function createPublicGecko(user, fields = {}) {
  return createGecko(user, { visibility: "public", ...fields });
}

/** Resolves to the body of `GET /discover/<route>`. */
export async function getDiscover(user, route, query = {}) {
  return (await user.get(`/discover/${route}`, query).expect(200)).body;
}

export async function findGeckoNames(user, query = {}) {
  return (await getDiscover(user, "geckos", query)).items.map((gecko) => gecko.name);
}

export async function findHandles(user, query = {}, route = "keepers") {
  return (await getDiscover(user, route, query)).items.map((keeper) => keeper.handle);
}

/** Follows `nextCursor` to the end and resolves to every item. */
export async function listAllResults(user, route, query) {
  const items = [];
  let cursor;
  do {
    const page = await getDiscover(user, route, { ...query, cursor });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
