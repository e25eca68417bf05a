import type { Page } from "@playwright/test";

import { createUser } from "../support/api";
import { createGecko } from "../support/gecko-records";
import { chooseFile } from "../support/imports";
import { expect, test } from "../support/screenshot-test";

const BREEDERS_SHEET = `Name,ID,Sex,DOB,Morph,Sire,Weight,Weighed
Ember,K-22-001,0.1,2022-05-01,Red Harlequin,Old Tom,44 g,2025-01-05
Basalt,K-21-001,1.0,2021-05-01,Harley,Old Tom,48 g,2025-01-05`;

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true }).last().click();

async function pressMenuItem(page: Page, name: string) {
  await pressButton(page, "More options");
  await pressButton(page, name);
}

test("a breeder's season, from an empty account to a sale", async ({ openApp, capture }) => {
  const [breeder, neighbor, buyer] = await Promise.all([
    createUser("breeder"),
    createUser("neighbor"),
    createUser("buyer"),
  ]);
  const idCode = `${neighbor.handle}-1`;
  const listing = { sex: "male", status: "forBreeding", visibility: "public" } as const;
  await createGecko(neighbor, { ...listing, name: "Pico", idCode });
  const page = await openApp(breeder, "/geckos");

  await test.step("import the collection", async () => {
    await pressButton(page, "Import a spreadsheet");
    await chooseFile(page, "Choose a file", "breeders.csv", BREEDERS_SHEET);
    await pressButton(page, "Import 2 geckos");
    await pressButton(page, "View my geckos");
    await expect(page.getByRole("radio", { name: "All 2" })).toBeVisible();
    await capture(page, "imported");
  });

  await test.step("add a hatchling of another keeper's male", async () => {
    await pressButton(page, /^Ember, /);
    await page.getByRole("radio", { name: "Offspring" }).click();
    await expect(page.getByText("No offspring yet")).toBeVisible();
    await capture(page, "no-offspring");
    await pressButton(page, "Add a hatchling");
    await page.getByRole("textbox", { name: "Name" }).fill("Pip");
    await pressButton(page, /^Sire, /);
    await page.getByRole("searchbox").fill(idCode);
    await pressButton(page, /^Pico, /);
    await capture(page, "hatchling-editor");
    await pressButton(page, "Save");
  });

  await test.step("add its sibling", async () => {
    await pressButton(page, "Add sibling");
    await expect(page.getByRole("button", { name: "Sire, Pending, Pico" })).toBeVisible();
    await page.getByRole("textbox", { name: "Name" }).fill("Fig");
    await pressButton(page, "Save");
    await expect(page.getByRole("heading", { name: "2 offspring" })).toBeVisible();
    await capture(page, "clutch");
  });

  await test.step("get both links verified", async () => {
    const neighborPage = await openApp(neighbor, "/activity");
    const verifyButtons = neighborPage.getByRole("button", { name: "Verify" });
    for (const count of [2, 1]) {
      await expect(verifyButtons).toHaveCount(count);
      await verifyButtons.first().click();
    }
    await expect(verifyButtons).toHaveCount(0);
    await neighborPage.close();
  });

  await test.step("check a pairing, ask for matches and message a keeper", async () => {
    await pressMenuItem(page, "Pairing check");
    await pressButton(page, "Choose a male");
    await pressButton(page, /^Basalt, /);
    await expect(page.getByText("12.5%").first()).toBeVisible();
    await page.getByRole("button", { name: "Open Ember" }).scrollIntoViewIfNeeded();
    await capture(page, "pairing");
    await page.goBack();
    await pressMenuItem(page, "AI matches");
    await page.getByRole("button", { name: /@/ }).first().click();
    await pressButton(page, /^Ask @/);
    await page.getByRole("textbox").fill("Is he free this spring?");
    await capture(page, "match-message");
    await pressButton(page, "Send");
    await expect(page.getByRole("button", { name: /Is he free this spring\?/ })).toBeVisible();
  });

  await test.step("weigh all", async () => {
    await page.goto("/geckos");
    await pressButton(page, "Weigh all");
    for (const grams of ["2,1", "2.3", "37", "46"]) {
      await page.getByRole("textbox", { name: "Weight in grams" }).fill(grams);
      await page.keyboard.press("Enter");
    }
    await expect(page.getByText("4 geckos weighed")).toBeVisible();
    await capture(page, "weighed");
    await pressButton(page, "Done");
  });

  await test.step("share the pedigree", async () => {
    await pressButton(page, /^Pip, .*Verified bloodline$/);
    await pressMenuItem(page, "Share pedigree");
    await pressButton(page, "Make public and share");
    await expect(page.getByText("1 ancestor is private")).toBeVisible();
    await capture(page, "private-ancestor");
    await pressButton(page, "Make the ancestor public");
    await pressButton(page, "Make public");
    await expect(page.getByText(/\/p\/[\w-]+$/)).toBeVisible();
    await page.goBack();
  });

  await test.step("transfer to the buyer", async () => {
    await pressMenuItem(page, "Transfer");
    await page.getByRole("textbox", { name: "New keeper’s handle" }).fill(buyer.handle);
    await pressButton(page, "Send");
    await expect(page.getByRole("textbox")).toBeHidden();
    await expect(page.getByText(`Waiting for @${buyer.handle}`)).toBeInViewport();
    await capture(page, "transfer-pending");
    await pressButton(await openApp(buyer, "/activity"), "Accept");
    await expect(page.getByText(`Waiting for @${buyer.handle}`)).toBeHidden();
    await expect(page.getByRole("button", { name: "Edit gecko" })).toBeHidden();
    await capture(page, "sold");
  });
});
