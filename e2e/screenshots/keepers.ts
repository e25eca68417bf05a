import { createUser, signIn } from "../support/api";
import { expect, test } from "../support/screenshot-test";

test("a breeder's profile", async ({ openApp, capture }) => {
  const page = await openApp(await signIn("nordgeck"), "/keepers/@fernhouse");
  await expect(page.getByRole("button", { name: /, Female/ }).first()).toBeVisible();
  await capture(page, "profile");

  await page.getByRole("radio", { name: "Posts" }).click();
  await expect(page.getByRole("button", { name: /by Fernhouse/ }).first()).toBeVisible();
  await capture(page, "profile-posts");

  await page.getByRole("button", { name: "More options" }).click();
  await expect(page.getByRole("button", { name: /^Block/ })).toBeVisible();
  await capture(page, "profile-menu");

  await page.getByRole("button", { name: "Cancel" }).click();
  await page.getByRole("button", { name: /followers$/ }).click();
  await expect(page.getByRole("button", { name: /@mossy/ })).toBeVisible();
  await capture(page, "followers");
});

test("a new keeper's profile", async ({ openApp, capture }) => {
  const keeper = await createUser("longest_names");
  const page = await openApp(await signIn("nordgeck"), `/keepers/${keeper.id}`);
  await expect(page.getByText("No public geckos")).toBeVisible();
  await capture(page, "profile-empty");

  await page.goto("/keepers/@nobody_here");
  await expect(page.getByText("Keeper not found")).toBeVisible();
  await capture(page, "profile-not-found");
});
