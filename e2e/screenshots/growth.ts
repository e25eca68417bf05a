import type { Page } from "@playwright/test";

import { createUser, signIn } from "../support/api";
import { createGecko, logWeight } from "../support/gecko-records";
import { expect, goOffline, test } from "../support/screenshot-test";

const getChart = (page: Page) => page.getByRole("slider");
const getGramsField = (page: Page) => page.getByRole("textbox", { name: "Weight in grams" });

test("growth", async ({ openApp, capture }) => {
  const user = await signIn("fernhouse");
  const { data } = await user.api.GET("/geckos", { params: { query: { limit: 100 } } });
  const geckoId = data?.items.find(({ name }) => name === "Juniper")?.id;
  const page = await openApp(user, `/geckos/${geckoId}?tab=growth`);
  await getChart(page).click();
  await capture(page, "chart");

  await page.getByRole("button", { name: "Log weight" }).click();
  await getGramsField(page).fill("30");
  await capture(page, "sheet");

  await goOffline(page);
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: /Pending/ }).scrollIntoViewIfNeeded();
  await capture(page, "pending");
});

test("few entries", async ({ openApp, capture }) => {
  const user = await createUser();
  const geckoId = await createGecko(user, { name: "Pip" });
  const page = await openApp(user, `/geckos/${geckoId}?tab=growth`);
  await expect(page.getByText("No weights yet")).toBeVisible();
  await capture(page, "no-entries");

  await logWeight(user, geckoId, 30, 7);
  await expect(getChart(page)).toBeVisible();
  await capture(page, "one-entry");

  await logWeight(user, geckoId, 25, 0);
  await expect(getChart(page)).toHaveAccessibleName(/2 weights/);
  await capture(page, "two-entries");

  await page.getByRole("button", { name: /25\.0 g/ }).click();
  await getGramsField(page).fill("151");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Enter a weight from")).toBeVisible();
  await capture(page, "sheet-error");
});

test("500 entries", async ({ openApp, capture }) => {
  const user = await createUser();
  const geckoId = await createGecko(user, { name: "Moss" });
  for (let week = 0; week < 500; week++) {
    const grams =
      46 / (1 + 22 * Math.exp(-week / 21)) + Math.sin(week / 4) * Math.min(week / 60, 2);
    await logWeight(user, geckoId, Number(grams.toFixed(1)), (499 - week) * 7);
  }
  const page = await openApp(user, `/geckos/${geckoId}?tab=growth`);
  await expect(getChart(page)).toHaveAccessibleName(/500 weights/);
  await capture(page, "many-entries");
});

test("weigh all", async ({ openApp, capture }) => {
  const page = await openApp(await signIn("mossy"), "/geckos");
  await page.getByRole("radio", { name: /^For breeding/ }).click();
  await page.getByRole("button", { name: "Weigh all" }).click();
  await getGramsField(page).fill("31.5");
  await capture(page, "weigh-all");

  await goOffline(page);
  await getGramsField(page).press("Enter");
  const skipButton = page.getByRole("button", { name: "Skip" });
  while (await skipButton.isVisible()) await skipButton.click();
  await expect(page.getByText("1 gecko weighed")).toBeVisible();
  await capture(page, "weigh-all-done");
});

test("weigh all without a gecko", async ({ openApp, capture }) => {
  const page = await openApp(await createUser(), "/weigh-all");
  await expect(page.getByText("No geckos to weigh")).toBeVisible();
  await capture(page, "weigh-all-empty");
});
