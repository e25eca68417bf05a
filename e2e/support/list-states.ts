import type { Page } from "@playwright/test";

import { expect, goOffline } from "./test";

type ListStateOptions = {
  /** Matches the list's request. */
  urlPattern: string;
  /** Opens the list's screen after calling `prepare` on its page. */
  openList: (prepare: (page: Page) => Promise<unknown>) => Promise<Page>;
  capture: (page: Page, state: "loading" | "error" | "offline") => Promise<void>;
};

/** Captures a list that is not stored on the device while it loads, has failed and is offline. */
export async function captureListStates({ urlPattern, openList, capture }: ListStateOptions) {
  const { promise: isReleased, resolve: releaseRequests } = Promise.withResolvers<void>();
  const page = await openList((newPage) =>
    newPage.route(urlPattern, (route) => isReleased.then(() => route.abort())),
  );
  await expect(page.getByRole("progressbar")).toBeVisible();
  await capture(page, "loading");

  releaseRequests();
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await capture(page, "error");

  await goOffline(page);
  await page.reload();
  await expect(page.getByRole("heading", { name: "You’re offline" })).toBeVisible();
  await capture(page, "offline");
}
