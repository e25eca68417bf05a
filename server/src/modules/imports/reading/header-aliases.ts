import type { ImportField } from "../fields.ts";
import { indexSpellings, toKeyword } from "../values/keywords.ts";

/** A hint such as "(M/F)" or "(g)". Any other unit keeps a column from being read as grams. */
const FORMAT_HINT = / (g|gr|grams?|in grams|m f( u)?|(dd mm|mm dd) y+|y+ mm dd|optional)$/;

/** Where two columns name one field, the earlier alias wins. */
const FIELD_BY_ALIAS = indexSpellings<ImportField>([
  [
    "name",
    "name, gecko name, animal name, pet name, nickname, title, gecko, animal, nom, nombre, naam, 이름, 개체명, 名前",
  ],
  [
    "idCode",
    "id code, id, animal id, gecko id, code, id number, id no, identifier, ref, reference, tag, 개체번호, 관리번호, 코드",
  ],
  ["sex", "sex, gender, m f, geschlecht, sexe, sexo, geslacht, 성별, 性別"],
  [
    "hatchDate",
    "hatch date, hatched, dob, d o b, date of birth, birth date, birthday, born, hatch, hatch day, date hatched, hatched on, hatching date, date of hatch, hatch year, schlupfdatum, schlupf, geburtsdatum, date de naissance, 해칭일, 부화일, 생년월일, 생일",
  ],
  ["hatchApprox", "hatch date approximate, approximate, approx"],
  ["morph", "morph, morphs, morphe, phenotype, farbform, 모프, モルフ"],
  [
    "traits",
    "traits, trait, genetics, genes, characteristics, color, colour, base color, base colour, pattern, merkmale, 형질, 특징",
  ],
  [
    "sire",
    "sire, sires, father, dad, sire name, father name, male parent, vater, père, padre, 부, 아빠, 부개체",
  ],
  ["sireIdCode", "sire id code, sire id, sire code, father id, dad id"],
  [
    "dam",
    "dam, dams, mother, mom, mum, dame, dam name, mother name, female parent, mutter, mère, madre, 모, 엄마, 모개체",
  ],
  ["damIdCode", "dam id code, dam id, dam code, mother id, mom id, mum id"],
  ["status", "status, state, availability, 상태"],
  [
    "weight",
    "weight, current weight, latest weight, last weight, grams, wt, mass, gewicht, poids, peso, 무게, 몸무게, 체중, 体重",
  ],
  [
    "weightDate",
    "weight date, date weighed, weighed, weighed on, last weighed, weigh date, 측정일",
  ],
  [
    "notes",
    "notes, note, private notes, comments, comment, remarks, description, desc, notizen, bemerkungen, 메모, 비고",
  ],
  ["species", "species, category, 종"],
  ["crestkinId", "crestkin id"],
  ["sireCrestkinId", "sire crestkin id"],
  ["damCrestkinId", "dam crestkin id"],
]);

/** Keyed without spaces, so that "HatchDate" and "hatch_date" are one header. */
const MATCH_BY_ALIAS = new Map(
  [...FIELD_BY_ALIAS].map(([alias, field], rank) => [alias.replaceAll(" ", ""), { field, rank }]),
);

export function findHeaderField(header: string): { field: ImportField; rank: number } | undefined {
  const keyword = toKeyword(header.replace(/['’]s\b/, "")).replace(FORMAT_HINT, "");
  return MATCH_BY_ALIAS.get(keyword.replaceAll(" ", ""));
}
