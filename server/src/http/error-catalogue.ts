import { AUTH_ERRORS } from "../modules/auth/errors.ts";
import { MEDIA_ERRORS } from "../modules/media/errors.ts";
import { USER_ERRORS } from "../modules/users/errors.ts";
import { POST_ERRORS } from "../modules/posts/errors.ts";
import { COMMENT_ERRORS } from "../modules/comments/errors.ts";
import { SAFETY_ERRORS } from "../modules/safety/errors.ts";
import { MODERATION_ERRORS } from "../modules/moderation/errors.ts";
import { GECKO_ERRORS } from "../modules/geckos/errors.ts";
import { WEIGHT_ERRORS } from "../modules/weights/errors.ts";
import { LINEAGE_ERRORS } from "../modules/lineage/errors.ts";
import { TRANSFER_ERRORS } from "../modules/transfers/errors.ts";
import { PAIRING_ERRORS } from "../modules/pairing/errors.ts";
import { DISCOVER_ERRORS } from "../modules/discover/errors.ts";
import { MESSAGE_ERRORS } from "../modules/messages/errors.ts";
import { IMPORT_ERRORS } from "../modules/imports/errors.ts";
import { SHARING_ERRORS } from "../modules/sharing/errors.ts";
import { ACCOUNT_ERRORS } from "../modules/accounts/errors.ts";

/** Every error code of the API, with its HTTP status. The app words each code for the user. */
export const ERROR_STATUSES = {
  malformed_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  account_suspended: 403,
  profile_incomplete: 403,
  not_found: 404,
  id_conflict: 409,
  body_too_large: 413,
  unsupported_media_type: 415,
  validation_failed: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  ...AUTH_ERRORS,
  ...MEDIA_ERRORS,
  ...USER_ERRORS,
  ...POST_ERRORS,
  ...COMMENT_ERRORS,
  ...SAFETY_ERRORS,
  ...MODERATION_ERRORS,
  ...GECKO_ERRORS,
  ...WEIGHT_ERRORS,
  ...LINEAGE_ERRORS,
  ...TRANSFER_ERRORS,
  ...PAIRING_ERRORS,
  ...DISCOVER_ERRORS,
  ...MESSAGE_ERRORS,
  ...IMPORT_ERRORS,
  ...SHARING_ERRORS,
  ...ACCOUNT_ERRORS,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;
