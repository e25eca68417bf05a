import { and, eq, or, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { geckos } from "../../db/schema/geckos.ts";
import { users } from "../../db/schema/users.ts";
import { normalizeSearchText } from "../../text/search-text.ts";
import { hasHandle } from "../users/handles.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { canDiscoverGecko, canDiscoverUser, isPublicGecko } from "../visibility/visibility.ts";
import { matchesLocation } from "./location-conditions.ts";
import type { SearchFilters } from "./request-schemas.ts";
import { getTraitGroups, parseSearchTerms, type SearchTerm } from "./search-terms.ts";

/**
 * Both forms of a condition select the same rows. `scan` is cheap to test on a given row, and
 * `index` lets the planner find the rows.
 */
export type AccessMethod = "scan" | "index";

export function joinConditions(conditions: (SQL | undefined)[]): SQL {
  return and(...conditions) ?? sql`true`;
}

/**
 * True when `searchText` contains `text`, or when one of `alternatives` holds. `strpos` has no
 * wildcards, so "%" and "_" match only themselves.
 */
export function containsText(
  searchText: SQLWrapper,
  text: string,
  method: AccessMethod,
  alternatives: (SQL | undefined)[] = [],
): SQL | undefined {
  const normalizedText = normalizeSearchText(text);
  const isMatch = or(...alternatives, sql`strpos(${searchText}, ${normalizedText}) > 0`);
  if (method === "scan" || normalizedText.length < 2) return isMatch;
  // As its own clause, the index answers it completely and no row's bigrams are computed again.
  const hasBigrams = sql`text_bigrams(${searchText}) @> text_bigrams(${normalizedText})`;
  return and(isMatch, or(...alternatives, hasBigrams));
}

function hasTraits(traitGroups: string[][]): SQL | undefined {
  return and(
    ...traitGroups.map(
      (group) => sql`array_append(${geckos.traits}, ${geckos.morph}) && ${sql.param(group)}`,
    ),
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

/** For `geckos` joined to their owners in `users`. A term can also be the owner's handle. */
export function matchesGeckoSearch(
  viewer: Viewer,
  filters: SearchFilters,
  method: AccessMethod,
): SQL {
  const matchesTerm = ({ text, traitGroups }: SearchTerm) =>
    containsText(geckos.searchText, text, method, [
      hasTraits(traitGroups),
      sql`${geckos.ownerId} = any(array(select ${users.id} from ${users} where ${hasHandle(text)}))`,
    ]);
  return joinConditions([
    canDiscoverGecko(viewer),
    matchesLocation(filters),
    matchesGeckoFilters(filters),
    ...parseSearchTerms(filters.query).map(matchesTerm),
  ]);
}

/** True for a keeper who keeps a gecko that meets `geckoCondition`, or who meets `alternative`. */
function keepsGecko(geckoCondition: SQL, method: AccessMethod, alternative?: SQL): SQL | undefined {
  const selectOwnerIds = (condition: SQL) => sql`select ${geckos.ownerId} from ${geckos}
    where ${isPublicGecko()} and ${geckos.status} in ('active', 'forBreeding') and ${condition}`;
  if (method === "scan") {
    // IS TRUE keeps GIN indexes out of this lookup for one user. It is a scalar subquery because
    // the planner may hash an EXISTS, reading every such gecko.
    const isOwnGecko = sql`${geckos.ownerId} = ${users.id} and (${geckoCondition}) is true`;
    return or(alternative, sql`(${selectOwnerIds(isOwnGecko)} limit 1) is not null`);
  }
  const ownerIds = selectOwnerIds(geckoCondition);
  // OFFSET 0 makes the subquery run once, instead of searching a GIN index for each user.
  if (!alternative) return sql`${users.id} in (${ownerIds} offset 0)`;
  return sql`${users.id} in (${ownerIds} union all select ${users.id} from ${users} where ${alternative} offset 0)`;
}

/** Terms that name traits match a keeper's name, or all together one gecko of that keeper. */
export function matchesKeeperSearch(
  viewer: Viewer,
  filters: SearchFilters,
  method: AccessMethod,
): SQL {
  const terms = parseSearchTerms(filters.query);
  const nameTerms = terms.filter((term) => term.traitGroups.length === 0);
  const traitTerms = terms.filter((term) => term.traitGroups.length > 0);
  const matchesName = (searchTerms: SearchTerm[]) =>
    and(...searchTerms.map(({ text }) => containsText(users.searchText, text, method)));
  const geckoCondition = matchesGeckoFilters(filters);
  const traitCondition = hasTraits(traitTerms.flatMap((term) => term.traitGroups));

  return joinConditions([
    canDiscoverUser(viewer),
    matchesLocation(filters),
    matchesName(nameTerms),
    geckoCondition && keepsGecko(geckoCondition, method),
    traitCondition &&
      keepsGecko(joinConditions([geckoCondition, traitCondition]), method, matchesName(traitTerms)),
  ]);
}
