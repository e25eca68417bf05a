import type { UserRow } from "../../src/db/schema/users.ts";
import geckoNames from "./gecko-names.json" with { type: "json" };
import { ILLUSTRATED_MORPHS, ILLUSTRATION_VIEWS } from "./illustrations.ts";
import { insertSampleGeckos, type SampleGecko } from "./insert-geckos.ts";
import keeperProfiles from "./keepers.json" with { type: "json" };
import type { SampleContext } from "./sample-context.ts";

const FEATURED_HANDLE = "fernhouse";
const GECKOS_PER_KEEPER = 7;
const MIN_SEXING_AGE_MONTHS = 9;
const MIN_BREEDING_AGE_MONTHS = 22;
const EXTRA_TRAITS = ["portholes", "fringe", "kneecaps", "crowned", "het-axanthic", "het-phantom"];

const namesByCountry: Record<string, string[] | undefined> = geckoNames;

/** Covers every status, a weight drop, private geckos and one without a photo. */
const FEATURED_GECKOS: Omit<SampleGecko, "handle">[] = [
  {
    name: "Fig",
    sex: "male",
    ageMonths: 13,
    illustratedMorph: "olive-flame",
    views: ["branch", "portrait"],
    dropIndex: 0,
    notes: "Picky eater. Takes the fig flavour, ignores the rest.",
  },
  {
    name: "Juniper",
    sex: "female",
    ageMonths: 26,
    illustratedMorph: "lavender-pinstripe",
    extraTraits: ["portholes", "het-phantom"],
    visibility: "private",
    dropIndex: 3,
    notes: "Holdback from the first lavender clutch. Fires up almost slate.",
  },
  {
    name: "Clover",
    sex: "female",
    ageMonths: 31,
    illustratedMorph: "lilly-white",
    extraTraits: ["white-wall"],
    status: "forBreeding",
    views: ["leaf", "portrait", "branch"],
  },
  {
    name: "Domino",
    sex: "male",
    ageMonths: 38,
    illustratedMorph: "yellow-dalmatian",
    views: ["leaf", "portrait"],
  },
  {
    name: "Tiramisu",
    sex: "female",
    ageMonths: 17,
    illustratedMorph: "cappuccino",
    views: ["leaf", "portrait"],
  },
  {
    name: "Marmalade",
    sex: "male",
    ageMonths: 20,
    illustratedMorph: "orange-tiger",
    status: "sold",
    views: ["branch"],
  },
  {
    name: "Moss",
    sex: "male",
    ageMonths: 110,
    illustratedMorph: "olive-flame",
    status: "deceased",
    views: ["leaf"],
  },
  {
    name: "Tub 14",
    sex: "unsexed",
    ageMonths: 5,
    illustratedMorph: "red-harlequin",
    visibility: "private",
    views: [],
  },
];

/** A keeper's first geckos have the morph of their avatar, which their bio describes. */
function createCollection(sample: SampleContext, keeper: UserRow, offset: number): SampleGecko[] {
  const { handle, country } = keeper;
  const avatar = keeperProfiles.find((profile) => profile.handle === handle)?.avatar;
  const mainMorph =
    ILLUSTRATED_MORPHS.find((morph) => avatar?.startsWith(morph)) ??
    sample.pickRandom(ILLUSTRATED_MORPHS);
  const names = namesByCountry[country ?? ""] ?? geckoNames.default;

  return Array.from({ length: GECKOS_PER_KEEPER }, (_, index) => {
    const ageMonths = sample.getRandomInteger(index < 3 ? 24 : 2, 56);
    const adultSex = index % 2 === 0 ? "female" : "male";
    const isBreeder = ageMonths >= MIN_BREEDING_AGE_MONTHS && sample.getRandomInteger(0, 1) === 1;
    const viewIndex = (offset + index) % ILLUSTRATION_VIEWS.length;
    const isMainMorph = index < ILLUSTRATION_VIEWS.length;
    const views = [
      ...ILLUSTRATION_VIEWS.slice(viewIndex),
      ...ILLUSTRATION_VIEWS.slice(0, viewIndex),
    ];
    return {
      handle,
      name: names[(offset + index) % names.length] ?? handle,
      sex: ageMonths < MIN_SEXING_AGE_MONTHS ? "unsexed" : adultSex,
      ageMonths,
      illustratedMorph: isMainMorph ? mainMorph : sample.pickRandom(ILLUSTRATED_MORPHS),
      extraTraits: index % 2 === 0 ? [sample.pickRandom(EXTRA_TRAITS)] : [],
      views: isMainMorph ? views : views.slice(0, 1),
      status: isBreeder || index === 0 ? "forBreeding" : "active",
      visibility: index === GECKOS_PER_KEEPER - 1 ? "private" : "public",
    };
  });
}

export async function seedGeckos(sample: SampleContext): Promise<void> {
  const otherKeepers = sample.keepers.filter(({ handle }) => handle !== FEATURED_HANDLE);
  await insertSampleGeckos(sample, [
    ...FEATURED_GECKOS.map((gecko) => ({ ...gecko, handle: FEATURED_HANDLE })),
    ...otherKeepers.flatMap((keeper, index) =>
      createCollection(sample, keeper, index * GECKOS_PER_KEEPER),
    ),
  ]);
}
