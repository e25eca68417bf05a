export const MESSAGE_ERRORS = {
  cannot_message_self: 422,
  message_empty: 422,
  recipient_not_found: 404,
} as const;
