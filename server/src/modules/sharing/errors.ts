export const SHARING_ERRORS = {
  share_link_needs_public_gecko: 409,
  share_link_required: 409,
} as const;
