export const geckoKeys = {
  all: ["geckos"] as const,
  collection: ["geckos", "collection"] as const,
  details: ["geckos", "detail"] as const,
  detail: (geckoId: string) => ["geckos", "detail", geckoId] as const,
  byOwner: (userId: string) => ["geckos", "owner", userId] as const,
};

export const catalogKey = ["catalog"] as const;
