import type { FrameLocator, Page } from "@playwright/test";

/** Signs in as a new user through the test provider's popup. */
export async function signInWithProvider(
  page: Page,
  provider: "Apple" | "Google",
  app: Page | FrameLocator = page,
): Promise<void> {
  const popupPromise = page.waitForEvent("popup");
  await app.getByRole("button", { name: `Continue with ${provider}` }).click();
  const popup = await popupPromise;
  await popup.getByRole("button", { name: "New keeper" }).click();
}
