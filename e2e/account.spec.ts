import { randomUUID } from "node:crypto";

import { createUser, PHOTO_PATHS } from "./support/api";
import { signInWithProvider } from "./support/sign-in";
import { expect, goOffline, goOnline, test } from "./support/test";

test("a gecko link opens after a first sign-in and Profile setup", async ({ openApp }) => {
  const breeder = await createUser("breeder");
  const geckoId = randomUUID();
  await breeder.api.POST("/geckos", {
    body: { id: geckoId, name: "Ember", sex: "female", visibility: "public" },
  });
  const page = await openApp(null, `/geckos/${geckoId}`);

  await signInWithProvider(page, "Apple");
  await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue("Robin Vale");
  await page.getByRole("button", { name: "Add photo" }).click();
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose from gallery" }).click();
  await (await fileChooser).setFiles(PHOTO_PATHS[0]);
  await expect(page.getByRole("button", { name: "Change photo" })).toBeVisible();
  await page.getByRole("textbox", { name: "Handle" }).fill("robin_keeps");
  await page.getByRole("switch", { name: "13 or older" }).click();
  await page.getByRole("button", { name: "Start keeping" }).click();

  await expect(page.getByRole("heading", { name: "Ember" }).first()).toBeVisible();
  const { data: profile } = await breeder.api.GET("/users/{id}", {
    params: { path: { id: "@robin_keeps" } },
  });
  expect(profile?.avatar).toBeTruthy();
});

test("after sign-out, the next user sees nothing of the previous one", async ({ openApp }) => {
  const user = await createUser();
  await user.api.POST("/geckos", { body: { id: randomUUID(), name: "Secret", sex: "male" } });
  const page = await openApp(user, "/geckos");
  await expect(page.getByText("Secret")).toBeVisible();

  await page.getByRole("tab", { name: "Me", exact: true }).click();
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Sign out" }).click();
  await signInWithProvider(page, "Google");
  await page.getByRole("switch", { name: "13 or older" }).click();
  await page.getByRole("button", { name: "Start keeping" }).click();
  await page.getByRole("tab", { name: "Geckos" }).click();

  await expect(page.getByText("Add your first gecko")).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.id);
  await expect(user.api.GET("/me")).rejects.toThrow("401");
});

test("a sign-out in airplane mode revokes the token once online", async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user, "/settings");
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
  await goOffline(page);
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByRole("button", { name: "Continue with Apple" })).toBeVisible();

  await goOnline(page);

  await expect(() => expect(user.api.GET("/me")).rejects.toThrow("401")).toPass();
});

test("deleting the account returns to Sign-in with a confirmation", async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user, "/settings/delete-account");

  await page.getByRole("textbox", { name: "Type your handle" }).fill(user.handle);
  await page.getByRole("button", { name: "Delete my account" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).click();

  await expect(page.getByText("Your account has been deleted")).toBeVisible();
  await expect(user.api.GET("/me")).rejects.toThrow("401");
});

test("a desktop window shows the app at phone size, and sign-in works in it", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto("/");
  const app = page.frameLocator("iframe");

  await signInWithProvider(page, "Google", app);

  await expect(app.getByRole("heading", { name: "Welcome to Crestkin" })).toBeVisible();
  expect(await page.locator("iframe").boundingBox()).toMatchObject({ width: 393, height: 852 });
});
