import { LinkifyIt } from "linkify-it";
import { splitGraphemes } from "unicode-segmenter/grapheme";

export type TextToken =
  | { type: "text"; text: string }
  | { type: "mention"; text: string; handle: string }
  | { type: "hashtag"; text: string; tag: string }
  | { type: "url"; text: string; url: string };

type EntityMatch = { index: number; token: TextToken };

const MAX_HASHTAG_LENGTH = 100;

// The server extracts with the same rules. The lookbehind excludes e-mail addresses and URLs but
// allows scripts without spaces. ZWNJ and ZWJ occur inside Persian and Indic words.
const ENTITY_PATTERN =
  /(?<![\w&/])(?:@(\w{3,20})(?!\w)|[#＃]((?:[\p{L}\p{M}\p{N}_]|\u200C|\u200D)+))/gu;
const PARTIAL_ENTITY_PATTERN = /(?<![\w&/])(?:@\w{0,20}|[#＃][\p{L}\p{M}\p{N}_]*)$/u;

const linkify = new LinkifyIt({ fuzzyLink: true, fuzzyEmail: false });

export function normalizeHashtag(tag: string) {
  return tag.normalize("NFKC").toLowerCase();
}

function isHashtag(tag: string) {
  return tag.length <= MAX_HASHTAG_LENGTH && /\p{L}/u.test(tag);
}

function findMentionsAndHashtags(text: string): EntityMatch[] {
  return [...text.matchAll(ENTITY_PATTERN)].flatMap((match): EntityMatch[] => {
    const [entityText, handle, tag = ""] = match;
    const { index } = match;
    if (handle) return [{ index, token: { type: "mention", text: entityText, handle } }];
    if (!isHashtag(tag)) return [];
    return [{ index, token: { type: "hashtag", text: entityText, tag: normalizeHashtag(tag) } }];
  });
}

/** Web addresses only. One without a scheme opens over HTTPS. */
function findUrls(text: string): EntityMatch[] {
  return (linkify.match(text) ?? [])
    .filter(({ schema }) => ["", "http:", "https:"].includes(schema))
    .map(({ index, raw, schema }) => ({
      index,
      token: { type: "url", text: raw, url: schema ? raw : `https://${raw}` },
    }));
}

/** Splits `text` into tokens whose `text` values concatenate to the input. */
export function tokenizeText(text: string): TextToken[] {
  const matches = [...findMentionsAndHashtags(text), ...findUrls(text)].sort(
    (first, second) => first.index - second.index,
  );
  const tokens: TextToken[] = [];
  let offset = 0;
  for (const { index, token } of matches) {
    // Of two overlapping entities, the earlier one counts.
    if (index < offset) continue;
    if (index > offset) tokens.push({ type: "text", text: text.slice(offset, index) });
    tokens.push(token);
    offset = index + token.text.length;
  }
  if (offset < text.length) tokens.push({ type: "text", text: text.slice(offset) });
  return tokens;
}

export function containsHashtag(text: string, tag: string) {
  return tokenizeText(text).some(
    (token) => token.type === "hashtag" && token.tag === normalizeHashtag(tag),
  );
}

export type PartialEntity = {
  type: "mention" | "hashtag";
  query: string;
  start: number;
  end: number;
};

/** The mention or hashtag that is being typed directly before `caretIndex`. */
export function findPartialEntity(text: string, caretIndex: number): PartialEntity | undefined {
  const match = PARTIAL_ENTITY_PATTERN.exec(text.slice(0, caretIndex));
  if (!match) return undefined;
  const remainderLength = /^\w*/.exec(text.slice(caretIndex))?.[0].length ?? 0;
  return {
    type: match[0].startsWith("@") ? "mention" : "hashtag",
    query: match[0].slice(1),
    start: match.index,
    end: caretIndex + remainderLength,
  };
}

/** Replaces `entity` with the chosen handle or tag, followed by one space. */
export function completeEntity(text: string, entity: PartialEntity, value: string) {
  const head = `${text.slice(0, entity.start)}${entity.type === "mention" ? "@" : "#"}${value} `;
  return head + text.slice(entity.end).replace(/^ /, "");
}

const FOLDED_CHARACTER_COUNT = 150;
const FOLDED_LINE_COUNT = 3;
/** Folding away fewer characters than this would save no space. */
const MIN_HIDDEN_CHARACTER_COUNT = 25;

/** The tokens shown before "more", or null when `text` is short enough to show whole. */
export function foldText(text: string): TextToken[] | null {
  const firstLines = text.split("\n").slice(0, FOLDED_LINE_COUNT).join("\n");
  const characters = [...splitGraphemes(firstLines)];
  const isLong = characters.length > FOLDED_CHARACTER_COUNT + MIN_HIDDEN_CHARACTER_COUNT;
  if (!isLong && firstLines === text) return null;

  // Ends at a word boundary when one is near; scripts without spaces are cut at the limit.
  const excerpt = isLong
    ? characters
        .slice(0, FOLDED_CHARACTER_COUNT)
        .join("")
        .replace(/\s\S{0,20}$/, "")
    : firstLines;
  let remainingLength = excerpt.trimEnd().length;
  return tokenizeText(text).flatMap((token) => {
    if (remainingLength <= 0) return [];
    const shownText = token.type === "text" ? token.text.slice(0, remainingLength) : token.text;
    remainingLength -= token.text.length;
    return { ...token, text: shownText };
  });
}
