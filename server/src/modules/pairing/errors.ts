export const PAIRING_ERRORS = {
  pairing_sex: 422,
} as const;
