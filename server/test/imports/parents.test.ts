import { expect, it } from "vitest";
import { getGeckosByName, importFile, listProblems, previewFile } from "../support/imports.ts";
import { startTestServer } from "../support/test-server.ts";

const server = await startTestServer();

const HEADER = "Name,ID,Sex,Hatched,Sire";

it("an ID code outranks a name", async () => {
  const lines = [HEADER, "Fig,3,,,Onyx", "Onyx,1,m,,", "Basalt,onyx,m,,"];

  const preview = await previewFile(await server.createUser(), lines);

  expect(preview.geckos[0].sire).toEqual({ name: "Basalt", idCode: "onyx", isExternal: false });
});

it.each(["basalt", "B-1", "Big B (B-1)"])("%s finds a gecko saved earlier", async (reference) => {
  const user = await server.createUser();
  await importFile(user, [HEADER, "Basalt,B-1,m,,"]);

  await importFile(user, [HEADER, `Fig,F-1,,,${reference}`]);

  const { Fig, Basalt } = await getGeckosByName(user);
  expect(Fig.sireId).toBe(Basalt.id);
});

it("one import sexes a saved gecko and makes it the sire of a new one", async () => {
  const user = await server.createUser();
  await importFile(user, [HEADER, "Onyx,1,,,"]);

  await importFile(user, [HEADER, "Fig,2,,,Onyx", "Onyx,1,m,,"]);

  const { Fig, Onyx } = await getGeckosByName(user);
  expect(Onyx.sex).toBe("male");
  expect(Fig.sireId).toBe(Onyx.id);
});

it("a later import shares the external ancestor of an earlier one", async () => {
  const user = await server.createUser();
  await importFile(user, [HEADER, "Fig,1,,,Atlas"]);

  const summary = await importFile(user, [HEADER, "Ivy,2,,,ATLAS"]);

  const { Fig, Ivy } = await getGeckosByName(user);
  expect(summary.externalAncestorCount).toBe(0);
  expect(Ivy.sireId).toBe(Fig.sireId);
});

it.each([
  ["parentSex", ["Ember,1,f,,", "Fig,2,,,Ember"]],
  ["parentHatchDate", ["Onyx,1,m,2024-06-01,", "Fig,2,,2024-05-01,Onyx"]],
  ["parentCycle", ["Onyx,1,m,,Fig", "Fig,2,m,,Onyx"]],
  ["ambiguousParent", ["Onyx,1,m,,", "Fig,2,,,Onyx", "Onyx,3,m,,"]],
  ["multipleParents", ["Onyx,1,m,,", "Fig,2,,,Onyx or Basalt"]],
])("%s is an error on the parent's cell, and leaves the link out", async (code, rows) => {
  const preview = await previewFile(await server.createUser(), [HEADER, ...rows]);

  expect(listProblems(preview)).toEqual([[3, 4, code]]);
  expect(preview.geckos[1].sire).toBeNull();
  expect(preview.summary.externalAncestorCount).toBe(0);
});

it("a parent whose row is left out does not become an external ancestor", async () => {
  const lines = [HEADER, "Onyx,1,m,,,shifted", "Fig,2,,,Onyx"];

  const preview = await previewFile(await server.createUser(), lines);

  expect(listProblems(preview)).toContainEqual([3, 4, "skippedParent"]);
  expect(preview.summary.externalAncestorCount).toBe(0);
});

it("one outside animal cannot be both a sire and a dam", async () => {
  const preview = await previewFile(await server.createUser(), [
    "Name,Sire,Dam",
    "Fig,Atlas,",
    "Ivy,,Atlas",
  ]);

  expect(listProblems(preview)).toEqual([[3, 2, "parentSex"]]);
});

it("a verified link is never replaced", async () => {
  const user = await server.createUser();
  await importFile(user, [HEADER, "Onyx,1,m,,", "Basalt,2,m,,", "Fig,3,,,Onyx"]);
  const lines = [HEADER, "Fig,3,,,Basalt"];

  const preview = await previewFile(user, lines);
  await importFile(user, lines);

  const { Fig, Onyx } = await getGeckosByName(user);
  expect(listProblems(preview)).toEqual([[2, 4, "verifiedLinkKept"]]);
  expect(Fig.sireId).toBe(Onyx.id);
});

it("a stated parent gives way to the keeper's own gecko of that name", async () => {
  const user = await server.createUser();
  await importFile(user, [HEADER, "Fig,1,,,Atlas"]);

  await importFile(user, [HEADER, "Fig,1,,,Atlas", "Atlas,2,m,,"]);

  const { Fig, Atlas } = await getGeckosByName(user);
  expect(Fig.sireId).toBe(Atlas.id);
});

it.each([
  ["sex", "Onyx,1,f,,", 2],
  ["hatch date", "Onyx,1,,2025-01-01,", 3],
])("a %s that contradicts a saved link is an error", async (_field, row, columnIndex) => {
  const user = await server.createUser();
  await importFile(user, [HEADER, "Onyx,1,m,2020-01-01,", "Fig,2,,2024-01-01,Onyx"]);

  const preview = await previewFile(user, [HEADER, row]);

  expect(listProblems(preview)).toEqual([[2, columnIndex, "contradictsLink"]]);
  expect(preview.geckos).toMatchObject([
    { action: "unchanged", sex: "male", hatchDate: "2020-01-01" },
  ]);
});

it("another keeper's ID code resolves to nothing of theirs", async () => {
  const [user, otherUser] = [await server.createUser(), await server.createUser()];
  await importFile(otherUser, [HEADER, "Onyx,X-1,m,,"], { visibility: "public" });

  const preview = await previewFile(user, [HEADER, "Fig,1,,,X-1"]);

  expect(preview.geckos[0].sire).toEqual({ name: "X-1", idCode: null, isExternal: true });
});
