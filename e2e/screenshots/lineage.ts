import type { Page } from "@playwright/test";

import { apiUrl } from "../support/addresses";
import { createUser } from "../support/api";
import { createGecko } from "../support/gecko-records";
import { signInWithGeckos } from "../support/sample-family";
import { expect, goOffline, goOnline, test } from "../support/screenshot-test";

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true }).last();

function scrollToTabs(page: Page) {
  return page.getByRole("radio", { name: "Lineage" }).evaluate((tab) => {
    tab.style.scrollMarginTop = "120px";
    tab.scrollIntoView({ block: "start" });
  });
}

test("tree", async ({ openApp, capture }) => {
  const { user, getGeckoId } = await signInWithGeckos("fernhouse");
  const page = await openApp(user, `/geckos/${getGeckoId("Ember")}?tab=lineage`);
  await expect(getButton(page, "Open full tree")).toBeVisible();
  await scrollToTabs(page);
  await capture(page, "tab");

  await getButton(page, "Open full tree").click();
  await expect(getButton(page, "Fit to screen")).toBeVisible();
  await capture(page, "tree");

  // The tree mounts again after the large-text variant, and ignores a drag that starts before then.
  await expect(async () => {
    await page.mouse.move(300, 400);
    await page.mouse.down();
    await page.mouse.move(20, 500, { steps: 8 });
    await page.mouse.up();
    const rootNode = page.getByRole("img", { name: /^Ember, / }).last();
    await expect(rootNode).not.toBeInViewport({ timeout: 3000 });
  }).toPass({ timeout: 30_000 });
  await capture(page, "tree-panned");

  await getButton(page, "Fit to screen").click();
  await capture(page, "tree-fitted");

  await getButton(page, "Show as a list").click();
  await expect(page.getByRole("heading", { name: "Grandparents", exact: true })).toBeVisible();
  await capture(page, "tree-list");

  await getButton(page, /^Kanak/).click();
  await expect(page.getByRole("textbox", { name: "Breeder" })).toBeVisible();
  await capture(page, "external-ancestor");
});

test("parents", async ({ openApp, capture }) => {
  const { user, getGeckoId } = await signInWithGeckos("fernhouse");
  const page = await openApp(user, `/gecko-editor?id=${getGeckoId("Ember")}`);
  await getButton(page, /^Sire, Basalt/).click();
  await expect(getButton(page, /^Atlas, /)).toBeInViewport();
  await capture(page, "picker");

  await page.getByRole("searchbox").fill("PP");
  await expect(page.getByRole("heading", { name: "Other keepers" })).toBeVisible();
  await capture(page, "picker-search");

  await getButton(page, /^Add a sire who/).click();
  await capture(page, "picker-external");

  await getButton(page, "Back").click();
  await page.getByRole("searchbox").fill("Mochi");
  await getButton(page, /^Mochi, /).click();
  await getButton(page, "Save").click();
  await page.getByText("Mochi is female").scrollIntoViewIfNeeded();
  await capture(page, "fields-refused");
});

test("offspring and transfers", async ({ openApp, capture }) => {
  const { user, getGeckoId } = await signInWithGeckos("fernhouse");
  const page = await openApp(user, `/geckos/${getGeckoId("Basalt")}?tab=offspring`);
  await expect(page.getByText("With Mochi")).toBeVisible();
  await scrollToTabs(page);
  await capture(page, "offspring");

  await getButton(page, /^Biscuit, /).click();
  await page.getByRole("heading", { name: "Ownership history" }).scrollIntoViewIfNeeded();
  await capture(page, "ownership");

  await page.goto(`/geckos/${getGeckoId("Ember")}/transfer`);
  await page.getByRole("textbox").fill("tom_k");
  await expect(page.getByText("Tom K.")).toBeVisible();
  await capture(page, "transfer");

  await page.goto(`/geckos/${getGeckoId("Pebble")}/transfer`);
  await expect(page.getByText("Waiting for @tom_k")).toBeVisible();
  await capture(page, "transfer-pending");

  await page.goto("/activity");
  await expect(getButton(page, "Verify")).toBeVisible();
  await capture(page, "requests");
});

test("states", async ({ openApp, capture }) => {
  const user = await createUser();
  const geckoId = await createGecko(user, { name: "Fig" });
  const page = await openApp(user, `/geckos/${geckoId}?tab=offspring`);
  await expect(page.getByText("No offspring yet")).toBeVisible();
  await capture(page, "offspring-empty");

  await page.getByRole("radio", { name: "Lineage" }).click();
  await expect(getButton(page, /^Add sire/)).toBeVisible();
  await scrollToTabs(page);
  await capture(page, "tab-empty");

  await goOffline(page);
  await page.goto(`/geckos/${crypto.randomUUID()}/lineage`);
  await expect(page.getByText("You’re offline", { exact: true })).toBeVisible();
  await capture(page, "tree-offline");

  await goOnline(page);
  await expect(page.getByText("Nothing here")).toBeVisible();
  await capture(page, "tree-not-found");

  await page.route(`${apiUrl}/geckos/*/lineage`, () => undefined);
  await page.goto(`/geckos/${crypto.randomUUID()}/lineage`);
  await expect(page.getByRole("progressbar")).toBeVisible();
  await capture(page, "tree-loading");
});
