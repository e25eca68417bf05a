import { parse } from "csv-parse/sync";
import { unzipSync } from "fflate";
import { expect, it } from "vitest";
import { createGecko } from "../support/geckos.ts";
import {
  getGeckosByName,
  importFile,
  listProblems,
  previewFile,
  readFixture,
} from "../support/imports.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

async function exportCsv(user) {
  return Buffer.from((await user.get("/exports/geckos.csv").expect(200)).text);
}

function parseRecords(file) {
  return parse(Buffer.from(file), { bom: true, columns: true });
}

async function createAwkwardCollection() {
  const user = await server.createUser();
  await importFile(user, readFixture("clean.csv"));
  const sire = await createGecko(user, { name: "Unknown", sex: "male", idCode: "-1" });
  await createGecko(user, {
    name: "=1+1",
    sireId: sire.id,
    hatchDate: "2025-06-14",
    hatchApprox: true,
    morph: "Red Dragon line",
    traits: ["66% het Axanthic", 'Big, "bold"; spots', "red"],
    status: "forBreeding",
    notes: '+first line\nsecond; "line"',
  });
  return user;
}

/** The export's records without the ids, which differ between accounts. */
async function listPortableRecords(user) {
  return parseRecords(await exportCsv(user)).map((record) =>
    Object.entries(record).filter(([header]) => !header.endsWith("Crestkin ID")),
  );
}

it("the CSV has each gecko's and its parents' ids and ID codes", async () => {
  const user = await server.createUser();
  await importFile(user, readFixture("clean.csv"));
  const { Pumpkin, Basalt, Éclair } = await getGeckosByName(user);

  const records = parseRecords(await exportCsv(user));

  expect(records.map((record) => record.Name)).toEqual(["Basalt", "Éclair", "Pumpkin", "모찌"]);
  expect(records[2]).toMatchObject({
    "ID code": "K-24-001",
    Traits: "Halloween, Portholes",
    "Weight (g)": "31.5",
    "Crestkin ID": Pumpkin.id,
    "Sire ID code": "K-21-001",
    "Sire Crestkin ID": Basalt.id,
    "Dam ID code": "K-21-002",
    "Dam Crestkin ID": Éclair.id,
  });
});

it.each(["=1+1", "+1", "-1", "@SUM(A1)"])("a gecko named %s stays text", async (name) => {
  const user = await server.createUser();
  await createGecko(user, { name });

  expect(parseRecords(await exportCsv(user))[0].Name).toBe(`'${name}`);
});

it("importing the export changes nothing", async () => {
  const user = await createAwkwardCollection();

  const preview = await previewFile(user, await exportCsv(user));

  expect(preview).toMatchObject({
    blockers: [],
    problems: [],
    summary: { unchangedCount: 6, externalAncestorCount: 0 },
  });
});

it("the export gives a new account the same geckos and parents", async () => {
  const user = await createAwkwardCollection();
  const newUser = await server.createUser();

  await importFile(newUser, await exportCsv(user));

  expect(await listPortableRecords(newUser)).toEqual(await listPortableRecords(user));
});

it("an edited parent that disagrees with its exported id is an error", async () => {
  const user = await server.createUser();
  await importFile(user, ["Name,ID,Sire", "Fig,1,Atlas"]);
  const editedCsv = (await exportCsv(user)).toString().replace("Atlas", "Onyx");

  expect(listProblems(await previewFile(user, [editedCsv]))).toEqual([[2, 7, "conflictingParent"]]);
});

it("another keeper's parent survives a round trip although an own gecko has its ID code", async () => {
  const [user, otherUser] = [await server.createUser(), await server.createUser()];
  const sire = await createGecko(otherUser, {
    name: "Onyx",
    sex: "male",
    idCode: "K-1",
    visibility: "public",
  });
  await createGecko(user, { name: "Basalt", idCode: "K-1" });
  await createGecko(user, { name: "Fig", sireId: sire.id });

  const preview = await previewFile(user, await exportCsv(user));

  expect(preview).toMatchObject({ problems: [], summary: { unchangedCount: 2 } });
});

it("a parent that went private is absent from the export", async () => {
  const [user, otherUser] = [await server.createUser(), await server.createUser()];
  const sire = await createGecko(otherUser, {
    name: "Onyx",
    sex: "male",
    idCode: "SECRET-1",
    visibility: "public",
  });
  await createGecko(user, { name: "Fig", sireId: sire.id });
  await otherUser.patch(`/geckos/${sire.id}`, { visibility: "private" }).expect(200);

  expect((await exportCsv(user)).toString()).not.toMatch(new RegExp(`Onyx|SECRET|${sire.id}`));
});

it("the ZIP holds the CSV, every weight and the photos under safe names", async () => {
  const user = await server.createUser();
  const photoKeys = [await user.uploadPhoto(), await user.uploadPhoto()];
  const gecko = await createGecko(user, { name: "../모찌", idCode: "K/1", photoKeys });
  await importFile(user, ["ID,Weight,Weighed", "K/1,10,2026-11-01"]);
  await importFile(user, ["ID,Weight,Weighed", "K/1,12.5,2026-12-01"]);

  const response = await user.get("/exports/collection.zip").responseType("blob").expect(200);

  const files = unzipSync(response.body);
  const directory = `photos/K-1-모찌_${gecko.id.slice(0, 8)}`;
  expect(Object.keys(files)).toEqual([
    "geckos.csv",
    "weights.csv",
    `${directory}/1.jpg`,
    `${directory}/2.jpg`,
  ]);
  expect(parseRecords(files["geckos.csv"])).toHaveLength(1);
  expect(parseRecords(files["weights.csv"])).toMatchObject([
    { "ID code": "K/1", "Weight date": "2026-11-01", "Weight (g)": "10" },
    { "ID code": "K/1", "Weight date": "2026-12-01", "Weight (g)": "12.5" },
  ]);
});

it("a suspended keeper can export", async () => {
  const user = await server.createUser({ status: "suspended" });

  await user.get("/exports/collection.zip").expect(200);
});
