export const HASHTAG_MAX_LENGTH = 100;

// The app highlights with the same rules. The lookbehind excludes e-mail addresses and URLs but
// allows scripts without spaces. ZWNJ and ZWJ occur inside Persian and Indic words.
const MENTION_PATTERN = /(?<![\w&/])@(\w{3,20})(?!\w)/g;
const HASHTAG_PATTERN = /(?<![\w&/])[#＃]((?:[\p{L}\p{M}\p{N}_]|\u200C|\u200D)+)/gu;

function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
}

export function normalizeHashtag(tag: string): string {
  return tag.normalize("NFKC").toLowerCase();
}

/** Distinct and lower-cased, in order of appearance. */
export function extractHandles(text: string): string[] {
  return [...new Set(listCaptures(text, MENTION_PATTERN).map((handle) => handle.toLowerCase()))];
}

/** Distinct and normalized. A hashtag needs a letter, so "clutch #2" has none. */
export function extractHashtags(text: string): string[] {
  const tags = listCaptures(text, HASHTAG_PATTERN)
    .map(normalizeHashtag)
    .filter((tag) => tag.length <= HASHTAG_MAX_LENGTH && /\p{L}/u.test(tag));
  return [...new Set(tags)];
}
