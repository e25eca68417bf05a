export const POST_ERRORS = {} as const;
