/** What a column can hold. A `crestkinId` is the UUID that Crestkin's own export writes. */
export const IMPORT_FIELDS = [
  "name",
  "idCode",
  "sex",
  "hatchDate",
  "hatchApprox",
  "morph",
  "traits",
  "sire",
  "sireIdCode",
  "dam",
  "damIdCode",
  "status",
  "weight",
  "weightDate",
  "notes",
  "species",
  "crestkinId",
  "sireCrestkinId",
  "damCrestkinId",
] as const;

export type ImportField = (typeof IMPORT_FIELDS)[number];

/** These fields join the values of several columns; any other field takes one column. */
export const MULTI_COLUMN_FIELDS: ImportField[] = ["traits", "notes"];

export const DATE_FIELDS = ["hatchDate", "weightDate"] as const;

export type DateField = (typeof DATE_FIELDS)[number];
