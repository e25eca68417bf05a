import { apiUrl } from "../support/addresses";
import { createUser, signIn } from "../support/api";
import { captureListStates } from "../support/list-states";
import { expect, goOffline, test } from "../support/screenshot-test";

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

test("the Following list", async ({ openApp, capture }) => {
  const page = await openApp(await signIn("nordgeck"), "/keepers/@fernhouse");
  await page.getByRole("button", { name: /\d following$/ }).click();
  await expect(page.getByRole("button", { name: /@mossy/ }).first()).toBeVisible();
  await capture(page, "following");
});

test("a new keeper's profile", async ({ openApp, capture }) => {
  const keeper = await createUser("longest_names");
  const page = await openApp(await signIn("nordgeck"), `/keepers/${keeper.id}`);
  await expect(page.getByText("No public geckos")).toBeVisible();
  await capture(page, "profile-empty");

  await page.getByRole("button", { name: "0 followers" }).click();
  await expect(page.getByText("No followers yet")).toBeVisible();
  await capture(page, "followers-empty");

  await page.goto("/keepers/@nobody_here");
  await expect(page.getByText("Keeper not found")).toBeVisible();
  await capture(page, "profile-not-found");
});

test("a profile loading, failing and offline", async ({ openApp, capture }) => {
  const [viewer, keeper] = await Promise.all([createUser(), createUser()]);
  await captureListStates({
    urlPattern: `${apiUrl}/users/${keeper.id}`,
    openList: (prepare) => openApp(viewer, `/keepers/${keeper.id}`, { prepare }),
    capture: (page, state) => capture(page, `profile-${state}`),
  });
});

test("a suspended viewer", async ({ openApp, capture }) => {
  const page = await openApp(await signIn("cheapcrests"), "/keepers/@nordgeck");
  await expect(page.getByRole("button", { name: /^Follow.* Nordgeck/ })).toBeDisabled();
  await expect(page.getByText("Your account is suspended").last()).toBeVisible();
  await capture(page, "profile-read-only");
});

test("an unsent profile edit", async ({ openApp, capture }) => {
  const page = await openApp(await signIn("fernhouse"), "/me");
  await expect(page.getByRole("button", { name: /, Female/ }).first()).toBeVisible();
  await page.getByRole("button", { name: "Edit profile" }).click();
  await page.getByRole("textbox", { name: "Bio" }).fill("At the Houten expo all weekend.");
  await goOffline(page);
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Changes not sent yet")).toBeVisible();
  await capture(page, "me-unsent");
});
