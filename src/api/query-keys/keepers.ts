import { geckoKeys } from "./geckos";

/** Under `geckoKeys.all`, because a profile's gecko count and cover follow its geckos. */
const profiles = [...geckoKeys.all, "keeper-profile"] as const;

export const keeperKeys = {
  profiles,
  /** `reference` is a user id, or "@" and a handle. */
  profile: (reference: string) => [...profiles, reference] as const,
  followList: (userId: string, direction: "followers" | "following") =>
    ["keepers", "follows", userId, direction] as const,
  lookup: (query: string) => ["keepers", "lookup", query] as const,
  suggestions: ["keepers", "suggestions"] as const,
};
