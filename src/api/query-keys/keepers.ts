export const keeperKeys = {
  profiles: ["keepers", "profile"] as const,
  /** `reference` is a user id, or "@" and a handle. */
  profile: (reference: string) => ["keepers", "profile", reference] as const,
  followList: (userId: string, direction: "followers" | "following") =>
    ["keepers", "follows", userId, direction] as const,
  lookup: (query: string) => ["keepers", "lookup", query] as const,
  suggestions: ["keepers", "suggestions"] as const,
};
