import { and, eq, or, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { geckos } from "../../db/schema/geckos.ts";
import { ANY_TRAIT, keptTraits } from "../../db/schema/kept-traits.ts";
import { users } from "../../db/schema/users.ts";
import { equalsAny } from "../../db/sql.ts";
import { normalizeSearchText } from "../../text/search-text.ts";
import { hasHandle } from "../users/handles.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { canDiscoverGecko, canDiscoverUser } from "../visibility/visibility.ts";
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

function getFilterTraitGroups({ morph, traits = [] }: SearchFilters): string[][] {
  return [...(morph ? [morph] : []), ...traits].flatMap(getTraitGroups);
}

function matchesAttributes(gecko: typeof geckos | typeof keptTraits, filters: SearchFilters) {
  return and(
    filters.sex ? eq(gecko.sex, filters.sex) : undefined,
    filters.forBreeding ? eq(gecko.status, "forBreeding") : undefined,
    filters.verified ? sql`${gecko.hasVerifiedBloodline}` : undefined,
  );
}

export function hasGeckoFilters(filters: SearchFilters): boolean {
  const { morph, traits = [], sex, forBreeding, verified } = filters;
  return [morph, ...traits, sex, forBreeding, verified].some(Boolean);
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
    hasTraits(getFilterTraitGroups(filters)),
    matchesAttributes(geckos, filters),
    ...parseSearchTerms(filters.query).map(matchesTerm),
  ]);
}

/** Selects the owners of geckos that meet `filters` and have a value from each of `extraGroups`. */
function selectOwnerIds(filters: SearchFilters, extraGroups: string[][] = []): SQL {
  const groups = [...getFilterTraitGroups(filters), ...extraGroups];
  const [firstGroup = [ANY_TRAIT], ...otherGroups] = groups;
  const other = alias(keptTraits, "other_kept_traits");
  const hasOtherTrait = (group: string[]) => sql`exists (select from ${keptTraits} ${other}
    where ${other.ownerId} = ${keptTraits.ownerId} and ${other.geckoId} = ${keptTraits.geckoId}
      and ${equalsAny(other.trait, group)})`;
  return sql`select ${keptTraits.ownerId} from ${keptTraits} where ${and(
    equalsAny(keptTraits.trait, firstGroup),
    matchesAttributes(keptTraits, filters),
    ...otherGroups.map(hasOtherTrait),
  )}`;
}

function matchesName(terms: SearchTerm[], method: AccessMethod): SQL | undefined {
  return and(...terms.map(({ text }) => containsText(users.searchText, text, method)));
}

/** Terms that name traits match a keeper's name, or all together one gecko of that keeper. */
function matchesTraitTerms(filters: SearchFilters, terms: SearchTerm[], method: AccessMethod) {
  if (terms.length === 0) return undefined;
  const ownerIds = selectOwnerIds(
    filters,
    terms.flatMap((term) => term.traitGroups),
  );
  const hasName = matchesName(terms, method);
  return method === "scan"
    ? or(hasName, sql`exists (${ownerIds} and ${keptTraits.ownerId} = ${users.id})`)
    : sql`${users.id} in (${ownerIds} union all select ${users.id} from ${users} where ${hasName})`;
}

export function matchesKeeperSearch(
  viewer: Viewer,
  filters: SearchFilters,
  method: AccessMethod,
): SQL {
  const terms = parseSearchTerms(filters.query);
  const nameTerms = terms.filter((term) => term.traitGroups.length === 0);
  const traitTerms = terms.filter((term) => term.traitGroups.length > 0);
  return joinConditions([
    canDiscoverUser(viewer),
    matchesLocation(filters),
    matchesName(nameTerms, method),
    hasGeckoFilters(filters) ? sql`${users.id} in (${selectOwnerIds(filters)})` : undefined,
    matchesTraitTerms(filters, traitTerms, method),
  ]);
}
