import { createHmac, timingSafeEqual } from "node:crypto";
import type { Context } from "../../context.ts";
import type { Photo, PhotoSize, UploadedMedia } from "./schemas.ts";

/** URLs repeat within this window, so that caches hit, and stay valid for one more. */
const EXPIRY_WINDOW_SECONDS = 6 * 60 * 60;
const SIGNATURE_LENGTH = 27;

type SigningContext = Pick<Context, "config" | "clock">;

function createSignature({ config }: SigningContext, subject: string, expires: number): string {
  return createHmac("sha256", config.SECRET_KEY)
    .update(`media:${subject}:${expires}`)
    .digest("base64url")
    .slice(0, SIGNATURE_LENGTH);
}

/** Returns the query string that `isSignatureValid` accepts for `subject` until it expires. */
export function createSignedQuery(context: SigningContext, subject: string): string {
  const windowIndex = Math.floor(context.clock.now().getTime() / 1000 / EXPIRY_WINDOW_SECONDS);
  const expires = (windowIndex + 2) * EXPIRY_WINDOW_SECONDS;
  return `expires=${expires}&signature=${createSignature(context, subject, expires)}`;
}

/** Signs a photo. Call it only for photos of a record that the viewer may see. */
export function toPhoto(context: SigningContext, media: UploadedMedia): Photo {
  const { key, width, height, thumbhash } = media;
  const query = createSignedQuery(context, key);
  const getUrl = (size: PhotoSize) => `${context.config.PUBLIC_URL}/media/${key}/${size}?${query}`;
  return {
    key,
    width,
    height,
    thumbhash,
    urls: { small: getUrl("small"), medium: getUrl("medium"), large: getUrl("large") },
  };
}

export function toOptionalPhoto(
  context: SigningContext,
  media: UploadedMedia | null,
): Photo | null {
  return media && toPhoto(context, media);
}

export function isSignatureValid(
  context: SigningContext,
  subject: string,
  { expires, signature }: { expires: number; signature: string },
): boolean {
  const expected = Buffer.from(createSignature(context, subject, expires));
  const actual = Buffer.from(signature);
  return (
    expires * 1000 > context.clock.now().getTime() &&
    actual.length === expected.length &&
    timingSafeEqual(actual, expected)
  );
}
