export const SHARING_ERRORS = {} as const;
