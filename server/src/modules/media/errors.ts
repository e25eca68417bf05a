export const MEDIA_ERRORS = {
  photo_format_unsupported: 415,
  photo_unreadable: 422,
  photo_not_found: 422,
} as const;
