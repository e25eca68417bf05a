import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { createUser, type TestUser } from "./support/api";
import { expect, test } from "./support/test";

// Every test shares one database, so each uses countries and cells that no other test does.
const REYKJAVIK = { latitude: 64.1466, longitude: -21.9426 };
const SELFOSS_CELL = "1539:1590";
const NOUMEA_CELL = "677:3464";

type GeckoFields = { name: string; sex?: "male" | "female"; status?: "forBreeding" };

async function createKeeper(displayName: string, country: string, geoCell: string) {
  const keeper = await createUser();
  await keeper.api.PATCH("/me", { body: { displayName, country, geoCell } });
  return keeper;
}

function createLillyWhite(owner: TestUser, { sex = "female", ...fields }: GeckoFields) {
  return owner.api.POST("/geckos", {
    body: { id: randomUUID(), morph: "lilly-white", visibility: "public", sex, ...fields },
  });
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name });
}

async function denyLocation(page: Page) {
  const session = await page.context().newCDPSession(page);
  const { targetInfo } = await session.send("Target.getTargetInfo");
  await session.send("Browser.setPermission", {
    browserContextId: targetInfo.browserContextId,
    permission: { name: "geolocation" },
    setting: "denied",
  });
}

test("check 12: without location the country filter works and the map says why", async ({
  openApp,
}) => {
  await createLillyWhite(await createKeeper("Caillou", "NC", NOUMEA_CELL), { name: "Niaouli" });
  await createLillyWhite(await createKeeper("Andes", "PE", "779:1029"), { name: "Quinoa" });
  const page = await openApp(await createUser(), "/discover", { prepare: denyLocation });

  await page.getByRole("radio", { name: "Map" }).click();
  await expect(page.getByText("Location is off")).toBeVisible();
  await expect(getButton(page, /Turn on location|Open Settings/)).toBeVisible();

  await getButton(page, "Choose a country").click();
  await page.getByRole("searchbox", { name: "Search countries" }).fill("caledonia");
  await page.getByRole("radio", { name: "New Caledonia" }).click();
  // The previous search's markers stay until this one's have loaded.
  await expect(getButton(page, /^\d+ keepers?$/)).toHaveCount(1);
  await expect(getButton(page, "1 keeper")).toBeInViewport();

  await page.getByRole("radio", { name: "Geckos" }).click();
  await expect(page.getByText("1 gecko", { exact: true })).toBeVisible();
  await expect(getButton(page, /^Niaouli/)).toBeVisible();
  await expect(getButton(page, /^Quinoa/)).toBeHidden();
});

test("a typed request finds a breeding female nearby, and the map finds her keeper", async ({
  openApp,
}) => {
  const breeder = await createKeeper("Geysir Geckos", "IS", SELFOSS_CELL);
  await createLillyWhite(breeder, { name: "Hekla", status: "forBreeding" });
  await createLillyWhite(breeder, { name: "Loki", sex: "male", status: "forBreeding" });
  const requestUrls: string[] = [];
  const page = await openApp(await createUser(), "/discover", {
    prepare: async (page) => {
      page.on("request", (request) => requestUrls.push(request.url()));
      await page.context().grantPermissions(["geolocation"]);
      await page.context().setGeolocation(REYKJAVIK);
    },
  });

  await page
    .getByRole("searchbox")
    .fill(
      "find me a female Lilly White listed for breeding within 500 km, and show me who keeps her",
    );
  await page.getByRole("searchbox").press("Enter");
  await expect(page.getByText("1 gecko", { exact: true })).toBeVisible();
  await expect(getButton(page, /^Hekla/)).toBeVisible();
  await expect(getButton(page, /^Geysir Geckos\s*~50\skm/)).toBeVisible();

  await page.getByRole("radio", { name: "Map" }).click();
  await getButton(page, "1 keeper").click();
  await getButton(page, /^Geysir Geckos/).click();
  await expect(page.getByRole("heading", { name: "Geysir Geckos" })).toBeVisible();
  await getButton(page, "Follow Geysir Geckos").click();
  await expect(getButton(page, "1 follower")).toBeVisible();

  await getButton(page, "Back").click();
  await expect(getButton(page, "Following Geysir Geckos")).toBeVisible();
  await expect(getButton(page, "Remove Within 500 km")).toBeVisible();
  expect(requestUrls.filter((url) => /64\.14|21\.94/.test(url))).toEqual([]);
});

test("the map pans across the antimeridian", async ({ openApp }) => {
  const viewer = await createKeeper("Taveuni", "FJ", "730:3599");
  await createKeeper("Niue", "NU", "709:101");
  const page = await openApp(viewer, "/discover");
  await page.getByRole("radio", { name: "Map" }).click();
  const markers = getButton(page, "1 keeper");
  await expect(markers.first()).toBeVisible();

  await page.mouse.move(340, 600);
  await page.mouse.down();
  await page.mouse.move(60, 600, { steps: 6 });
  await page.mouse.up();
  await expect(markers).toHaveCount(1);
  await markers.click();

  await expect(getButton(page, /^Niue/)).toBeVisible();
});

test("the query, filters and scroll position survive a visit to a result", async ({ openApp }) => {
  const breeder = await createKeeper("Yak Geckos", "MN", "1379:2869");
  for (let index = 1; index <= 24; index++) {
    await createLillyWhite(breeder, { name: `Gobi ${index}` });
  }
  const page = await openApp(await createUser(), "/discover");
  await page.getByRole("searchbox").fill("gobi in Mongolia");
  await page.getByRole("searchbox").press("Enter");
  await expect(page.getByText("24 geckos")).toBeVisible();
  const lastCard = getButton(page, /^Gobi 1,/);
  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(lastCard).toBeInViewport({ timeout: 300 });
  }).toPass();

  await lastCard.click();
  await getButton(page, "Back").click();

  await expect(lastCard).toBeInViewport();
  await expect(page.getByRole("searchbox")).toHaveValue("gobi");
  await expect(getButton(page, "Filters, 1 on")).toBeVisible();
});
