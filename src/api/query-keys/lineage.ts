import { geckoKeys } from "./geckos";

/** Nested under the gecko keys, because any change to a gecko can change these too. */
const all = [...geckoKeys.all, "lineage"] as const;

export const lineageKeys = {
  all,
  tree: (geckoId: string | null) => [...all, "tree", geckoId] as const,
  offspring: (geckoId: string) => [...all, "offspring", geckoId] as const,
  ownership: (geckoId: string) => [...all, "ownership", geckoId] as const,
  requests: [...all, "requests"] as const,
  externalAncestors: [...all, "external-ancestors"] as const,
  idCodeSearch: (query: string) => [...all, "id-code-search", query] as const,
  pairing: (maleId: string, femaleId: string) => [...all, "pairing", maleId, femaleId] as const,
  suggestions: (geckoId: string, goalTraits: string[]) =>
    [...all, "suggestions", geckoId, goalTraits] as const,
};
