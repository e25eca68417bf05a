export const GECKO_ERRORS = {} as const;
