import type { Page } from "@playwright/test";

import { createUser, postToDevApi } from "./support/api";
import { createGecko } from "./support/gecko-records";
import { expect, test } from "./support/test";

const LOS_ANGELES = "America/Los_Angeles";
const AUCKLAND = "Pacific/Auckland";
const DAY_MS = 24 * 60 * 60 * 1000;
/** At this time of the UTC day, Auckland's date is ahead of both UTC's and Los Angeles's. */
const SPLIT_TIME_MS = 13 * 60 * 60 * 1000;

async function setDeviceTimeZone(page: Page, timezoneId: string) {
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setTimezoneOverride", { timezoneId });
}

test.afterEach(() => postToDevApi("time-zone", { timeZone: "UTC" }));

for (const [appZone, serverZone] of [
  [LOS_ANGELES, AUCKLAND],
  [AUCKLAND, LOS_ANGELES],
] as const) {
  test(`dates do not shift with the app in ${appZone} and the server in ${serverZone}`, async ({
    openApp,
    advanceClock,
  }) => {
    await postToDevApi("time-zone", { timeZone: serverZone });
    const offsetMs = DAY_MS - ((Date.now() - SPLIT_TIME_MS) % DAY_MS);
    await advanceClock(offsetMs);
    const today = new Date(Date.now() + offsetMs).toLocaleDateString("sv", { timeZone: appZone });
    const user = await createUser();
    const id = await createGecko(user);
    const page = await openApp(user, `/geckos/${id}`, {
      prepare: (newPage) => setDeviceTimeZone(newPage, appZone),
    });

    await page.getByRole("button", { name: "Edit gecko" }).click();
    await page.getByRole("button", { name: /^Hatch date/ }).click();
    await page.locator("input[type=date]").fill("2024-03-01");
    await page.getByRole("button", { name: "Save" }).click();
    await page.getByRole("button", { name: "Log weight" }).click();
    await page.getByRole("textbox", { name: "Weight in grams" }).fill("30");
    await page.getByRole("button", { name: "Save" }).click();

    await expect
      .poll(async () => (await user.api.GET("/geckos/{id}", { params: { path: { id } } })).data)
      .toMatchObject({ hatchDate: "2024-03-01", weights: [{ date: today }] });
    await expect(page.getByText("Hatched Mar 1, 2024")).toBeVisible();
  });
}
