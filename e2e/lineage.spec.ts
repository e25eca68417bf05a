import type { Page } from "@playwright/test";

import { createUser, type TestUser } from "./support/api";
import { createGecko } from "./support/gecko-records";
import { expect, test } from "./support/test";

async function chooseSire(page: Page, name: string, searchText = name) {
  await page.getByRole("button", { name: /^Sire, / }).click();
  await page.getByRole("searchbox").fill(searchText);
  await page.getByRole("button", { name: new RegExp(`^${name}, `) }).click();
}

test("check 2: a female as the sire is refused with a sex error", async ({ openApp }) => {
  const user = await createUser();
  const maleId = await createGecko(user, { name: "Basalt", sex: "male" });
  await createGecko(user, { name: "Ember", sex: "female" });
  const page = await openApp(user, `/gecko-editor?id=${maleId}`);

  await chooseSire(page, "Ember");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText("Ember is female, so she can’t be the sire.")).toBeVisible();
});

test("check 3: a gecko's son as its sire is refused as a cycle", async ({ openApp }) => {
  const user = await createUser();
  const sireId = await createGecko(user, { name: "Atlas", sex: "male" });
  await createGecko(user, { name: "Basalt", sex: "male", sireId });
  const page = await openApp(user, `/gecko-editor?id=${sireId}`);

  await chooseSire(page, "Basalt");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(
    page.getByText("With Basalt as a parent, Atlas would be their own ancestor."),
  ).toBeVisible();
});

test("check 4: full siblings give 25%, High risk and both parents", async ({ openApp }) => {
  const user = await createUser();
  const sireId = await createGecko(user, { name: "Atlas", sex: "male" });
  const damId = await createGecko(user, { name: "Saffron", sex: "female" });
  await createGecko(user, { name: "Basalt", sex: "male", sireId, damId });
  await createGecko(user, { name: "Mochi", sex: "female", sireId, damId });
  const page = await openApp(user, "/pairing");

  await page.getByRole("button", { name: "Choose a male" }).click();
  await page.getByRole("button", { name: /^Basalt, / }).click();
  await page.getByRole("button", { name: "Choose a female" }).click();
  await page.getByRole("button", { name: /^Mochi, / }).click();

  await expect(page.getByText("25%", { exact: true })).toBeVisible();
  await expect(page.getByText("High risk").first()).toBeVisible();
  await expect(page.getByRole("button", { name: "Atlas Sire of both 12.5%" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Saffron Dam of both 12.5%" })).toBeVisible();
});

test("check 5: a dashed link turns solid when the sire's keeper verifies it", async ({
  openApp,
}) => {
  const [buyer, breeder] = await Promise.all([createUser("buyer"), createUser("breeder")]);
  const idCode = `${breeder.handle}-1`;
  await createGecko(breeder, { name: "Basalt", sex: "male", visibility: "public", idCode });
  const childId = await createGecko(buyer, { name: "Pumpkin" });
  const buyerPage = await openApp(buyer, `/geckos/${childId}/lineage`);
  const sireEdge = buyerPage.getByTestId("tree-edge-2");

  await buyerPage.getByRole("button", { name: /^Add sire/ }).click();
  await buyerPage.getByRole("searchbox").fill(idCode);
  await buyerPage.getByRole("button", { name: /^Basalt, .*Male$/ }).click();
  await expect(buyerPage.getByRole("button", { name: /^Basalt.*Pending/ })).toBeVisible();
  await expect(sireEdge).toHaveAttribute("stroke-dasharray");

  const breederPage = await openApp(breeder, "/activity");
  await breederPage.getByRole("button", { name: "Verify" }).click();

  const verifiedName = `Basalt, Verified, Sire of Pumpkin, Confirmed by @${breeder.handle}`;
  await expect(buyerPage.getByRole("button", { name: verifiedName })).toContainText("Verified");
  await expect(sireEdge).not.toHaveAttribute("stroke-dasharray");
});

/** Returns the id of a gecko whose sire line runs from "Sire 1" back to "Sire 5". */
async function createSireLine(user: TestUser): Promise<string> {
  let sireId: string | undefined;
  for (const generation of [5, 4, 3, 2, 1]) {
    sireId = await createGecko(user, { name: `Sire ${generation}`, sex: "male", sireId });
  }
  return createGecko(user, { sireId });
}

test("the tree pans to the older ancestors that it announces", async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user, `/geckos/${await createSireLine(user)}/lineage`);

  await page.getByRole("button", { name: "3 more ancestors" }).click();

  await expect(page.getByRole("button", { name: /^Sire 3, / })).toBeInViewport({ ratio: 1 });
});

test("the chart shows the fifth generation and opens its branch in the tree", async ({
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp(user, `/geckos/${await createSireLine(user)}/lineage`);

  await page.getByRole("button", { name: "Show all generations" }).click();
  await page.getByText("Sire 5", { exact: true }).click();

  await expect(page.getByRole("button", { name: /^Sire 4, / })).toBeInViewport({ ratio: 1 });
});

test("a breeder transfers a gecko, and the buyer sees its history", async ({ openApp }) => {
  const [breeder, buyer] = await Promise.all([createUser("breeder"), createUser("buyer")]);
  const geckoId = await createGecko(breeder, { name: "Iris", notes: "Prefers the fig mix" });
  const breederPage = await openApp(breeder, `/geckos/${geckoId}/transfer`);
  await expect(breederPage.getByText("Prefers the fig mix")).toBeVisible();

  await breederPage.getByRole("textbox", { name: "New keeper’s handle" }).fill(`@${buyer.handle}`);
  await breederPage.getByRole("button", { name: "Send" }).click();
  const buyerPage = await openApp(buyer, "/activity");
  await buyerPage.getByRole("button", { name: "Accept" }).click();
  await buyerPage.getByRole("button", { name: "View" }).click();

  await expect(buyerPage.getByText("Prefers the fig mix")).toBeVisible();
  await expect(buyerPage.getByRole("heading", { name: "Ownership history" })).toBeVisible();
});
