export const AUTH_ERRORS = {
  redirect_uri_not_allowed: 400,
  sign_in_expired: 400,
  sign_in_code_invalid: 400,
} as const;
