import { apiUrl } from "../support/addresses";
import { signIn } from "../support/api";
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

  await page.getByRole("button", { name: "Notifications" }).click();
  await page.getByRole("switch", { name: "Messages" }).click();
  await page.getByRole("switch", { name: "Weekly weigh-in reminder" }).click();
  await expect(page.getByRole("button", { name: "Day Sunday" })).toBeVisible();
  await capture(page, "notifications");

  for (const title of ["Appearance", "Language", "About", "Delete account"]) {
    await page.getByRole("button", { name: "Back" }).click();
    await page.getByRole("button", { name: title }).click();
    await expect(page.getByRole("heading", { name: title })).toBeVisible();
    await capture(page, title.toLowerCase().replace(" ", "-"));
  }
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
  await capture(page, "me-suspended");
});

test("not found", async ({ openApp, capture }) => {
  const page = await openApp(await signIn("tom_k"), "/no-such-screen");
  await expect(page.getByText("Nothing here")).toBeVisible();
  await capture(page, "not-found");
});

test("legal page", async ({ page, capture }) => {
  await page.goto(`${apiUrl}/legal/rules`);
  await capture(page, "community-rules");
});
