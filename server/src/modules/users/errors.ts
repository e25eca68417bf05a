export const USER_ERRORS = {
  handle_taken: 409,
  cannot_follow_self: 422,
} as const;
