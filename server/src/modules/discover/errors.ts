export const DISCOVER_ERRORS = {} as const;
