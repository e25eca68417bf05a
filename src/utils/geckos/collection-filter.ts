import type { Schemas } from "@/api/types";
import { normalizeSearchText } from "@/utils/text";

import { listTraitValues } from "./trait-labels";

export const GECKO_SEXES = ["male", "female", "unsexed"] as const;
export const GECKO_STATUSES = ["active", "forBreeding", "sold", "deceased"] as const;
export const COLLECTION_SORTS = ["newest", "name", "idCode", "age", "weight", "weighDate"] as const;

export type CollectionSort = (typeof COLLECTION_SORTS)[number];

export type CollectionFilter = {
  status: Schemas["GeckoStatus"] | "all";
  query: string;
  sort: CollectionSort;
};

export const DEFAULT_COLLECTION_FILTER: CollectionFilter = {
  status: "all",
  query: "",
  sort: "newest",
};

/** Reads route parameters; an unknown value becomes the default. */
export function parseCollectionFilter(
  params: Partial<Record<keyof CollectionFilter, string>>,
): CollectionFilter {
  return {
    status: GECKO_STATUSES.find((status) => status === params.status) ?? "all",
    query: params.query ?? "",
    sort: COLLECTION_SORTS.find((sort) => sort === params.sort) ?? "newest",
  };
}

type ListedGecko = Pick<
  Schemas["Gecko"],
  "name" | "idCode" | "morph" | "traits" | "status" | "hatchDate" | "latestWeight" | "createdAt"
>;

/** Pads numbers, so that plain string order puts "MK-9" before "MK-10". */
function toNaturalSortKey(text: string): string {
  return normalizeSearchText(text).replace(/\d+/g, (digits) => digits.padStart(10, "0"));
}

/** Lower keys come first. Keys are computed once a gecko: a collator is too slow on Android. */
const sortKeyGetters: Record<CollectionSort, (gecko: ListedGecko) => string | number> = {
  newest: (gecko) => -Date.parse(gecko.createdAt),
  name: (gecko) => toNaturalSortKey(gecko.name),
  idCode: (gecko) => toNaturalSortKey(gecko.idCode),
  age: (gecko) => gecko.hatchDate ?? "9999",
  weight: (gecko) => -(gecko.latestWeight?.grams ?? 0),
  weighDate: (gecko) => gecko.latestWeight?.date ?? "",
};

function compareKeys(first: string | number, second: string | number): number {
  return Number(first > second) - Number(first < second);
}

/** The ID code breaks ties, such as the creation time that all geckos of one import share. */
export function sortGeckos<Gecko extends ListedGecko>(geckos: Gecko[], sort: CollectionSort) {
  return geckos
    .map((gecko) => ({ gecko, key: sortKeyGetters[sort](gecko) }))
    .sort(
      (first, second) =>
        compareKeys(first.key, second.key) || compareKeys(first.gecko.idCode, second.gecko.idCode),
    )
    .map(({ gecko }) => gecko);
}

/** Keeps the geckos in whose name, ID code, morph or traits every word of `query` occurs. */
export function searchGeckos<Gecko extends ListedGecko>(
  geckos: Gecko[],
  query: string,
  getTraitSearchText: (value: string) => string,
): Gecko[] {
  const terms = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (terms.length === 0) return geckos;
  return geckos.filter((gecko) => {
    const ownText = normalizeSearchText(`${gecko.name} ${gecko.idCode}`);
    // Traits match only from the start of a word, or "ed" would find every Red.
    const traitText = ` ${listTraitValues(gecko).map(getTraitSearchText).join(" ")}`;
    return terms.every((term) => ownText.includes(term) || traitText.includes(` ${term}`));
  });
}

export function filterByStatus<Gecko extends ListedGecko>(
  geckos: Gecko[],
  status: CollectionFilter["status"],
): Gecko[] {
  return status === "all" ? geckos : geckos.filter((gecko) => gecko.status === status);
}

export function isInKeepersCare({ status }: Pick<ListedGecko, "status">): boolean {
  return status === "active" || status === "forBreeding";
}
