import type { GeckoRow } from "../../../db/schema/geckos.ts";
import { indexSpellings, toKeyword } from "./keywords.ts";

type Sex = GeckoRow["sex"];
type GeckoStatus = GeckoRow["status"];

/** "1.0", "0.1" and "0.0.1" count males, females and unsexed animals; Excel turns "1.0" into "1". */
const SEX_BY_SPELLING = indexSpellings<Sex>([
  [
    "male",
    "m, male, boy, ♂, ♂ male, male ♂, 1.0, 1.0.0, 1, männlich, männchen, macho, 수, 수컷, オス, 雄",
  ],
  [
    "female",
    "f, female, fem, girl, ♀, ♀ female, female ♀, 0.1, 0.1.0, w, weiblich, weibchen, femelle, hembra, 암, 암컷, メス, 雌",
  ],
  ["unsexed", "u, unsexed, not sexed, undetermined, juvenile, baby, hatchling, 0.0.1, 미구분"],
]);
const GUESS_MARKER = /\?|\b(prob(able|ably)?|poss(ible|ibly)?|likely|maybe|suspected)\b|추정/gi;

const STATUS_BY_SPELLING = indexSpellings<GeckoStatus>([
  [
    "active",
    "active, alive, pet, keeper, holdback, hold back, growing, grow out, retired, available, for sale, not for sale, nfs, on hold, reserved, loaned, 사육중, 사육 중",
  ],
  [
    "forBreeding",
    "for breeding, forBreeding, breeder, breeding, proven breeder, 브리더, 브리딩 가능, 번식용",
  ],
  ["sold", "sold, rehomed, traded, verkauft, 분양, 분양완료, 분양 완료"],
  ["deceased", "deceased, dead, died, passed, passed away, rip, verstorben, 폐사, 사망"],
]);

const ANSWER_BY_SPELLING = indexSpellings([
  ["yes", "yes, y, true, 1, x, approximate"],
  ["no", "no, n, false, 0, exact"],
]);

const CRESTED_GECKO = /crest|ciliatus|kronengecko|crete|크레|クレス|^cg$/;

/** A guess such as "M?" or "probable female" is unsexed, so that it cannot become a parent. */
export function parseSex(text: string): { sex: Sex; isGuess: boolean } | undefined {
  const statement = text.replace(GUESS_MARKER, "");
  const sex = SEX_BY_SPELLING.get(toKeyword(statement));
  if (sex === undefined) return undefined;
  return statement === text ? { sex, isGuess: false } : { sex: "unsexed", isGuess: true };
}

export function parseStatus(text: string): GeckoStatus | undefined {
  return STATUS_BY_SPELLING.get(toKeyword(text));
}

export function parseYesNo(text: string): boolean | undefined {
  const answer = ANSWER_BY_SPELLING.get(toKeyword(text));
  return answer === undefined ? undefined : answer === "yes";
}

export function isCrestedGecko(species: string): boolean {
  return CRESTED_GECKO.test(toKeyword(species));
}
