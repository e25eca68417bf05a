import { expect, it } from "vitest";
import {
  getGeckosByName,
  importFile,
  listProblems,
  previewFile,
  readFixture,
} from "../support/imports.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

it.each(["clean.csv", "european-spreadsheet.csv"])(
  "%s gives the family of four",
  async (fileName) => {
    const user = await server.createUser();

    const summary = await importFile(user, readFixture(fileName));

    expect(summary).toEqual({
      createdCount: 4,
      updatedCount: 0,
      unchangedCount: 0,
      skippedCount: 0,
      externalAncestorCount: 1,
      weightCount: 4,
    });
    const geckos = await getGeckosByName(user);
    const parentIds = { sireId: geckos.Basalt.id, damId: geckos["Éclair"].id };
    expect(geckos).toMatchObject({
      Pumpkin: {
        ...parentIds,
        idCode: "K-24-001",
        sex: "female",
        hatchDate: "2024-05-23",
        morph: "harlequin",
        traits: ["halloween", "portholes"],
        latestWeight: { grams: 31.5, date: "2027-01-05" },
        notes: "Shy, eats well",
        visibility: "private",
      },
      Basalt: { sex: "male", morph: "extreme-harlequin", traits: ["black"], damId: null },
      Éclair: {
        hatchDate: "2021-07-02",
        morph: "lilly-white",
        damId: null,
        notes: "=proven breeder",
      },
      모찌: {
        ...parentIds,
        sex: "unsexed",
        morph: "dalmatian",
        traits: ["cappuccino", "lilly-white"],
      },
    });
    const lineage = await user.get(`/geckos/${geckos.Pumpkin.id}/lineage`).expect(200);
    expect(lineage.body.coefficient).toBe(0.125);
  },
);

it("a MorphMarket export gives its crested geckos and a notice for another species", async () => {
  const user = await server.createUser({ handle: "mossy_keeper" });

  const preview = await previewFile(user, readFixture("marketplace-export.csv"));

  expect(preview.geckos).toMatchObject([
    {
      name: "Red Lilly White",
      idCode: "MK-21-001",
      hatchDate: "2021-06-08",
      hatchApprox: false,
      traits: ["lilly-white", "red", "full-pinstripe"],
      status: "forBreeding",
      visibility: "private",
    },
    {
      idCode: "CR-062",
      hatchDate: "2023-06-01",
      hatchApprox: true,
      traits: ["extreme-harlequin", "het-axanthic", "starburst"],
      status: "sold",
    },
  ]);
  expect(listProblems(preview)).toEqual([[4, 0, "otherSpecies"]]);
  expect(preview.dateQuestions).toEqual([]);
});

it("ambiguous dates are asked about and not guessed", async () => {
  const user = await server.createUser();

  const preview = await previewFile(user, readFixture("ambiguous-dates.csv"));

  expect(preview.blockers).toEqual(["dateOrder"]);
  expect(preview.geckos.map(({ hatchDate }) => hatchDate)).toEqual([null, null]);
  expect(preview.dateQuestions).toEqual([
    {
      field: "hatchDate",
      example: "03/04/2024",
      choices: [
        { order: "dayFirst", date: "2024-04-03" },
        { order: "monthFirst", date: "2024-03-04" },
      ],
      answer: null,
    },
  ]);
});

it("the answer decides every ambiguous date of the column", async () => {
  const user = await server.createUser();

  await importFile(user, readFixture("ambiguous-dates.csv"), { hatchDateOrder: "dayFirst" });

  expect(await getGeckosByName(user)).toMatchObject({
    Fig: { hatchDate: "2024-04-03" },
    Juniper: { hatchDate: "2024-06-05" },
  });
});
