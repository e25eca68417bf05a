import { z } from "zod";
import { hasAtMostGraphemes } from "../text/graphemes.ts";

/** Room for the longest emoji sequences, which take 15 UTF-16 code units. */
const MAX_CODE_UNITS_PER_GRAPHEME = 16;

/** PostgreSQL stores neither U+0000 nor a lone surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes("\0") && !/\p{Surrogate}/u.test(text);
}

/** Every string from a client goes through this: trimmed, storable, and limited in graphemes. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength * MAX_CODE_UNITS_PER_GRAPHEME, { abort: true })
    .refine(isStorableText, {
      message: "Text contains U+0000 or an unpaired surrogate",
      params: { code: "invalid_format" },
    })
    .refine((text) => hasAtMostGraphemes(text, maxLength), {
      message: `Text is longer than ${maxLength} characters`,
      params: { code: "too_big" },
    })
    .meta({ description: `At most ${maxLength} characters (graphemes).` });
}

/** Lower-cased, as PostgreSQL returns it, so that ids compare equal in TypeScript. */
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** For responses: the handler returns a Date, and JSON carries its ISO 8601 form. */
export const timestampSchema = z.date();

/** PostgreSQL has no year 0, which ISO 8601 allows. */
export const calendarDateSchema = z.iso.date().refine((date) => date >= "1900-01-01", {
  message: "Date is before 1900-01-01",
  params: { code: "too_small" },
});

export const booleanQuerySchema = z.enum(["true", "false"]).transform((value) => value === "true");

const regionNames = new Intl.DisplayNames("en", { type: "region", fallback: "none" });

export const countrySchema = z
  .string()
  .regex(/^[A-Z]{2}$/, { abort: true })
  .refine((code) => regionNames.of(code) !== undefined, "country is not an assigned code")
  .meta({ description: "ISO 3166-1 alpha-2 code." });

/** The response of a route that answers 204, or that writes its own non-JSON response. */
export const noContentSchema = z.void();
