import { apiUrl } from "../support/addresses";
import { createUser, signIn } from "../support/api";
import { expect, goOffline, test } from "../support/screenshot-test";

test("requests and items", async ({ openApp, capture }) => {
  const page = await openApp(await signIn("fernhouse"), "/activity");
  await expect(page.getByText("Needs your answer")).toBeVisible();
  await expect(page.getByRole("heading", { name: "Today" })).toBeAttached();
  await capture(page, "requests");

  await page
    .getByRole("heading", { name: "Today" })
    .evaluate((heading) => heading.scrollIntoView());
  await capture(page, "items");

  await goOffline(page);
  await expect(page.getByRole("status").getByText("You’re offline")).toBeVisible();
  await capture(page, "offline");
});

test("a suspended keeper", async ({ openApp, capture }) => {
  const page = await openApp(await signIn("cheapcrests"), "/activity");
  await expect(page.getByText("A moderator suspended your account.")).toBeVisible();
  await capture(page, "suspended");
});

test("loading, error and empty", async ({ openApp, capture }) => {
  const heldRoutes = [];
  const page = await openApp(await createUser(), "/activity", {
    prepare: (newPage) =>
      newPage.route(`${apiUrl}/activity`, (route) => heldRoutes.push(route), { times: 1 }),
  });
  await expect.poll(() => heldRoutes.length).toBe(1);
  await capture(page, "loading");

  await heldRoutes[0].fulfill({ status: 400, headers: { "Access-Control-Allow-Origin": "*" } });
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await capture(page, "error");

  await page.getByRole("button", { name: "Retry" }).click();
  await expect(page.getByText("Nothing yet")).toBeVisible();
  await capture(page, "empty");
});
