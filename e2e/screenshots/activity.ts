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
  const { promise: isReleased, resolve: releaseRequests } = Promise.withResolvers();
  const failure = { status: 400, headers: { "Access-Control-Allow-Origin": "*" } };
  const page = await openApp(await createUser(), "/activity", {
    prepare: (newPage) =>
      newPage.route(`${apiUrl}/activity`, (route) => isReleased.then(() => route.fulfill(failure))),
  });
  await expect(page.getByRole("progressbar").first()).toBeVisible();
  await capture(page, "loading");

  releaseRequests();
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await capture(page, "error");

  await page.unroute(`${apiUrl}/activity`);
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(page.getByText("Nothing yet")).toBeVisible();
  await capture(page, "empty");
});
