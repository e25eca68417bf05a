import { randomUUID } from "node:crypto";
import { sql } from "drizzle-orm";
import { describe, expect, onTestFinished, it, vi } from "vitest";
import {
  getGeckosByName,
  importFile,
  listProblems,
  previewFile,
  readFixture,
  requestImport,
} from "../support/imports.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

function createFamilyLines(rowCount) {
  const offspring = Array.from(
    { length: rowCount - 1 },
    (_, index) => `Fig ${index},,Onyx,Saffron,12`,
  );
  return ["Name,Sex,Sire,Dam,Weight", ...offspring, "Onyx,m,,,48"];
}

describe("confirming", () => {
  it("a preview saves nothing", async () => {
    const user = await server.createUser();

    await previewFile(user, readFixture("clean.csv"));

    expect(await getGeckosByName(user)).toEqual({});
  });

  it.each([
    ["an error", ["Name,Sex", "Fig,m", "Ivy,pair"], {}],
    ["undated weights", ["Name,Weight", "Fig,12"], { skipErrors: "true" }],
    ["ambiguous dates", ["Name,DOB", "Fig,1/2/2024"], { skipErrors: "true" }],
  ])("%s stops the whole import", async (_description, lines, options) => {
    const user = await server.createUser();

    const response = await requestImport(user, lines, options).expect(422);

    expect(response.body.code).toBe("import_not_ready");
    expect(await getGeckosByName(user)).toEqual({});
  });

  it("skipErrors saves the preview without the cells that have errors", async () => {
    const user = await server.createUser();

    await importFile(user, ["Name,Sex,Weight", "Ivy,pair,12"], { skipErrors: "true" });

    expect(await getGeckosByName(user)).toMatchObject({
      Ivy: { sex: "unsexed", latestWeight: { grams: 12 } },
    });
  });

  it("a failure at the last write leaves nothing", async () => {
    const user = await server.createUser();
    await server.database.execute(sql`alter table imports add constraint fails check (false)`);
    onTestFinished(() => server.database.execute(sql`alter table imports drop constraint fails`));
    vi.spyOn(console, "error").mockImplementationOnce(() => undefined);

    await requestImport(user, ["Name,Sire", "Fig,Atlas"]).expect(500);

    expect((await server.database.execute(sql`select id from geckos`)).rows).toEqual([]);
  });

  it("concurrent replays of one id save once and give the same summary", async () => {
    const user = await server.createUser();
    const id = randomUUID();

    const summaries = await Promise.all(
      [1, 2].map(() => importFile(user, ["Name", "Fig"], { id })),
    );

    expect(summaries).toMatchObject([{ createdCount: 1 }, { createdCount: 1 }]);
    expect((await user.get("/geckos")).body.items).toHaveLength(1);
  });

  it("another keeper cannot replay an import's id", async () => {
    const id = randomUUID();
    await importFile(await server.createUser(), ["Name", "Fig"], { id });

    await requestImport(await server.createUser(), ["Name", "Fig"], { id }).expect(409);
  });

  it("a suspended keeper cannot import", async () => {
    await requestImport(await server.createUser({ status: "suspended" }), ["Name", "Fig"]).expect(
      403,
    );
  });

  it("the chosen visibility applies to new geckos only", async () => {
    const user = await server.createUser();
    await importFile(user, ["Name", "Fig"]);

    await importFile(user, ["Name,Sex", "Fig,m", "Ivy,f"], { visibility: "public" });

    expect(await getGeckosByName(user)).toMatchObject({
      Fig: { visibility: "private" },
      Ivy: { visibility: "public" },
    });
  });

  it("the number of statements does not grow with the rows of a batch", async () => {
    const [firstUser, secondUser] = [await server.createUser(), await server.createUser()];

    const smallCount = await server.countStatements(() =>
      importFile(firstUser, createFamilyLines(3)),
    );
    const largeCount = await server.countStatements(() =>
      importFile(secondUser, createFamilyLines(200)),
    );

    expect(largeCount).toBe(smallCount);
  });
});

describe("importing again", () => {
  it.each(["clean.csv", "marketplace-export.csv"])("%s doubles nothing", async (fileName) => {
    const user = await server.createUser();
    const first = await importFile(user, readFixture(fileName));

    const second = await importFile(user, readFixture(fileName), { weightDate: "2027-01-09" });

    expect(second).toMatchObject({
      createdCount: 0,
      updatedCount: 0,
      unchangedCount: first.createdCount,
      externalAncestorCount: 0,
      weightCount: 0,
    });
  });

  it("updates by ID code, and a blank cell changes nothing", async () => {
    const user = await server.createUser();
    await importFile(user, ["Name,ID,Sex,Morph,Notes,Sire", "Fig,K-1,m,Flame,Shy,Atlas"]);
    const { Fig } = await getGeckosByName(user);

    await importFile(user, ["Name,ID,Sex,Morph,Notes,Sire", "Figaro,k-1,?,,,"]);

    expect(await getGeckosByName(user)).toEqual({
      Figaro: expect.objectContaining({
        id: Fig.id,
        idCode: "K-1",
        sex: "male",
        morph: "flame",
        notes: "Shy",
        sireId: Fig.sireId,
      }),
    });
  });

  it("updates by unique name where a row has no ID code", async () => {
    const user = await server.createUser();
    await importFile(user, ["Name,ID", "Fig,K-1"]);

    const preview = await previewFile(user, ["Name,Sex", "Fig,f"]);

    expect(preview.geckos).toMatchObject([
      { action: "update", idCode: "K-1", changedFields: ["sex"] },
    ]);
  });

  it("a name that two saved geckos share is an error", async () => {
    const user = await server.createUser();
    await importFile(user, ["Name,ID", "Fig,1", "Fig,2"]);

    expect(listProblems(await previewFile(user, ["Name,Sex", "Fig,f"]))).toEqual([
      [2, 0, "ambiguousName"],
    ]);
  });

  it("a dated weight corrects the entry of its date", async () => {
    const user = await server.createUser();
    await importFile(user, ["Name,Weight,Weighed", "Fig,12,2026-12-01"]);

    await importFile(user, ["Name,Weight,Weighed", "Fig,21,2026-12-01"]);

    const { body } = await user.get(`/geckos/${(await getGeckosByName(user)).Fig.id}`);
    expect(body.weights).toMatchObject([{ date: "2026-12-01", grams: 21 }]);
  });
});

describe("problems", () => {
  it.each([
    ["Hatched", "2027-02-01", "futureDate"],
    ["Hatched", "spring", "invalidDate"],
    ["Weight", "150.1", "invalidWeight"],
    ["Weight", "12.34", "weightRounded"],
    ["Weight", "#REF!", "spreadsheetError"],
    ["Sex", "M?", "sexGuess"],
    ["Status", "lost", "invalidStatus"],
    ["Traits", "Super Lilly White", "impossibleGenotype"],
    ["Morph", "x".repeat(61), "invalidTraits"],
    ["Notes", "x".repeat(2001), "tooLong"],
    ["Notes", `a${" ".repeat(60_000)}b`, "tooLong"],
  ])("a bad %s cell is reported (%#)", async (header, text, code) => {
    const preview = await previewFile(await server.createUser(), [`Name,${header}`, `Fig,${text}`]);

    expect(listProblems(preview)).toEqual([[2, 1, code]]);
  });

  it.each([
    ["duplicateGecko", "Ivy,k-1,f"],
    ["missingName", ",,f"],
  ])("%s leaves its row out", async (code, row) => {
    const preview = await previewFile(await server.createUser(), ["Name,ID,Sex", "Fig,K-1,m", row]);

    expect(listProblems(preview)).toEqual([[3, null, code]]);
    expect(preview.geckos).toHaveLength(1);
  });

  it("an unnamed hatchling takes its ID code as its name", async () => {
    const preview = await previewFile(await server.createUser(), ["Name,ID", ",H-26-04"]);

    expect(preview.geckos).toMatchObject([{ name: "H-26-04" }]);
  });
});
