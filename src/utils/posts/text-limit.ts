import { countCharacters } from "@/utils/text";

/** The server trims a text before it counts. */
export function isTooLong(text: string | undefined, limit: number): boolean {
  return countCharacters(text?.trim() ?? "") > limit;
}
