import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";

import type { TestUser } from "./api";

const FIXTURE_DIRECTORY = path.resolve(__dirname, "../../server/test/imports/fixtures");

export function readFixture(fileName: string): Buffer {
  return readFileSync(path.join(FIXTURE_DIRECTORY, fileName));
}

/** Presses the button named `buttonName` and answers the file chooser that it opens. */
export async function chooseFile(
  page: Page,
  buttonName: string | RegExp,
  name: string,
  content: Buffer | string = readFixture(name),
): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: buttonName }).click();
  await (await chooser).setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(content) });
}

export async function chooseWeightDate(page: Page, date: string): Promise<void> {
  await page.getByRole("button", { name: /^Weighed on/ }).click();
  await page.locator("input[type=date]").fill(date);
}

/** Imports CSV text as public geckos, and returns a function that finds a gecko's id by name. */
export async function importGeckos(user: TestUser, csv: string) {
  await user.api.POST("/imports", {
    params: { query: { id: randomUUID(), visibility: "public", weightDate: "2025-01-05" } },
    body: csv,
    bodySerializer: (body) => body,
  });
  const { data } = await user.api.GET("/geckos", { params: { query: { limit: 50 } } });
  return function getGeckoId(name: string): string {
    const gecko = data?.items.find((item) => item.name === name);
    if (!gecko) throw new Error(`No imported gecko has the name "${name}"`);
    return gecko.id;
  };
}
