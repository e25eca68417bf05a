import { signIn } from "../support/api";
import { expect, test } from "../support/screenshot-test";

test("activity", async ({ openApp, capture }) => {
  const page = await openApp(await signIn("fernhouse"), "/");
  await expect(page.getByRole("tab").first()).toBeVisible();
  await capture(page, "list");
});
