export const MODERATION_ERRORS = {
  cannot_moderate_own_content: 403,
  reports_already_resolved: 409,
  newer_action_exists: 409,
} as const;
