import type { Page } from "@playwright/test";

/** Goes through the test provider's popup. `loginName` is the name on one of its buttons. */
export async function signInWithProvider(
  page: Page,
  provider: "Apple" | "Google",
  loginName = "New keeper",
): Promise<void> {
  const popupPromise = page.waitForEvent("popup");
  await page.getByRole("button", { name: `Continue with ${provider}` }).click();
  const popup = await popupPromise;
  await popup.getByRole("button", { name: loginName }).click();
}
