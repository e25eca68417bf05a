export const activityKeys = {
  list: ["activity", "list"] as const,
  unreadCount: ["activity", "unread"] as const,
  all: ["activity"] as const,
};

export const blockedUsersKey = ["blocked-users"] as const;

export const moderationKeys = {
  all: ["moderation"] as const,
  queue: ["moderation", "queue"] as const,
  log: (authorId?: string) => ["moderation", "log", authorId ?? null] as const,
};
