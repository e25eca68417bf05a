import type { Page } from "@playwright/test";
import jsQR from "jsqr";
import { PNG } from "pngjs";

import { createUser } from "./support/api";
import { importGeckos, readFixture } from "./support/imports";
import { expect, test } from "./support/test";

const GECKO_NAME = "<script>=1+1";

async function openDocument(page: Page, buttonName: string): Promise<Page> {
  const popup = page.context().waitForEvent("page");
  await page.getByRole("button", { name: buttonName }).click();
  const documentPage = await popup;
  await expect(documentPage.getByRole("heading", { level: 1 })).toContainText(GECKO_NAME);
  await documentPage.setViewportSize({ width: 816, height: 1056 });
  return documentPage;
}

async function decodeQrCode(page: Page): Promise<string | undefined> {
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

async function countPdfPages(page: Page, size: Parameters<Page["pdf"]>[0]): Promise<number> {
  return (await page.pdf(size)).toString("latin1").match(/\/Type \/Page\b/g)?.length ?? 0;
}

test("a buyer scans the certificate, until the owner turns the link off", async ({
  openApp,
  page: buyerPage,
}) => {
  const user = await createUser("breeder");
  const csv = readFixture("clean.csv").toString().replace("Pumpkin", GECKO_NAME);
  const id = (await importGeckos(user, csv))(GECKO_NAME);
  const page = await openApp(user, `/geckos/${id}/share`);

  await page.getByRole("button", { name: "Turn on share link" }).click();
  const url = await page.getByText(/\/p\/[\w-]+$/).innerText();

  const certificate = await openDocument(page, "Print: Pedigree certificate");
  expect(await decodeQrCode(certificate)).toBe(url);
  expect(await countPdfPages(certificate, { format: "Letter" })).toBe(1);

  const label = await openDocument(page, "Share PDF: Tub label");
  expect(await decodeQrCode(label)).toBe(url);
  expect(await countPdfPages(label, { width: "3.5in", height: "2in" })).toBe(1);

  await buyerPage.goto(url);
  await expect(buyerPage.getByRole("heading", { level: 1 })).toContainText(GECKO_NAME);
  await expect(buyerPage.getByText("12.5%")).toBeVisible();

  await page.getByRole("button", { name: "Turn off link" }).click();
  await page.getByRole("button", { name: "Turn off", exact: true }).click();
  await expect(page.getByRole("button", { name: "Turn on share link" })).toBeVisible();
  await buyerPage.reload();
  await expect(buyerPage.getByText("This pedigree isn’t shared")).toBeVisible();
});
