import { createUser } from "./support/api";
import { expect, test } from "./support/test";

test("a blocked keeper is listed and can be unblocked", async ({ openApp }) => {
  const [blocker, blocked] = await Promise.all([createUser("blocker"), createUser("blocked")]);
  await blocker.api.PUT("/users/{id}/block", { params: { path: { id: blocked.id } } });
  const page = await openApp(blocker, "/settings/blocked");

  await page.getByRole("button", { name: `Unblock @${blocked.handle}` }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Unblock" }).click();

  await expect(page.getByText("No blocked keepers")).toBeVisible();
});
