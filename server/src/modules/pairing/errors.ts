export const PAIRING_ERRORS = {} as const;
