export const DISCOVER_ERRORS = {
  location_required: 422,
} as const;
