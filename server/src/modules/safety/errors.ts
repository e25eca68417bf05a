export const SAFETY_ERRORS = {} as const;
