export const MODERATION_ERRORS = {} as const;
