export type SexFilter = "male" | "female" | "unsexed";

/** An absent key does not filter. `morph` and `traits` hold catalog ids or custom text. */
export type DiscoverFilters = {
  forBreeding?: true;
  morph?: string;
  traits?: string[];
  sex?: SexFilter;
  country?: string;
  distanceKm?: number;
  verified?: true;
};

export type DiscoverSegment = "geckos" | "keepers" | "posts" | "map";
export type DiscoverSort = "nearest" | "newest";

/** One removable chip. */
export type ActiveFilter =
  | { key: "forBreeding" | "verified" }
  | { key: "morph" | "traits" | "country"; value: string }
  | { key: "sex"; value: SexFilter }
  | { key: "distanceKm"; value: number };

export const DISTANCE_OPTIONS_KM = [25, 100, 500];

export function listActiveFilters(filters: DiscoverFilters): ActiveFilter[] {
  const active: ActiveFilter[] = [];
  if (filters.forBreeding) active.push({ key: "forBreeding" });
  if (filters.morph) active.push({ key: "morph", value: filters.morph });
  for (const value of filters.traits ?? []) active.push({ key: "traits", value });
  if (filters.sex) active.push({ key: "sex", value: filters.sex });
  if (filters.country) active.push({ key: "country", value: filters.country });
  if (filters.distanceKm) active.push({ key: "distanceKm", value: filters.distanceKm });
  if (filters.verified) active.push({ key: "verified" });
  return active;
}

export function toggleTrait(filters: DiscoverFilters, value: string): DiscoverFilters {
  const current = filters.traits ?? [];
  const traits = current.includes(value)
    ? current.filter((trait) => trait !== value)
    : [...current, value];
  return { ...filters, traits: traits.length > 0 ? traits : undefined };
}

export function removeFilter(filters: DiscoverFilters, filter: ActiveFilter): DiscoverFilters {
  if (filter.key === "traits") return toggleTrait(filters, filter.value);
  return { ...filters, [filter.key]: undefined };
}

/** Posts have no morph or sex, and a distance needs the viewer's location. */
export function getApplicableFilters(
  filters: DiscoverFilters,
  segment: DiscoverSegment,
  hasLocation: boolean,
): DiscoverFilters {
  const distanceKm = hasLocation ? filters.distanceKm : undefined;
  if (segment === "posts") return { country: filters.country, distanceKm };
  return { ...filters, distanceKm };
}

/** The request parameters that every segment shares. */
export type DiscoverSearch = DiscoverFilters & { query: string; origin?: string };

/** What a segment's result count counts. Posts are not counted. */
export function getCountedSegment(segment: DiscoverSegment): "geckos" | "keepers" | null {
  if (segment === "posts") return null;
  return segment === "map" ? "keepers" : segment;
}
