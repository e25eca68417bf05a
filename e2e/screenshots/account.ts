import { apiUrl } from "../support/addresses";
import { createUser, signIn } from "../support/api";
import { expect, test } from "../support/screenshot-test";
import { signInWithProvider } from "../support/sign-in";

test("sign-in and profile setup", async ({ openApp, capture }) => {
  const page = await openApp(null);
  await expect(page.getByRole("heading", { name: "Crestkin" })).toBeVisible();
  await capture(page, "sign-in");

  await page.route(`${apiUrl}/health`, (route) => route.abort(), { times: 1 });
  await page.getByRole("button", { name: "Continue with Apple" }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await capture(page, "sign-in-error");

  await signInWithProvider(page, "Apple");
  await expect(page.getByText("is available.")).toBeVisible();
  await capture(page, "profile-setup");

  await page.getByRole("textbox", { name: "Handle" }).fill("fernhouse");
  await expect(page.getByText("That handle is taken.")).toBeVisible();
  await capture(page, "profile-setup-handle-taken");

  await page.getByRole("button", { name: "Start keeping" }).click();
  await expect(page.getByText("Accept the Terms")).toHaveCount(2);
  await capture(page, "profile-setup-terms");
});

test("me and edit profile", async ({ openApp, capture }) => {
  const page = await openApp(await signIn("fernhouse"), "/me");
  await expect(page.getByRole("button", { name: "Edit profile" })).toBeVisible();
  await capture(page, "me");

  await page.getByRole("button", { name: "Edit profile" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Fernhouse Cresties");
  await capture(page, "edit-profile");

  await page.getByRole("button", { name: "Country" }).click();
  await expect(page.getByRole("radio", { name: "Afghanistan" })).toBeVisible();
  await capture(page, "country-picker");
  await page.getByRole("radio", { name: "Afghanistan" }).click();
  await expect(page.getByRole("searchbox")).toBeHidden();

  await page.getByRole("button", { name: "Close" }).click();
  await expect(page.getByRole("alertdialog")).toBeVisible();
  await capture(page, "edit-profile-discard");
});

test("settings", async ({ openApp, capture }) => {
  const page = await openApp(await signIn("fernhouse"), "/settings", {
    prepare: (newPage) => newPage.context().grantPermissions(["notifications"]),
  });
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
  await capture(page, "settings");

  await page.getByRole("button", { name: "Delete account" }).scrollIntoViewIfNeeded();
  await capture(page, "settings-end");

  await page.getByRole("button", { name: "Notifications" }).click();
  await page.getByRole("switch", { name: "Messages" }).click();
  await page.getByRole("switch", { name: "Weekly weigh-in reminder" }).click();
  await expect(page.getByRole("button", { name: "Day Sunday" })).toBeVisible();
  await capture(page, "notifications");

  await page.getByRole("button", { name: "Day Sunday" }).click();
  await expect(page.getByRole("radio", { name: "Friday" })).toBeVisible();
  await capture(page, "reminder-day");
  await page.getByRole("radio", { name: "Friday" }).click();
  await expect(page.getByRole("radio", { name: "Friday" })).toBeHidden();

  for (const title of ["Appearance", "Language", "About", "Delete account"]) {
    await page.getByRole("button", { name: "Back" }).click();
    await page.getByRole("button", { name: title }).click();
    await expect(page.getByRole("heading", { name: title })).toBeVisible();
    await capture(page, title.toLowerCase().replace(" ", "-"));
  }
});

test("sign-out", async ({ openApp, capture }) => {
  const page = await openApp(await createUser(), "/settings");
  await page.getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByText("Sign out of Crestkin?")).toBeVisible();
  await capture(page, "sign-out-confirmation");
});

test("location denied", async ({ openApp, capture }) => {
  const page = await openApp(await createUser(), "/edit-profile");
  await page.getByRole("switch", { name: "Approximate location" }).click();
  await page.getByRole("button", { name: "Open Settings" }).scrollIntoViewIfNeeded();
  await capture(page, "edit-profile-location-denied");
});

test("blocked notifications", async ({ openApp, capture }) => {
  const page = await openApp(await signIn("fernhouse"), "/settings/notifications");
  await page.getByRole("switch", { name: "Messages" }).click();
  await expect(page.getByText("Notifications are turned off")).toBeVisible();
  await capture(page, "notifications-blocked");
});

test("account deletion", async ({ openApp, capture }) => {
  const user = await createUser();
  const page = await openApp(user, "/settings/delete-account");
  async function confirmDeletion() {
    await page.getByRole("button", { name: "Delete my account" }).click();
    await page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).click();
  }
  await page.getByRole("textbox", { name: "Type your handle" }).fill(user.handle);

  await page.route(`${apiUrl}/me?*`, (route) => route.abort(), { times: 1 });
  await confirmDeletion();
  await expect(page.getByText("Can’t reach Crestkin")).toBeVisible();
  await capture(page, "delete-account-error");

  await confirmDeletion();
  await expect(page.getByText("Your account has been deleted")).toBeVisible();
  await capture(page, "sign-in-account-deleted");
});

test("licenses", async ({ openApp, capture }) => {
  const page = await openApp(await signIn("fernhouse"), "/settings/licenses");
  await expect(page.getByText("@babel/runtime")).toBeVisible();
  await capture(page, "licenses");

  await page.getByText("@babel/runtime").click();
  await expect(page.getByText("Permission is hereby granted")).toBeVisible();
  await capture(page, "license-text");
});

test("suspended", async ({ openApp, capture }) => {
  const page = await openApp(await signIn("cheapcrests"), "/me");
  await expect(page.getByText("Your account is suspended")).toBeVisible();
  // axe misreads the label of a card whose text the viewport's edge cuts in two.
  await page
    .getByText(/^Cappuccino/)
    .first()
    .scrollIntoViewIfNeeded();
  await capture(page, "me-suspended");

  await page.getByRole("button", { name: "Settings" }).click();
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
  await capture(page, "settings-suspended");
});

test("not found", async ({ openApp, capture }) => {
  const page = await openApp(await signIn("tom_k"), "/no-such-screen");
  await expect(page.getByText("Nothing here")).toBeVisible();
  await capture(page, "not-found");
});

test("crash", async ({ openApp, capture }) => {
  const user = await signIn("tom_k");
  const { data: currentUser } = await user.api.GET("/me");
  // A name that is not a string makes the first row of Settings throw.
  const json = { ...currentUser, displayName: { deliberateCrash: true } };
  const page = await openApp(user, "/settings", {
    prepare: (newPage) => newPage.route(`${apiUrl}/me`, (route) => route.fulfill({ json })),
  });
  await expect(page.getByRole("heading", { name: "Something went wrong" })).toBeVisible();
  await capture(page, "crash");
});

test("legal page", async ({ page, capture }) => {
  await page.goto(`${apiUrl}/legal/rules`);
  await capture(page, "community-rules");
});
