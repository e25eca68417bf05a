import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

export function readFixture(fileName) {
  return readFileSync(new URL(`../imports/fixtures/${fileName}`, import.meta.url));
}

/** `file` is a Buffer, or the lines of a text file. */
function toFileBody(file) {
  return Array.isArray(file) ? Buffer.from(file.join("\n")) : file;
}

export function requestPreview(user, file, options = {}) {
  return user.postFile(`/imports/preview?${new URLSearchParams(options)}`, toFileBody(file));
}

export function requestImport(user, file, options = {}) {
  const query = new URLSearchParams({ id: randomUUID(), ...options });
  return user.postFile(`/imports?${query}`, toFileBody(file));
}

export async function previewFile(user, file, options = {}) {
  return (await requestPreview(user, file, options).expect(200)).body;
}

/** Resolves to the summary. Undated weights get 2027-01-05. */
export async function importFile(user, file, options = {}) {
  return (await requestImport(user, file, { weightDate: "2027-01-05", ...options }).expect(201))
    .body;
}

export async function getGeckosByName(user) {
  const { body } = await user.get("/geckos", { limit: 50 }).expect(200);
  return Object.fromEntries(body.items.map((gecko) => [gecko.name, gecko]));
}

/** Each problem as `[rowNumber, columnIndex, code]`. */
export function listProblems(preview) {
  return preview.problems.map(({ rowNumber, columnIndex, code }) => [rowNumber, columnIndex, code]);
}
