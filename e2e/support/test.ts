import { test as base, expect, type BrowserContext, type Page } from "@playwright/test";

import { previewUrl } from "./addresses";
import { postToDevApi, type TestUser } from "./api";

export { expect };

const TOKEN_STORAGE_KEY = "crestkin.token";

type OpenAppOptions = {
  /** Runs before the first navigation, to add routes, permissions or listeners. */
  prepare?: (page: Page) => Promise<unknown>;
};

type Fixtures = {
  /** Opens `path` on a device of its own, signed in as `user` or, with null, signed out. */
  openApp: (user: TestUser | null, path?: string, options?: OpenAppOptions) => Promise<Page>;
  /** Moves the clock of the server and of every device forward, until the test ends. */
  advanceClock: (durationMs: number) => Promise<void>;
  devices: { contexts: BrowserContext[]; clockOffsetMs: number };
};

function createStorageState(user: TestUser | null) {
  const localStorage = user ? [{ name: TOKEN_STORAGE_KEY, value: user.token }] : [];
  return { cookies: [], origins: [{ origin: previewUrl, localStorage }] };
}

function setDeviceClock(context: BrowserContext, offsetMs: number): Promise<void> {
  return context.clock.setSystemTime(Date.now() + offsetMs);
}

export const test = base.extend<Fixtures>({
  devices: async ({}, use) => {
    const devices: Fixtures["devices"] = { contexts: [], clockOffsetMs: 0 };
    await use(devices);
    await Promise.all(devices.contexts.map((context) => context.close()));
    if (devices.clockOffsetMs !== 0) await postToDevApi("clock", { offsetMs: 0 });
  },

  openApp: async ({ browser, devices }, use) => {
    const pageErrors: string[] = [];
    await use(async (user, path = "/", options = {}) => {
      const context = await browser.newContext({ storageState: createStorageState(user) });
      devices.contexts.push(context);
      if (devices.clockOffsetMs !== 0) await setDeviceClock(context, devices.clockOffsetMs);
      context.on("weberror", (event) => pageErrors.push(event.error().stack ?? "Unknown error"));

      const page = await context.newPage();
      await options.prepare?.(page);
      await page.goto(path);
      return page;
    });
    expect(pageErrors, "uncaught errors in the app").toEqual([]);
  },

  advanceClock: async ({ devices }, use) => {
    await use(async (durationMs) => {
      devices.clockOffsetMs += durationMs;
      await postToDevApi("clock", { offsetMs: devices.clockOffsetMs });
      for (const context of devices.contexts) await setDeviceClock(context, devices.clockOffsetMs);
    });
  },
});

/** Airplane mode. The app's own files still load, as on a phone, so `page.reload()` is a cold start. */
export async function goOffline(page: Page): Promise<void> {
  // Chromium treats a page from a fulfilled route as public, and would keep it from the local API.
  await page.context().grantPermissions(["local-network-access"]);
  await page.context().route(`${previewUrl}/**`, async (route) => {
    const response = await fetch(route.request().url());
    await route.fulfill({
      status: response.status,
      contentType: response.headers.get("Content-Type") ?? undefined,
      body: Buffer.from(await response.arrayBuffer()),
    });
  });
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
}
