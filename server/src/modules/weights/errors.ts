export const WEIGHT_ERRORS = {} as const;
