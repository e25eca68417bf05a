export const COMMENT_ERRORS = { parent_comment_not_found: 422 } as const;
