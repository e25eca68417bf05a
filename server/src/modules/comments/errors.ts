export const COMMENT_ERRORS = {} as const;
