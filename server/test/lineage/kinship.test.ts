import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { assessInbreeding, rateCoefficient } from "../../src/modules/lineage/inbreeding.ts";
import {
  calculateContributions,
  calculateInbreedingCoefficient,
} from "../../src/modules/lineage/kinship.ts";
import { createPedigreeArbitrary } from "./pedigree-arbitrary.ts";

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 150 };

/** Takes `{ id: [sireId, damId] }` and adds every parent that has no entry as a founder. */
function createPedigree(parentsById) {
  const founders = Object.values(parentsById)
    .flat()
    .filter((id) => id !== null)
    .map((id) => [id, { sireId: null, damId: null }]);
  const children = Object.entries(parentsById).map(([id, [sireId, damId]]) => [
    id,
    { sireId, damId },
  ]);
  return new Map([...founders, ...children]);
}

function createCaseArbitrary(maxSize) {
  return createPedigreeArbitrary(maxSize).map((animals) => ({
    pedigree: new Map(animals.map((animal) => [animal.id, animal])),
    pair: {
      sireId: animals.findLast(({ sex }) => sex === "male").id,
      damId: animals.findLast(({ sex }) => sex === "female").id,
    },
  }));
}

function listPaths(pedigree, id) {
  if (id === null) return [];
  const { sireId, damId } = pedigree.get(id);
  const parentPaths = [...listPaths(pedigree, sireId), ...listPaths(pedigree, damId)];
  return [[id], ...parentPaths.map((path) => [id, ...path])];
}

/** Wright's formula as written, by enumerating every pair of paths. */
function enumerateContributions(pedigree, { sireId, damId }) {
  const contributions = new Map();
  for (const sirePath of listPaths(pedigree, sireId)) {
    for (const damPath of listPaths(pedigree, damId)) {
      const ancestorId = sirePath.at(-1);
      const sharedIds = sirePath.filter((id) => damPath.includes(id));
      if (ancestorId !== damPath.at(-1) || sharedIds.length > 1) continue;
      const ownCoefficient = sumValues(enumerateContributions(pedigree, pedigree.get(ancestorId)));
      const term = 0.5 ** (sirePath.length + damPath.length - 1) * (1 + ownCoefficient);
      contributions.set(ancestorId, (contributions.get(ancestorId) ?? 0) + term);
    }
  }
  return contributions;
}

function sumValues(map) {
  return [...map.values()].reduce((sum, value) => sum + value, 0);
}

const PAIR = { sireId: "male", damId: "female" };

describe("the inbreeding coefficient", () => {
  it("is symmetric", () => {
    const property = fc.property(createCaseArbitrary(60), ({ pedigree, pair }) => {
      const swapped = assessInbreeding(pedigree, { sireId: pair.damId, damId: pair.sireId });

      expect(swapped.coefficient).toBeCloseTo(assessInbreeding(pedigree, pair).coefficient, 12);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it("equals the sum of the contributions", () => {
    const property = fc.property(createCaseArbitrary(60), ({ pedigree, pair }) => {
      const sum = sumValues(calculateContributions(pedigree, pair));

      expect(sum).toBeCloseTo(calculateInbreedingCoefficient(pedigree, pair), 12);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it("gives each ancestor the contribution of its enumerated paths", () => {
    const property = fc.property(createCaseArbitrary(14), ({ pedigree, pair }) => {
      expect(calculateContributions(pedigree, pair)).toEqual(
        enumerateContributions(pedigree, pair),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it("credits only the parents of full siblings whose grandparents are recorded", () => {
    const pedigree = createPedigree({
      male: ["sire", "dam"],
      female: ["sire", "dam"],
      sire: ["a", "b"],
      dam: ["c", "d"],
    });

    const contributions = calculateContributions(pedigree, PAIR);

    expect(Object.fromEntries(contributions)).toEqual({ sire: 0.125, dam: 0.125 });
  });

  it("credits one of the pair when it is the other's parent", () => {
    const pedigree = createPedigree({ female: ["male", "dam"] });

    expect(Object.fromEntries(calculateContributions(pedigree, PAIR))).toEqual({ male: 0.25 });
  });
});

describe("the five-generation window", () => {
  const maleLine = { male: ["m2", null], m2: ["m3", null], m3: ["m4", null], m4: ["m5", null] };
  const femaleLine = { female: ["f2", null], f2: ["f3", null], f3: ["f4", null], f4: ["f5", null] };

  it("leaves out an ancestor in generation 6 on both sides", () => {
    const pedigree = createPedigree({
      ...maleLine,
      ...femaleLine,
      m5: ["founder", null],
      f5: ["founder", null],
    });

    expect(assessInbreeding(pedigree, PAIR).coefficient).toBe(0);
    expect(calculateInbreedingCoefficient(pedigree, PAIR)).toBe(2 ** -11);
  });

  it("counts a path beyond generation 5 to an ancestor that is nearer on the other side", () => {
    const pedigree = createPedigree({
      ...maleLine,
      m5: ["founder", null],
      female: ["founder", null],
    });

    expect(assessInbreeding(pedigree, PAIR)).toMatchObject({
      coefficient: 2 ** -7,
      knownSlotCount: 7,
    });
  });

  it("is complete from 31 known slots", () => {
    const pedigree = createPedigree({
      male: ["m2", "f2"],
      m2: ["m3", "f3"],
      f2: ["m3", "f3"],
      m3: ["m4", "f4"],
      f3: ["m4", "f4"],
      m4: ["m5", "f5"],
      f4: ["m5", "f5"],
    });

    const full = assessInbreeding(pedigree, { sireId: "male", damId: null });
    const shallow = assessInbreeding(pedigree, { sireId: "m2", damId: "f2" });

    expect(full).toMatchObject({ knownSlotCount: 31, isIncomplete: false });
    expect(shallow).toMatchObject({ knownSlotCount: 30, isIncomplete: true });
  });
});

describe("rateCoefficient", () => {
  it.each([
    [0.06249, "ok"],
    [0.0625, "caution"],
    [0.125, "caution"],
    [0.12501, "highRisk"],
  ])("rates %d as %s", (coefficient, expectedRating) => {
    expect(rateCoefficient(coefficient)).toBe(expectedRating);
  });
});
