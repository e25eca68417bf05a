export const IMPORT_ERRORS = {} as const;
