import * as fc from "fast-check";
import { beforeEach, describe, expect, it } from "vitest";
import { assessInbreeding } from "../../src/modules/lineage/inbreeding.ts";
import { createPedigreeArbitrary } from "../lineage/pedigree-arbitrary.ts";
import { createGecko } from "../support/geckos.ts";
import { createFemale, createMale, insertPedigree } from "../support/lineage.ts";
import { startTestServer } from "../support/test-server.ts";
import { blockUser } from "../support/users.ts";

const server = await startTestServer();
const LISTED = { status: "forBreeding" };
let keeper;

beforeEach(async () => {
  keeper = await server.createUser();
});

async function listSuggestions(user, geckoId, goalTraits = []) {
  const { body } = await user.get(`/geckos/${geckoId}/suggestions`, { goalTraits }).expect(200);
  return body.items;
}

const listNames = (items) => items.map(({ gecko }) => gecko.name);
const findGoalReason = ({ reasons }) => reasons.find(({ code }) => code.includes("goal"));

describe("candidates", () => {
  it("are own geckos and other keepers' public ones listed for breeding", async () => {
    const other = await server.createUser();
    const female = await createFemale(keeper);
    await createMale(keeper, { name: "Own", visibility: "private" });
    await createMale(other, { name: "Listed", ...LISTED });
    await createMale(other, { name: "Unlisted" });
    await createMale(other, { name: "Private", visibility: "private", ...LISTED });

    expect(listNames(await listSuggestions(keeper, female.id))).toEqual(["Own", "Listed"]);
  });

  it("exclude the same sex and unsexed, sold and deceased geckos", async () => {
    const female = await createFemale(keeper);
    await createFemale(keeper);
    await createGecko(keeper);
    await createMale(keeper, { status: "sold" });
    await createMale(keeper, { status: "deceased" });

    expect(await listSuggestions(keeper, female.id)).toEqual([]);
  });

  it.each([{ status: "suspended" }, { discoverable: false }, { hidden: true }])(
    "exclude the geckos of an owner with %o",
    async (ownerFields) => {
      const owner = await server.createUser(ownerFields);
      const listing = { visibility: "public", listedAt: server.clock.now(), ...LISTED };
      await insertPedigree(server, owner, [{ id: "male", sex: "male", ...listing }]);

      expect(await listSuggestions(keeper, (await createFemale(keeper)).id)).toEqual([]);
    },
  );

  it("exclude the geckos of a keeper who blocks the caller", async () => {
    const owner = await server.createUser();
    await createMale(owner, LISTED);

    await blockUser(owner, keeper);

    expect(await listSuggestions(keeper, (await createFemale(keeper)).id)).toEqual([]);
  });

  it("exclude lethal and harmful pairs", async () => {
    const female = await createFemale(keeper, { morph: "Frappuccino" });
    await createMale(keeper, { name: "Lilly", morph: "lilly-white" });
    await createMale(keeper, { name: "Super Capp", traits: ["super-cappuccino"] });
    await createMale(keeper, { name: "Sable", morph: "sable" });

    expect(listNames(await listSuggestions(keeper, female.id))).toEqual(["Sable"]);
  });

  it("warn of an unconfirmed risk", async () => {
    const female = await createFemale(keeper, { morph: "cappuccino" });
    await createMale(keeper, { morph: "sable" });

    const [suggestion] = await listSuggestions(keeper, female.id);

    expect(suggestion.reasons).toContainEqual({
      code: "gene_risk",
      values: { alleles: ["cappuccino", "sable"], probability: 0.25, risk: "unconfirmed" },
    });
  });

  it("are none for an unsexed gecko", async () => {
    await createMale(keeper);

    expect(await listSuggestions(keeper, (await createGecko(keeper)).id)).toEqual([]);
  });
});

describe("goals", () => {
  it.each([
    ["a goal that the gecko lacks", [], ["pinstripe"], "pinstripe", "brings_goal_traits"],
    ["a goal that the gecko has", ["pinstripe"], ["pinstripe"], "pinstripe", undefined],
    ["the super form of a goal", [], ["super-sable"], "sable", "brings_goal_traits"],
    ["an alias", [], ["lilly-white"], "LW", "brings_goal_traits"],
    ["two carriers", ["het-axanthic"], ["het-axanthic"], "axanthic", "shares_recessive_goals"],
    ["one carrier", [], ["het-axanthic"], "axanthic", undefined],
  ])("judge %s", async (_name, ownTraits, mateTraits, goal, expectedCode) => {
    const female = await createFemale(keeper, { traits: ownTraits });
    await createMale(keeper, { traits: mateTraits });

    const [suggestion] = await listSuggestions(keeper, female.id, [goal]);

    expect(findGoalReason(suggestion)?.code).toBe(expectedCode);
  });

  it("rank on the raw score and show it clamped", async () => {
    const female = await createFemale(keeper);
    await createMale(keeper, { name: "Both", traits: ["pinstripe", "tricolor"] });
    await createMale(keeper, { name: "Plain" });

    const items = await listSuggestions(keeper, female.id, ["pinstripe", "tricolor"]);

    expect(items.map(({ gecko, score }) => [gecko.name, score])).toEqual([
      ["Both", 100],
      ["Plain", 100],
    ]);
  });
});

describe("the ranking", () => {
  it("breaks a tie by known slots", async () => {
    const female = await createFemale(keeper);
    await createMale(keeper, { name: "Recorded", damId: (await createFemale(keeper)).id });
    await createMale(keeper, { name: "Unrecorded" });

    expect(listNames(await listSuggestions(keeper, female.id))).toEqual(["Recorded", "Unrecorded"]);
  });

  const columnsArbitrary = fc.record({
    traits: fc.constantFrom([], [], ["pinstripe"]),
    latestWeightTenths: fc.constantFrom(null, 399, 400),
  });
  const animalsArbitrary = fc
    .tuple(
      createPedigreeArbitrary(160),
      fc.array(columnsArbitrary, { minLength: 160, maxLength: 160 }),
    )
    .map(([animals, columns]) =>
      animals.map((animal, index) => ({ ...animal, ...columns[index] })),
    );

  function scoreEveryCandidate(animals, chosen) {
    const pedigree = new Map(animals.map((animal) => [animal.id, animal]));
    const getRawScore = (mate) => {
      const { coefficient } = assessInbreeding(pedigree, { sireId: chosen.id, damId: mate.id });
      const female = chosen.sex === "female" ? chosen : mate;
      const bonus = mate.traits.length > chosen.traits.length ? 10 : 0;
      const penalty = female.latestWeightTenths === 399 ? 20 : 0;
      return 100 * (1 - Math.min(coefficient / 0.25, 1)) + bonus - penalty;
    };
    const mates = animals.filter(({ sex }) => sex !== chosen.sex);
    return new Map(mates.map((mate) => [mate.id, getRawScore(mate)]));
  }

  it("has the same scores as a brute-force ranking", async () => {
    const property = fc.asyncProperty(animalsArbitrary, fc.nat(), async (animals, chosenIndex) => {
      const owner = await server.createUser();
      const ids = await insertPedigree(server, owner, animals);
      const chosen = animals.at(-1 - (chosenIndex % Math.min(animals.length, 6)));
      const rawScores = scoreEveryCandidate(animals, chosen);
      const expectedScores = [...rawScores.values()].sort((a, b) => b - a).slice(0, 10);

      const items = await listSuggestions(owner, ids[chosen.id], ["pinstripe"]);

      expect(listNames(items).map((name) => rawScores.get(name))).toEqual(expectedScores);
      expect(items.map(({ score }) => score)).toEqual(
        expectedScores.map((score) => Math.min(Math.max(score, 0), 100)),
      );
    });
    await fc.assert(property, { seed: 20270110, numRuns: 12, endOnFailure: true });
  });
});
