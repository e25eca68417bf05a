import type { Page } from "@playwright/test";

import { apiUrl } from "../support/addresses";
import { createUser, type TestUser } from "../support/api";
import { createGecko } from "../support/gecko-records";
import { captureListStates } from "../support/list-states";
import { signInWithGeckos } from "../support/sample-family";
import { expect, goOffline, test } from "../support/screenshot-test";

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true }).last();

function scrollToTabs(page: Page) {
  return page.getByRole("radio", { name: "Lineage" }).evaluate((tab) => {
    tab.style.scrollMarginTop = "120px";
    tab.scrollIntoView({ block: "start" });
  });
}

async function suspendUser({ id }: TestUser) {
  const target = { targetType: "user", targetId: id, reason: "spam" } as const;
  const moderator = await createUser("moderator", "moderator");
  await moderator.api.POST("/reports", { body: { ...target, id: crypto.randomUUID() } });
  await moderator.api.POST("/moderation/actions", {
    body: { ...target, id: crypto.randomUUID(), type: "suspend" },
  });
}

test("tree", async ({ openApp, capture }) => {
  const { user, getGeckoId } = await signInWithGeckos("fernhouse");
  const page = await openApp(user, `/geckos/${getGeckoId("Ember")}?tab=lineage`);
  await expect(getButton(page, "Open full tree")).toBeVisible();
  await scrollToTabs(page);
  await capture(page, "tab");

  await getButton(page, "Open full tree").click();
  await expect(getButton(page, /more ancestors$/)).toBeVisible();
  await capture(page, "tree");

  await getButton(page, /more ancestors$/).click();
  await expect(page.getByRole("img", { name: /^Ember, / }).last()).not.toBeInViewport();
  await capture(page, "tree-panned");

  await getButton(page, "Show all generations").click();
  await capture(page, "tree-chart");

  await getButton(page, /^Titan/).click();
  await expect(getButton(page, /^Raven, /)).toBeInViewport();
  await capture(page, "tree-branch");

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
  await getButton(page, "Discard").click();
  await page.getByRole("searchbox").fill("Mochi");
  await getButton(page, /^Mochi, /).click();
  await getButton(page, "Save").click();
  await page.getByText("Mochi is female").scrollIntoViewIfNeeded();
  await capture(page, "fields-refused");
});

test("unused external ancestor", async ({ openApp, capture }) => {
  const user = await createUser();
  for (const name of ["Kanak", "Thunderstorm Harlequin"]) {
    await user.api.POST("/external-ancestors", {
      body: { id: crypto.randomUUID(), name, sex: "male", breederName: "Island Exotics" },
    });
  }
  const page = await openApp(user, `/gecko-editor?id=${await createGecko(user)}`);
  await getButton(page, /^Sire, /).click();
  await getButton(page, /^Kanak, /).click();
  await expect(page.getByRole("searchbox")).toBeHidden();
  await getButton(page, /^Sire, Kanak/).click();
  await expect(getButton(page, "Edit Kanak")).toBeInViewport();
  await capture(page, "picker-edit");

  await getButton(page, "Edit Kanak").click();
  await getButton(page, "Delete ancestor").click();
  await getButton(page, "Delete").click();
  await expect(getButton(page, "Delete ancestor")).toBeHidden();
  await getButton(page, "Save").click();
  await page.getByText("That gecko is no longer available").scrollIntoViewIfNeeded();
  await capture(page, "fields-deleted-parent");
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

test("link menu", async ({ openApp, capture }) => {
  const [breeder, buyer] = await Promise.all([createUser(), createUser()]);
  const sireId = await createGecko(breeder, { name: "Basalt", sex: "male", visibility: "public" });
  await createGecko(buyer, { name: "Pumpkin", visibility: "public", sireId });
  const page = await openApp(breeder, `/geckos/${sireId}?tab=offspring`);
  await getButton(page, "Options for the link to Pumpkin").click();
  await expect(getButton(page, "Cancel")).toBeInViewport();
  await capture(page, "link-menu");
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

  await page.goto(`/geckos/${crypto.randomUUID()}/lineage`);
  await expect(page.getByText("Nothing here")).toBeVisible();
  await capture(page, "tree-not-found");

  await page.goto(`/geckos/${geckoId}`);
  await goOffline(page);
  await getButton(page, "Log weight").click();
  await page.getByRole("textbox", { name: "Weight in grams" }).fill("12");
  await getButton(page, "Save").click();
  await getButton(page, "More options").click();
  await getButton(page, "Transfer").click();
  await expect(page.getByText("You can send the transfer once")).toBeVisible();
  await capture(page, "transfer-unsent");
});

for (const { name, endpoint, path } of [
  { name: "tree", endpoint: "lineage", path: "/lineage" },
  { name: "tab", endpoint: "lineage", path: "?tab=lineage" },
  { name: "offspring", endpoint: "offspring", path: "?tab=offspring" },
]) {
  test(`${name} without data`, async ({ openApp, capture }) => {
    const user = await createUser();
    const geckoId = await createGecko(user);
    await captureListStates({
      urlPattern: `${apiUrl}/geckos/*/${endpoint}*`,
      openList: (prepare) => openApp(user, `/geckos/${geckoId}${path}`, { prepare }),
      capture: (page, state) => capture(page, `${name}-${state}`),
    });
  });
}

test("suspended", async ({ openApp, capture }) => {
  const user = await createUser();
  const sireId = await createGecko(user, { name: "Basalt", sex: "male" });
  const geckoId = await createGecko(user, { sireId });
  await suspendUser(user);
  const page = await openApp(user, `/geckos/${geckoId}?tab=lineage`);
  await expect(page.getByText("Unknown dam").first()).toBeVisible();
  await capture(page, "tab-suspended");

  await page.goto(`/geckos/${geckoId}/transfer`);
  await expect(getButton(page, "Send")).toBeDisabled();
  await capture(page, "transfer-suspended");
});
