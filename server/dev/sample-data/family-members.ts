import type { IllustratedMorph } from "./illustrations.ts";
import type { SampleGecko } from "./insert-geckos.ts";

export type FamilyMember = SampleGecko & { sireName?: string; damName?: string };

type Row = [
  name: string,
  handle: string,
  sex: SampleGecko["sex"],
  ageMonths: number,
  illustratedMorph: IllustratedMorph,
  sireName?: string,
  damName?: string,
];

export const EXTERNAL_ANCESTORS = [
  { handle: "isar_geckos", name: "Old Copper", sex: "male", breederName: "P. de Wit" },
  { handle: "isar_geckos", name: "Cinder", sex: "female", breederName: "P. de Wit" },
  { handle: "fernhouse", name: "Kanak", sex: "male", breederName: "Pines Isle Reptiles" },
  { handle: "fernhouse", name: "Lagune", sex: "female", breederName: "Pines Isle Reptiles" },
  { handle: "eclair_geckos", name: "Mistral", sex: "male", breederName: "Élevage du Sud" },
  { handle: "eclair_geckos", name: "Perle", sex: "female", breederName: "Élevage du Sud" },
] as const;

/** Parents come first. Atlas is the sire of both of Ember's parents. */
const ROWS: Row[] = [
  ["Rusty", "isar_geckos", "male", 140, "red-harlequin", "Old Copper", "Cinder"],
  ["Ruby", "isar_geckos", "female", 138, "red-dalmatian"],
  ["Flint", "rheincrest", "male", 136, "halloween-harlequin"],
  ["Hazel", "rheincrest", "female", 134, "olive-flame"],
  ["Garnet", "isar_geckos", "male", 112, "red-harlequin", "Rusty", "Ruby"],
  ["Paprika", "isar_geckos", "female", 111, "red-dalmatian", "Rusty", "Ruby"],
  ["Raven", "rheincrest", "female", 110, "dark-extreme-harlequin", "Flint", "Hazel"],
  ["Sol", "eclair_geckos", "male", 96, "orange-tiger", "Mistral", "Perle"],
  ["Luna", "eclair_geckos", "female", 94, "lilly-white"],
  ["Titan", "rheincrest", "male", 88, "halloween-harlequin", "Garnet", "Raven"],
  ["Amber", "fernhouse", "female", 86, "orange-tiger", "Kanak", "Lagune"],
  ["Bramble", "mossy", "male", 90, "olive-flame"],
  ["Atlas", "fernhouse", "male", 66, "halloween-harlequin", "Titan", "Amber"],
  ["Cobalt", "fernhouse", "male", 65, "dark-extreme-harlequin", "Titan", "Amber"],
  ["Saffron", "fernhouse", "female", 64, "lilly-white", "Sol", "Luna"],
  ["Willow", "mossy", "female", 68, "olive-flame", "Bramble"],
  ["Basalt", "fernhouse", "male", 46, "dark-extreme-harlequin", "Atlas", "Willow"],
  ["Chili", "lotte_v", "female", 45, "red-dalmatian", "Atlas"],
  ["Pico", "polder_pins", "male", 38, "tricolor-pinstripe", "Sol", "Luna"],
  ["Frost", "nordgeck", "male", 34, "axanthic", "Flint"],
  ["Sage", "fernhouse", "male", 32, "lavender-pinstripe", "Kanak"],
  ["Snowcap", "fernhouse", "male", 31, "lilly-white", "Garnet", "Luna"],
  ["Mochi", "fernhouse", "female", 30, "lilly-white", "Cobalt", "Saffron"],
  ["Iris", "jana_terra", "female", 27, "lavender-pinstripe", "Bramble", "Paprika"],
  ["Ember", "fernhouse", "female", 24, "red-harlequin", "Basalt", "Chili"],
  ["Pumpkin", "tom_k", "unsexed", 8, "orange-tiger", "Basalt"],
  ["Biscuit", "fernhouse", "unsexed", 6, "lilly-white", "Basalt", "Mochi"],
  ["Pebble", "fernhouse", "unsexed", 6, "dark-extreme-harlequin", "Basalt", "Mochi"],
  ["Sprout", "fernhouse", "unsexed", 4, "red-harlequin", "Basalt", "Mochi"],
];

const FOR_BREEDING = { status: "forBreeding", adultGrams: 50 } as const;

const OVERRIDES: Record<string, Partial<SampleGecko>> = {
  Rusty: { status: "deceased" },
  Hazel: { status: "deceased" },
  Basalt: { ...FOR_BREEDING, views: ["portrait", "branch"] },
  Pico: FOR_BREEDING,
  Frost: FOR_BREEDING,
  Sage: { ...FOR_BREEDING, extraTraits: ["het-axanthic"] },
  Mochi: FOR_BREEDING,
  Ember: {
    status: "forBreeding",
    adultGrams: 52,
    dropIndex: 5,
    extraTraits: ["portholes"],
    views: ["portrait", "branch", "leaf"],
    notes: "Fires up deep red after misting. Prefers the fig mix.",
  },
  Sprout: { notes: "Jumpy when handled. Eats best from a ledge feeder." },
};

export const FAMILY_MEMBERS = ROWS.map(
  ([name, handle, sex, ageMonths, illustratedMorph, sireName, damName]): FamilyMember => ({
    name,
    handle,
    sex,
    ageMonths,
    illustratedMorph,
    sireName,
    damName,
    views: ["portrait"],
    ...OVERRIDES[name],
  }),
);
