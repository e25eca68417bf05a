import { and, eq, or, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { geckos } from "../../db/schema/geckos.ts";
import { users } from "../../db/schema/users.ts";
import { ApiError } from "../../http/api-error.ts";
import { normalizeSearchText } from "../../text/search-text.ts";
import { toChordKm } from "../geo/geo-cell.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { canDiscoverGecko, canDiscoverUser, isPublicGecko } from "../visibility/visibility.ts";
import type { LocationFilters, SearchFilters } from "./request-schemas.ts";
import { getTraitGroups, parseSearchTerms, type SearchTerm } from "./search-terms.ts";

export function joinConditions(conditions: (SQL | undefined)[]): SQL {
  return and(...conditions) ?? sql`true`;
}

/** `strpos` has no wildcards, so "%" and "_" match only themselves. */
export function containsText(searchText: SQLWrapper, text: string): SQL {
  return sql`strpos(${searchText}, ${normalizeSearchText(text)}) > 0`;
}

/** `containsText` through the column's bigram index. One character has no bigram to look up. */
export function containsIndexedText(searchText: SQLWrapper, text: string): SQL {
  const normalizedText = normalizeSearchText(text);
  if (normalizedText.length < 2) return containsText(searchText, text);
  return sql`(${containsText(searchText, text)}
    and text_bigrams(${searchText}) @> text_bigrams(${normalizedText}))`;
}

function hasTraits(traitGroups: string[][]): SQL | undefined {
  return and(
    ...traitGroups.map(
      (group) => sql`array_append(${geckos.traits}, ${geckos.morph}) && ${sql.param(group)}`,
    ),
  );
}

export function getOriginPoint({ origin }: LocationFilters): SQL {
  if (origin) return sql`geo_cell_point(${origin})`;
  throw new ApiError(
    "location_required",
    "distanceKm and sort=nearest need origin, because the caller has no geoCell",
    { field: "origin" },
  );
}

function isWithinDistance(filters: LocationFilters): SQL | undefined {
  if (filters.distanceKm === undefined) return undefined;
  const originPoint = getOriginPoint(filters);
  const chordKm = toChordKm(filters.distanceKm);
  // The index answers the enclosing box; the distance then trims its corners.
  return sql`(${users.geoPoint} <@ cube_enlarge(${originPoint}, ${chordKm}, 3)
    and ${users.geoPoint} <-> ${originPoint} <= ${chordKm})`;
}

export function matchesLocation(filters: LocationFilters): SQL | undefined {
  return and(
    filters.country ? eq(users.country, filters.country) : undefined,
    isWithinDistance(filters),
  );
}

/** Undefined when no filter concerns the gecko itself. */
export function matchesGeckoFilters(filters: SearchFilters): SQL | undefined {
  const traitValues = [...(filters.morph ? [filters.morph] : []), ...(filters.traits ?? [])];
  return and(
    hasTraits(traitValues.flatMap(getTraitGroups)),
    filters.sex ? eq(geckos.sex, filters.sex) : undefined,
    filters.forBreeding ? eq(geckos.status, "forBreeding") : undefined,
    filters.verified ? sql`${geckos.hasVerifiedBloodline}` : undefined,
  );
}

function matchesGeckoTerm(term: SearchTerm): SQL | undefined {
  return or(
    hasTraits(term.traitGroups),
    containsIndexedText(geckos.searchText, term.text),
    // Written as an array so that the planner can combine the owner index with the other two.
    sql`${geckos.ownerId} = any(array(select id from users where lower(handle) = lower(${term.text})))`,
  );
}

/** For `geckos` joined to their owners in `users`. */
export function matchesGeckoSearch(viewer: Viewer, filters: SearchFilters): SQL {
  return joinConditions([
    canDiscoverGecko(viewer),
    matchesLocation(filters),
    matchesGeckoFilters(filters),
    ...parseSearchTerms(filters.query).map(matchesGeckoTerm),
  ]);
}

function keepsGecko(condition: SQL): SQL {
  return sql`exists (select from ${geckos}
    where ${geckos.ownerId} = ${users.id} and ${isPublicGecko()}
      and ${geckos.status} in ('active', 'forBreeding') and ${condition})`;
}

/** Terms that name traits match a keeper's name, or all together one gecko of that keeper. */
export function matchesKeeperSearch(viewer: Viewer, filters: SearchFilters): SQL {
  const terms = parseSearchTerms(filters.query);
  const nameTerms = terms.filter((term) => term.traitGroups.length === 0);
  const traitTerms = terms.filter((term) => term.traitGroups.length > 0);
  const geckoCondition = matchesGeckoFilters(filters);
  const traitCondition = hasTraits(traitTerms.flatMap((term) => term.traitGroups));

  return joinConditions([
    canDiscoverUser(viewer),
    matchesLocation(filters),
    ...nameTerms.map((term) => containsIndexedText(users.searchText, term.text)),
    geckoCondition && keepsGecko(geckoCondition),
    traitCondition &&
      or(
        and(...traitTerms.map((term) => containsText(users.searchText, term.text))),
        keepsGecko(joinConditions([geckoCondition, traitCondition])),
      ),
  ]);
}
