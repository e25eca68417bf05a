export const TRANSFER_ERRORS = {
  transfer_recipient_not_found: 404,
  transfer_pending: 409,
  transfer_closed: 409,
  transfer_to_self: 422,
} as const;
