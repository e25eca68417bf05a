import type { Page } from "@playwright/test";

import { createUser, signIn } from "../support/api";
import { chooseFile, chooseWeightDate, importGeckos, readFixture } from "../support/imports";
import { expect, goOffline, goOnline, test } from "../support/screenshot-test";

const FAULTY_SHEET = `Name,ID,Sex,DOB,Sire,Weight,Weighed
Pumpkin,K-24-001,,,,34,2025-06-01
Saffron,K-25-001,pair,spring,Basalt,12.34,2025-06-01
Clove,K-25-002,M?,2020-01-01,Basalt,,
Total,,,,,46.3,`;

/** Holds the requests to `pattern` until the returned function is called. */
async function holdRequests(page: Page, pattern: RegExp): Promise<() => void> {
  const { promise, resolve } = Promise.withResolvers<undefined>();
  await page.route(pattern, (route) => promise.then(() => route.continue()), { times: 1 });
  return () => resolve(undefined);
}

test("import", async ({ openApp, capture }) => {
  const page = await openApp(await createUser(), "/import");
  await expect(page.getByText("Bring your whole collection")).toBeVisible();
  await capture(page, "intro");

  const finishReading = await holdRequests(page, /\/imports\/preview/);
  await chooseFile(page, "Choose a file", "geckos-2026.csv", readFixture("clean.csv"));
  await expect(page.getByText("Reading geckos-2026.csv")).toBeVisible();
  await capture(page, "reading");
  finishReading();

  await expect(page.getByText("When did you weigh them?")).toBeVisible();
  await capture(page, "preview");
  await chooseWeightDate(page, "2025-01-05");
  const importButton = page.getByRole("button", { name: "Import 4 geckos" });
  await expect(importButton).toBeEnabled();

  await page.route(/\/imports\?/, (route) => route.abort(), { times: 1 });
  await importButton.click();
  await expect(page.getByText("The import didn’t finish")).toBeVisible();
  await capture(page, "save-failed");

  const finishSaving = await holdRequests(page, /\/imports\?/);
  await importButton.click();
  await expect(page.getByText("Importing 4 geckos")).toBeVisible();
  await capture(page, "saving");
  finishSaving();
  await expect(page.getByText("4 geckos imported")).toBeVisible();
  await capture(page, "result");

  await chooseFile(page, "Import another file", "hatchlings.csv", FAULTY_SHEET);
  await expect(page.getByText("3 errors in this file")).toBeVisible();
  await capture(page, "problems");
  await page.getByRole("switch", { name: "Skip the errors" }).click();
  await page.getByRole("radio", { name: /^Geckos/ }).click();
  await capture(page, "updates");
  await page.setViewportSize({ width: 393, height: 2000 });
  await capture(page, "updates-full");
  await page.getByRole("radio", { name: /^Problems/ }).click();
  await capture(page, "problems-full");
});

test("import questions and refusals", async ({ openApp, capture }) => {
  const page = await openApp(await createUser(), "/import");
  await chooseFile(page, "Choose a file", "ambiguous-dates.csv");
  await expect(page.getByText("Which date is 03/04/2024?")).toBeVisible();
  await capture(page, "date-order");

  await chooseFile(page, /Change$/, "ödlor.csv", "Djur,Kön,Kläckt,Vikt\nFig,M,2024-05-23,12");
  await expect(page.getByText("Djur")).toBeVisible();
  await capture(page, "columns");
  await page.getByRole("button", { name: /^Djur/ }).click();
  await expect(page.getByRole("radio", { name: "Name", exact: true })).toBeInViewport();
  await capture(page, "field-picker");
  await page.getByRole("radio", { name: "Name", exact: true }).click();
  await expect(page.getByRole("button", { name: "Import 1 gecko" })).toBeEnabled();

  await goOffline(page);
  await expect(page.getByText("Importing needs a connection.")).toBeVisible();
  await capture(page, "offline");
  await goOnline(page);

  await chooseFile(page, /Change$/, "geckos.csv", Buffer.from("Name\nÉclair", "latin1"));
  await expect(page.getByText("Couldn’t read geckos.csv")).toBeVisible();
  await capture(page, "refusal");

  await chooseFile(page, "Choose another file", "photos.xlsx", Buffer.alloc(6_000_000));
  await expect(page.getByText("Couldn’t read photos.xlsx")).toBeVisible();
  await capture(page, "too-large");
});

test("import of a workbook, and by a suspended keeper", async ({ openApp, capture }) => {
  const page = await openApp(await createUser(), "/import");
  await page.route(/\/imports\/preview/, async (route) => {
    const response = await route.fetch();
    const sheetNames = ["Breeders", "Hatchlings 2026", "Sold"];
    await route.fulfill({ response, json: { ...(await response.json()), sheetNames } });
  });
  await chooseFile(page, "Choose a file", "geckos.xlsx", readFixture("clean.csv"));
  await page.getByRole("button", { name: /^Sheet/ }).click();
  await expect(page.getByRole("radio", { name: "Sold" })).toBeInViewport();
  await capture(page, "sheet-menu");

  const suspendedPage = await openApp(await signIn("cheapcrests"), "/import");
  await expect(suspendedPage.getByText("Your account is suspended").last()).toBeVisible();
  await capture(suspendedPage, "read-only");
});

test("export", async ({ openApp, capture }) => {
  const user = await createUser();
  const page = await openApp(user, "/settings/export");
  await expect(page.getByText("Nothing to export yet")).toBeVisible();
  await capture(page, "export-empty");

  await importGeckos(user, readFixture("clean.csv").toString());
  await expect(page.getByText("Your records are yours")).toBeVisible();
  await capture(page, "export");

  await page.route(/\/exports\//, (route) => route.abort());
  await page.getByRole("button", { name: "Export CSV" }).click();
  await expect(page.getByText("The export didn’t finish")).toBeVisible();
  await capture(page, "export-failed");
});
