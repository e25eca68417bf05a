import { postKeys } from "./posts";

export const discoverKeys = {
  all: ["discover"] as const,
  origin: ["discover", "origin"] as const,
  browse: (origin: string | undefined) => ["discover", "browse", origin] as const,
  geckos: (search: object) => ["discover", "geckos", search] as const,
  keepers: (search: object) => ["discover", "keepers", search] as const,
  posts: (search: object) => [...postKeys.lists, "discover", search] as const,
  count: (search: object) => ["discover", "count", search] as const,
  map: (search: object) => ["discover", "map", search] as const,
};
