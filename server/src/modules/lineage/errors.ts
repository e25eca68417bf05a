export const LINEAGE_ERRORS = {} as const;
