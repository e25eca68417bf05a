import type { Page } from "@playwright/test";

import { createUser, signIn } from "../support/api";
import { expect, goOffline, test } from "../support/screenshot-test";

function openSegment(page: Page, name: string) {
  return page.getByRole("radio", { name, exact: true }).click();
}

function getGeckoCards(page: Page) {
  return page.getByRole("button", { name: /, (Male|Female|Unsexed)/ });
}

async function scrollList(page: Page, distance: number) {
  await page.mouse.move(200, 600);
  await page.mouse.wheel(0, distance);
}

test("browsing and searching", async ({ openApp, capture }) => {
  const page = await openApp(await signIn("mossy"), "/discover");
  await expect(page.getByText("Keepers near you")).toBeVisible();
  await capture(page, "browse");

  await scrollList(page, 700);
  await expect(page.getByText("All geckos")).toBeInViewport();
  await capture(page, "browse-scrolled");

  await page.getByRole("searchbox").fill("female lilly");
  await expect(page.getByRole("button", { name: "Remove Female" })).toBeVisible();
  await expect(getGeckoCards(page).first()).toHaveAccessibleName(/Lilly.*Female/);
  await capture(page, "geckos");

  await page.getByRole("button", { name: /^Filters/ }).click();
  await page.getByRole("radio", { name: "500 km" }).click();
  await expect(page.getByRole("button", { name: /^Show \d+ gecko/ })).toBeVisible();
  await capture(page, "filters");

  await page.getByRole("button", { name: /^Show \d+ gecko/ }).click();
  await openSegment(page, "Keepers");
  await expect(page.getByText(/^\d+ keepers?$/)).toBeVisible();
  await capture(page, "keepers");

  await page.getByRole("searchbox").fill("seoul");
  await expect(page.getByRole("button", { name: /Remove “Within 500 km”/ })).toBeVisible();
  await capture(page, "no-results");

  await page.getByRole("button", { name: "Clear search" }).click();
  await openSegment(page, "Posts");
  await expect(page.getByRole("article").first()).toBeVisible();
  await capture(page, "posts");
});

test("sorting, a misspelling and recent searches", async ({ openApp, capture }) => {
  const page = await openApp(await createUser(), "/discover");
  await page.getByRole("searchbox").fill("harlekwin");
  await page.getByRole("searchbox").press("Enter");
  await expect(page.getByText("No geckos found")).toBeVisible();
  await capture(page, "no-match");

  await page.getByRole("button", { name: "Search keepers instead" }).click();
  await page.getByRole("button", { name: "Clear search" }).click();
  await expect(page.getByText(/^\d+ keepers$/)).toBeVisible();
  await capture(page, "recent-searches");

  await page.getByRole("button", { name: /^Sort by/ }).click();
  await expect(page.getByText("Needs your location")).toBeVisible();
  await capture(page, "sort");
});

test("the map", async ({ openApp, capture }) => {
  const page = await openApp(await signIn("mossy"), "/discover");
  await openSegment(page, "Map");
  const cluster = page.getByRole("button", { name: /^\d+ keepers$/ }).first();
  await expect(cluster).toBeVisible();
  await capture(page, "map");

  await cluster.click();
  await expect(page.getByRole("button", { name: /^Follow/ }).first()).toBeVisible();
  await capture(page, "map-cluster");
});

test("the map's notices", async ({ openApp, capture }) => {
  const page = await openApp(await signIn("mossy"), "/discover");
  await openSegment(page, "Map");
  await page.getByRole("searchbox").fill("seoul");
  await expect(page.getByRole("button", { name: "Show nearest" })).toBeVisible();
  await capture(page, "map-empty");

  await page.route("**/discover/map?*", (route) => route.fulfill({ status: 400 }));
  await page.getByRole("searchbox").fill("tiger");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await capture(page, "map-error");

  await goOffline(page);
  await page.getByRole("searchbox").fill("flame");
  await expect(page.getByText("Connect to see the keepers in this area.")).toBeVisible();
  await capture(page, "map-offline");
});

test("the typed request without location", async ({ openApp, capture }) => {
  const page = await openApp(await createUser(), "/discover");
  await page.getByRole("searchbox").fill("female Lilly White for breeding within 500 km");
  await expect(page.getByText("Location is off")).toBeVisible();
  await expect(getGeckoCards(page).first()).toHaveAccessibleName(/Lilly.*Female/);
  // The scan compares a card's label with its visible text, so no card may end mid-caption.
  await getGeckoCards(page)
    .nth(2)
    .evaluate((card) => card.scrollIntoView({ block: "nearest" }));
  await capture(page, "geckos-location-off");

  await page.getByRole("searchbox").fill("in Korea");
  await openSegment(page, "Map");
  await expect(page.getByRole("button", { name: /^\d+ keepers?$/ }).first()).toBeInViewport();
  await capture(page, "map-country");
});

test("without location, loading, failing and offline", async ({ openApp, capture }) => {
  const page = await openApp(await createUser(), "/discover");
  await openSegment(page, "Map");
  await expect(page.getByRole("button", { name: /^\d+ keepers$/ }).first()).toBeVisible();
  await capture(page, "map-location-off");

  await page.route("**/discover/keepers?*", () => undefined);
  await openSegment(page, "Keepers");
  await expect(page.getByRole("progressbar")).toBeVisible();
  await capture(page, "loading");

  await page.route("**/discover/posts?*", (route) => route.fulfill({ status: 400 }));
  await openSegment(page, "Posts");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await capture(page, "error");

  await openSegment(page, "Geckos");
  await goOffline(page);
  await page.getByRole("searchbox").fill("tiger");
  await expect(page.getByRole("heading", { name: "You’re offline" })).toBeVisible();
  await capture(page, "offline");
});
