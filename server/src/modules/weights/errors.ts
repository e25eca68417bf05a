export const WEIGHT_ERRORS = {
  weight_date_taken: 409,
} as const;
