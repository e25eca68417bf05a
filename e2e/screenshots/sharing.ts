import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { apiUrl } from "../support/addresses";
import { createUser, PHOTO_PATHS, uploadPhoto, type TestUser } from "../support/api";
import { createGecko } from "../support/gecko-records";
import { importGeckos } from "../support/imports";
import { expect, goOffline, test } from "../support/screenshot-test";

const FAMILY_SHEET = `Name,ID,Sex,Hatched,Morph,Traits,Sire,Dam
Ember,MK-24-004,F,2024-01-09,Harlequin,"Red, Portholes, Fringe, Het Axanthic",Basalt,Chili
Basalt,MK-21-001,M,2021-03-14,Extreme Harlequin,Black,Atlas,Saffron
Chili,MK-21-002,F,2021-07-02,Dalmatian,Red,Atlas,Willow
Atlas,MK-17-001,M,2017-05-01,Harlequin,Halloween,Titan,Olive
Saffron,MK-18-003,F,2018-06-11,Tiger,Orange,,
Willow,MK-18-007,F,2018-08-20,Pinstripe,Lavender,,`;
const WEIGHTS = [2.1, 4.4, 7.9, 12.6, 18.8, 25.3, 31.0, 35.7, 39.2, 42.5, 44.2];

/** A pedigree with a repeated, a private, an external and another keeper's ancestor. */
async function createFamily(user: TestUser): Promise<string> {
  const getGeckoId = await importGeckos(user, FAMILY_SHEET);
  const getOtherGeckoId = await importGeckos(await createUser(), "Name,Sex\nFrost,M");
  const editGecko = (name: string, body: object) =>
    user.api.PATCH("/geckos/{id}", { params: { path: { id: getGeckoId(name) } }, body });

  const photoKeys = await Promise.all(PHOTO_PATHS.map((path) => uploadPhoto(user, path)));
  await editGecko("Ember", { photoKeys, visibility: "private" });
  await editGecko("Willow", { visibility: "private" });
  await editGecko("Saffron", { sireId: getOtherGeckoId("Frost") });
  const id = getGeckoId("Ember");
  for (const [index, grams] of WEIGHTS.entries()) {
    const date = new Date(Date.UTC(2024, index * 2, 10)).toISOString().slice(0, 10);
    await user.api.POST("/geckos/{id}/weights", {
      params: { path: { id } },
      body: { id: randomUUID(), date, grams },
    });
  }
  return id;
}

async function saveDesktopPage(page: Page, name: string) {
  await page.setViewportSize({ width: 1280, height: 800 });
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.screenshot({
      fullPage: true,
      path: `screenshots/sharing/${name}-${colorScheme}.png`,
    });
  }
}

/** Writes the certificate and the label as PDF files beside the screenshots. */
async function saveDocuments(
  page: Page,
  user: TestUser,
  id: string,
  query: { language: "en" | "ko"; paper: "a4" | "letter" },
) {
  await page.goto("about:blank");
  for (const kind of ["certificate", "label"] as const) {
    const { data: html = "" } = await user.api.GET("/geckos/{id}/documents/{kind}", {
      params: { path: { id, kind }, query },
      parseAs: "text",
    });
    await page.setContent(html);
    const size = kind === "label" ? { width: "3.5in", height: "2in" } : { format: query.paper };
    await page.pdf({ ...size, path: `screenshots/sharing/${kind}-${query.language}.pdf` });
  }
}

test("share screen, page, certificate and label", async ({ openApp, capture, page: webPage }) => {
  const user = await createUser("fernhouse");
  const id = await createFamily(user);
  const page = await openApp(user, `/geckos/${id}/share`);
  await expect(page.getByText("Hand a buyer the pedigree")).toBeVisible();
  await capture(page, "offer");

  await page.getByRole("button", { name: "Make public and share" }).click();
  const url = await page.getByText(/\/p\/[\w-]+$/).innerText();
  await capture(page, "link-on");
  await goOffline(page);
  await expect(page.getByText("printing need a connection")).toBeVisible();
  await capture(page, "offline");

  await webPage.goto(`${url}-off`);
  await capture(webPage, "page-off");
  await webPage.goto(url);
  await webPage.setViewportSize({ width: 393, height: 2100 });
  await capture(webPage, "page");
  await saveDesktopPage(webPage, "page-desktop");

  await saveDocuments(webPage, user, id, { language: "en", paper: "a4" });
});

test("share screen states", async ({ openApp, capture }) => {
  const user = await createUser();
  const { promise: isReleased, resolve: releaseResponse } = Promise.withResolvers<void>();
  const page = await openApp(user, `/geckos/${await createGecko(user)}/share`, {
    prepare: (newPage) =>
      newPage.route(/\/share-link$/, (route) => isReleased.then(() => route.abort())),
  });
  await expect(page.getByText("Ember")).toBeVisible();
  await capture(page, "loading");

  releaseResponse();
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await capture(page, "error");

  await page.goto(`/geckos/${randomUUID()}/share`);
  await expect(page.getByText("This gecko isn’t here")).toBeVisible();
  await capture(page, "not-found");
});

test("share screen of an unsent gecko", async ({ openApp, capture }) => {
  const page = await openApp(await createUser(), "/gecko-editor");
  await page.getByRole("textbox", { name: "Name" }).fill("Pip");
  await page.route(`${apiUrl}/geckos`, (route) => route.abort());
  const request = page.waitForRequest(`${apiUrl}/geckos`);
  await page.getByRole("button", { name: "Save" }).click();
  const { id } = (await request).postDataJSON();
  await expect(page.getByRole("textbox", { name: "Name" })).toBeHidden();

  await page.goto(`/geckos/${id}/share`);
  await expect(page.getByText("Not sent yet")).toBeVisible();
  await capture(page, "unsent");
});

test.describe("in a Korean browser", () => {
  test.use({ locale: "ko-KR" });

  test("page and documents with long text, a full pedigree and no photo", async ({ page }) => {
    const user = await createUser();
    const getName = (slot: number) => `${slot} 달빛 아래 초콜릿 익스트림 할리퀸 Moonlit Cocoa`;
    const traits = Array.from({ length: 20 }, (_, index) => `Custom line ${index}`).join(";");
    const rows = Array.from({ length: 15 }, (_, index) => {
      const slot = index + 1;
      return [
        getName(slot),
        slot % 2 ? "F" : "M",
        "6/2023",
        "LW",
        traits,
        getName(slot * 2),
        getName(slot * 2 + 1),
      ];
    });
    const csv = ["Name,Sex,DOB,Morph,Traits,Sire,Dam", ...rows].join("\n");
    const id = (await importGeckos(user, csv))(getName(1));
    const { data } = await user.api.PUT("/geckos/{id}/share-link", { params: { path: { id } } });

    await page.goto(data?.url ?? "");
    await page.screenshot({ fullPage: true, path: "screenshots/sharing/page-long-korean.png" });
    await saveDesktopPage(page, "page-long-desktop");

    await saveDocuments(page, user, id, { language: "ko", paper: "letter" });
  });
});
