import { beforeEach, describe, expect, it } from "vitest";
import { createWeight } from "../support/geckos.ts";
import {
  checkPairing,
  createFemale,
  createMale,
  insertPedigree,
  listSiblingLine,
} from "../support/lineage.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();
let keeper;

beforeEach(async () => {
  keeper = await server.createUser();
});

async function checkNewPair(maleFields, femaleFields) {
  const male = await createMale(keeper, maleFields);
  return checkPairing(keeper, male, await createFemale(keeper, femaleFields));
}

async function checkLastSiblings(animals) {
  const ids = await insertPedigree(server, keeper, animals);
  const [male, female] = animals.slice(-2).map(({ id }) => ({ id: ids[id] }));
  return checkPairing(keeper, male, female);
}

describe("kinship", () => {
  it("rates full siblings High risk, with both parents shared", async () => {
    const parents = {
      sireId: (await createMale(keeper)).id,
      damId: (await createFemale(keeper)).id,
    };

    const check = await checkNewPair(parents, parents);

    expect(check).toMatchObject({ coefficient: 0.25, rating: "highRisk", score: 0 });
    expect(check).toMatchObject({ knownSlotCount: 6, isIncomplete: true });
    expect(check.sharedAncestorIds.sort()).toEqual(Object.values(parents).sort());
    expect(check.sharedAncestors[0]).toMatchObject({
      contribution: 0.125,
      maleGeneration: 1,
      femaleGeneration: 1,
    });
  });

  it("counts a pending link and flags only the ancestor that it leads to", async () => {
    const sire = await createMale(await server.createUser(), { name: "Atlas" });
    const parents = {
      sireId: sire.id,
      damId: (await createFemale(keeper, { name: "Saffron" })).id,
    };

    const check = await checkNewPair(parents, parents);

    const flags = check.sharedAncestors.map(({ relative, hasPendingLink }) => [
      relative.name,
      hasPendingLink,
    ]);
    expect(check).toMatchObject({ coefficient: 0.25, hasPendingLinks: true });
    expect(Object.fromEntries(flags)).toEqual({ Atlas: true, Saffron: false });
  });

  it("answers for a fully inbred line of 30 generations", async () => {
    const check = await checkLastSiblings(listSiblingLine(30));

    // The recurrence for full-sibling mating: F(t) = (1 + 2 F(t-1) + F(t-2)) / 4, 29 times.
    expect(check.fullDepthCoefficient).toBeCloseTo(0.997971291654, 11);
    expect(check).toMatchObject({ coefficient: 0.59375, knownSlotCount: 62 });
  });

  it("gives no full-depth coefficient past 2,000 ancestors", async () => {
    const check = await checkLastSiblings(listSiblingLine(1002));

    expect(check).toMatchObject({ fullDepthCoefficient: null, fullDepthRating: null });
    expect(check.coefficient).toBe(0.59375);
  });

  it("refuses a pair of the wrong sexes, on the field", async () => {
    const { id } = await createFemale(keeper);

    const { body } = await keeper.get("/pairing", { maleId: id, femaleId: id }).expect(422);

    expect(body.errors).toMatchObject([{ field: "maleId", code: "pairing_sex" }]);
  });

  it("does not find another keeper's private gecko", async () => {
    const male = await createMale(await server.createUser(), { visibility: "private" });
    const female = await createFemale(keeper);

    await keeper.get("/pairing", { maleId: male.id, femaleId: female.id }).expect(404);
  });
});

describe("the female's readiness on 2027-01-10", () => {
  it.each([
    [40, "2025-07-10", 100, []],
    [39.9, "2025-07-10", 80, ["female_underweight"]],
    [40, "2025-07-11", 80, ["female_underage"]],
    [20, "2026-01-10", 80, ["female_underweight", "female_underage"]],
    [null, null, 100, ["female_weight_unknown", "female_age_unknown"]],
  ])("scores %s g hatched %s as %d", async (grams, hatchDate, score, expectedCodes) => {
    const female = await createFemale(keeper, { hatchDate });
    if (grams) await createWeight(keeper, female.id, { grams, date: "2027-01-01" });

    const check = await checkPairing(keeper, await createMale(keeper), female);

    const codes = check.reasons.map(({ code }) => code).filter((code) => code.startsWith("female"));
    expect([check.score, codes]).toEqual([score, expectedCodes]);
  });
});

it("gives an underage female's age as 17 months on the last day of February", async () => {
  server.clock.set("2027-02-28T12:00:00Z");

  const { readiness } = await checkNewPair({}, { hatchDate: "2025-08-31" });

  expect(readiness).toMatchObject({ isUnderage: true, ageMonths: 17 });
});

describe("gene odds", () => {
  const listOutcomes = ({ geneOdds }) =>
    geneOdds
      .flatMap(({ outcomes }) => outcomes)
      .map(({ alleles, probability, risk }) => [alleles.join("/"), probability, risk]);

  it("make Lilly White × Lilly White 25% lethal", async () => {
    const check = await checkNewPair({ morph: "lilly-white" }, { traits: ["LW"] });

    expect(listOutcomes(check)).toEqual([
      ["lilly-white/lilly-white", 0.25, "lethal"],
      ["lilly-white", 0.5, null],
      ["", 0.25, null],
    ]);
  });

  it("find the genes inside a combination", async () => {
    const check = await checkNewPair({ morph: "Frappuccino" }, { morph: "cappuccino" });

    expect(listOutcomes(check)).toContainEqual(["cappuccino/cappuccino", 0.25, "healthDefects"]);
  });

  it("combine two alleles of one locus", async () => {
    const check = await checkNewPair({ morph: "super-sable" }, { morph: "cappuccino" });

    expect(listOutcomes(check)).toEqual([
      ["cappuccino/sable", 0.5, "unconfirmed"],
      ["sable", 0.5, null],
    ]);
  });

  it("cross a visible recessive with a carrier", async () => {
    const check = await checkNewPair({ morph: "axanthic" }, { traits: ["het-axanthic"] });

    expect(listOutcomes(check)).toEqual([
      ["axanthic/axanthic", 0.5, null],
      ["axanthic", 0.5, null],
    ]);
  });

  it.each([
    ["poss capp", "cappuccino", true],
    ["Cappuccino?", "66% cappuccino", true],
    ["Lilly White?", "lilly-white", true],
    ["poss capp", "lilly-white", false],
    ["non lilly", "lilly-white", false],
    ["cappuccino", "cappuccino", false],
  ])("flag a possible risk for %s × %s as %s", async (maleTrait, femaleTrait, isExpected) => {
    const { reasons } = await checkNewPair({ traits: [maleTrait] }, { traits: [femaleTrait] });

    expect(reasons.some(({ code }) => code === "possible_gene_risk")).toBe(isExpected);
  });

  it("are absent for polygenic traits", async () => {
    const check = await checkNewPair({ morph: "harlequin" }, { traits: ["pinstripe", "red"] });

    expect(check.geneOdds).toEqual([]);
  });
});
