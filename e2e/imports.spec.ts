import { readFile } from "node:fs/promises";

import { createUser } from "./support/api";
import { chooseFile, chooseWeightDate } from "./support/imports";
import { expect, test } from "./support/test";

test("a breeder imports a sheet, and its export imports back unchanged", async ({ openApp }) => {
  const page = await openApp(await createUser("breeder"), "/geckos");

  await page.getByRole("button", { name: "Import a spreadsheet" }).click();
  await chooseFile(page, "Choose a file", "european-spreadsheet.csv");
  await expect(page.getByText("Basalt · K-21-001").first()).toBeVisible();
  await expect(page.getByRole("button", { name: "Import 4 geckos" })).toBeDisabled();
  await chooseWeightDate(page, "2025-01-05");
  await page.getByRole("button", { name: "Import 4 geckos" }).click();
  await page.getByRole("button", { name: "View my geckos" }).click();
  await expect(page.getByRole("button", { name: /^Pumpkin.*31\.5/ })).toBeVisible();

  await page.goto("/settings/export");
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export CSV" }).click();
  const exportedFile = await readFile(await (await download).path());

  await page.goto("/import");
  await chooseFile(page, "Choose a file", "crestkin.csv", exportedFile);
  await expect(page.getByText("4 unchanged")).toBeVisible();
});
