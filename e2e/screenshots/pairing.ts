import { apiUrl } from "../support/addresses";
import { createUser, signIn } from "../support/api";
import { createGecko } from "../support/gecko-records";
import { captureListStates } from "../support/list-states";
import { signInWithGeckos } from "../support/sample-family";
import { expect, test } from "../support/screenshot-test";

test("pairing check", async ({ openApp, capture }) => {
  const { user, getGeckoId } = await signInWithGeckos("fernhouse");
  const page = await openApp(user, `/pairing?geckoId=${getGeckoId("Mochi")}`);
  await expect(page.getByText("Plan a pairing")).toBeVisible();
  await capture(page, "start");

  await page.getByRole("button", { name: "Choose a male" }).click();
  await expect(page.getByRole("button", { name: /^Basalt, / })).toBeInViewport();
  await capture(page, "picker");

  await page.getByRole("button", { name: /^Basalt, / }).click();
  await expect(page.getByText("6.25%")).toBeVisible();
  await capture(page, "caution");

  await page.getByRole("button", { name: "Open Mochi" }).scrollIntoViewIfNeeded();
  await capture(page, "caution-end");

  await page.getByRole("button", { name: /^Basalt, / }).click();
  await page.getByRole("button", { name: /^Snowcap, / }).click();
  await expect(page.getByText("Don’t breed this pair")).toBeVisible();
  await capture(page, "lethal");

  await page.getByRole("button", { name: "Open Mochi" }).scrollIntoViewIfNeeded();
  await capture(page, "lethal-end");
});

test("possible gene risk", async ({ openApp, capture }) => {
  const user = await createUser();
  const maleId = await createGecko(user, { name: "Mocha", sex: "male", traits: ["poss capp"] });
  const femaleId = await createGecko(user, { name: "Latte", sex: "female", morph: "cappuccino" });
  const page = await openApp(user, `/pairing?maleId=${maleId}&femaleId=${femaleId}`);
  await expect(page.getByText("Possible health risk")).toBeVisible();
  await capture(page, "possible-risk");

  await page.getByRole("button", { name: "Open Latte" }).scrollIntoViewIfNeeded();
  await capture(page, "possible-risk-end");

  await page.goto(`/geckos/${femaleId}/matches`);
  await page.getByText(/unconfirmed gene/).scrollIntoViewIfNeeded();
  await capture(page, "possible-risk-match");
});

test("matches", async ({ openApp, capture }) => {
  const { user, getGeckoId } = await signInWithGeckos("fernhouse");
  const page = await openApp(user, `/geckos/${getGeckoId("Ember")}/matches`);
  await page.getByRole("button", { name: "Add a goal trait" }).click();
  for (const trait of ["Pinstripe", "Tricolor"]) {
    await page.getByRole("searchbox").fill(trait);
    await page.getByRole("checkbox", { name: trait, exact: true }).click();
  }
  await page.getByRole("button", { name: "Done" }).click();
  await expect(page.getByText("Brings Pinstripe, Tricolor").first()).toBeVisible();
  await capture(page, "matches");

  await page.getByText("Each match starts at 100").scrollIntoViewIfNeeded();
  await capture(page, "matches-end");
});

test("matches of an unsexed gecko", async ({ openApp, capture }) => {
  const user = await createUser();
  const page = await openApp(user, `/geckos/${await createGecko(user)}/matches`);
  await expect(page.getByText("Male or female?")).toBeVisible();
  await capture(page, "matches-unsexed");
});

test("pairing check without data", async ({ openApp, capture }) => {
  const { user, getGeckoId } = await signInWithGeckos("fernhouse");
  const path = `/pairing?maleId=${getGeckoId("Basalt")}&femaleId=${getGeckoId("Mochi")}`;
  await captureListStates({
    urlPattern: `${apiUrl}/pairing*`,
    openList: (prepare) => openApp(user, path, { prepare }),
    capture: (page, state) => capture(page, `check-${state}`),
  });
});

test("matches without data", async ({ openApp, capture }) => {
  const { user, getGeckoId } = await signInWithGeckos("fernhouse");
  await captureListStates({
    urlPattern: `${apiUrl}/geckos/*/suggestions*`,
    openList: (prepare) => openApp(user, `/geckos/${getGeckoId("Ember")}/matches`, { prepare }),
    capture: (page, state) => capture(page, `matches-${state}`),
  });
});

test("pairing check by a suspended keeper", async ({ openApp, capture }) => {
  const { getGeckoId } = await signInWithGeckos("fernhouse");
  const path = `/pairing?maleId=${getGeckoId("Basalt")}&femaleId=${getGeckoId("Mochi")}`;
  const page = await openApp(await signIn("cheapcrests"), path);
  await page.getByRole("button", { name: "Open Mochi" }).scrollIntoViewIfNeeded();
  await capture(page, "check-suspended");
});
