export const ACCOUNT_ERRORS = {
  handle_mismatch: 422,
} as const;
