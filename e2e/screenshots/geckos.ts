import type { Page } from "@playwright/test";

import { createUser, signIn, type TestUser } from "../support/api";
import { apiUrl } from "../support/addresses";
import { createGecko } from "../support/gecko-records";
import { expect, goOffline, goOnline, test } from "../support/screenshot-test";

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true }).last();

async function findPublicGeckoId(owner: TestUser) {
  const { data } = await owner.api.GET("/geckos");
  return data?.items.find(({ status }) => status === "forBreeding")?.id;
}

test("collection", async ({ openApp, capture }) => {
  const page = await openApp(await signIn("fernhouse"), "/geckos");
  await expect(page.getByRole("radio", { name: /^All/ })).toBeVisible();
  await capture(page, "list");

  await getButton(page, /^Sort by/).click();
  await expect(page.getByRole("radio", { name: "Heaviest first" })).toBeInViewport();
  await capture(page, "sort");
  await page.getByRole("radio", { name: "ID code" }).click();

  await getButton(page, "Search").click();
  await page.getByRole("searchbox").fill("zebra");
  await expect(page.getByText("No gecko matches")).toBeVisible();
  await capture(page, "no-match");

  await page.getByRole("searchbox").fill("juniper");
  await getButton(page, /^Juniper/).click();
  await expect(page.getByText("Hatched")).toBeVisible();
  await capture(page, "detail");

  await getButton(page, "More options").click();
  await expect(getButton(page, "Delete gecko")).toBeVisible();
  await capture(page, "menu");
});

test("editor", async ({ openApp, capture }) => {
  const page = await openApp(await signIn("fernhouse"), "/geckos");
  await getButton(page, "Search").click();
  await page.getByRole("searchbox").fill("clover");
  await getButton(page, /^Clover/).click();
  await getButton(page, "Edit gecko").click();
  await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue("Clover");
  await capture(page, "editor");

  await page.getByRole("textbox", { name: "Notes" }).scrollIntoViewIfNeeded();
  await capture(page, "editor-end");

  await getButton(page, "Add trait").click();
  await expect(page.getByRole("checkbox", { name: "Lilly White" })).toBeInViewport();
  await capture(page, "trait-picker");

  await page.getByRole("searchbox").last().fill("Luwak line");
  await expect(getButton(page, /^Add “Luwak line”/)).toBeVisible();
  await capture(page, "trait-custom");

  await page.getByRole("checkbox", { name: "Luwak" }).click();
  await page.getByRole("searchbox").last().fill("Highway");
  await page.getByRole("checkbox", { name: "Highway", exact: true }).click();
  await getButton(page, "Done").click();
  await expect(page.getByRole("checkbox", { name: "Highway", exact: true })).toBeHidden();
  await page.getByText("share one gene").scrollIntoViewIfNeeded();
  await capture(page, "editor-genotype");
});

test("first gecko", async ({ openApp, capture }) => {
  const page = await openApp(await createUser(), "/geckos");
  await expect(getButton(page, "Add gecko")).toBeVisible();
  await capture(page, "empty");

  await getButton(page, "Add gecko").click();
  await getButton(page, "Save").click();
  await expect(page.getByText("Give your gecko a name.")).toBeVisible();
  await capture(page, "editor-error");

  await goOffline(page);
  await page.getByRole("textbox", { name: "Name" }).fill("Sir Reginald Fluffington the Third");
  await getButton(page, "Save").click();
  await expect(getButton(page, /Pending/)).toBeVisible();
  await capture(page, "list-offline");

  await getButton(page, /Pending/).click();
  await expect(page.getByText("No hatch date")).toBeVisible();
  await capture(page, "detail-offline");

  await page.route(`${apiUrl}/geckos`, (route) => route.abort());
  await goOnline(page);
  await expect(getButton(page, "Review")).toBeVisible({ timeout: 30_000 });
  await page.getByRole("radio", { name: "Lineage" }).click();
  await capture(page, "detail-not-sent");

  await page.route(`${apiUrl}/gecko-versions`, (route) => route.abort());
  await page.goto("/geckos");
  await expect(page.getByText("Couldn’t update your collection")).toBeVisible();
  await capture(page, "list-sync-failed");
});

test("confirmations", async ({ openApp, capture }) => {
  const user = await createUser();
  const geckoId = await createGecko(user);
  const page = await openApp(user, `/geckos/${geckoId}`);
  await getButton(page, "More options").click();
  await getButton(page, "Delete gecko").click();
  await expect(page.getByText("Delete Ember?")).toBeVisible();
  await capture(page, "delete-confirmation");

  await page.goto(`/gecko-editor?id=${geckoId}`);
  await page.getByRole("radio", { name: "For breeding" }).click();
  await expect(page.getByText("Make this gecko public?")).toBeVisible();
  await capture(page, "make-public-confirmation");
});

test("sibling with a deleted sire", async ({ openApp, capture }) => {
  const user = await createUser();
  const sireId = await createGecko(user, { name: "Basalt", sex: "male" });
  const damId = await createGecko(user, { name: "Mochi", sex: "female" });
  const geckoId = await createGecko(user, { sireId, damId });
  await user.api.DELETE("/geckos/{id}", { params: { path: { id: sireId } } });
  const page = await openApp(user, `/gecko-editor?siblingOfId=${geckoId}`);
  await expect(page.getByText("Ember’s sire can’t be linked")).toBeVisible();
  await capture(page, "editor-sibling");

  await page.goto(`/gecko-editor?sireId=${sireId}&damId=${damId}`);
  await getButton(page, "Sire, No longer available").scrollIntoViewIfNeeded();
  await capture(page, "editor-parent-unavailable");
});

test("tags", async ({ openApp, capture }) => {
  const user = await signIn("fernhouse");
  const page = await openApp(user, "/compose");
  await getButton(page, "Tag a gecko").click();
  await page.getByRole("checkbox", { name: /^Basalt/ }).click();
  await capture(page, "tag-picker");

  await page.route(`${apiUrl}/geckos/*/posts?*`, (route) => route.abort());
  await page.goto(`/geckos/${await findPublicGeckoId(user)}`);
  await getButton(page, "Retry").scrollIntoViewIfNeeded();
  await capture(page, "posts-failed");

  await page.unrouteAll();
  await getButton(page, "Retry").click();
  await expect(page.getByText("Couldn’t load the posts.")).toBeHidden();
  await capture(page, "posts");
});

test("another keeper's gecko", async ({ openApp, capture }) => {
  const geckoId = await findPublicGeckoId(await signIn("nordgeck"));
  const page = await openApp(await signIn("tom_k"), `/geckos/${geckoId}`);
  await expect(getButton(page, "Message")).toBeVisible();
  await capture(page, "detail-other");

  await page.goto("/geckos/unknown");
  await expect(page.getByText("This gecko isn’t here")).toBeVisible();
  await capture(page, "not-found");
});

test("another keeper's gecko, loading and failure", async ({ openApp, capture }) => {
  const { promise: isReleased, resolve: releaseResponse } = Promise.withResolvers<void>();
  const geckoId = await findPublicGeckoId(await signIn("nordgeck"));
  const page = await openApp(await signIn("tom_k"), `/geckos/${geckoId}`, {
    prepare: (newPage) =>
      newPage.route(`${apiUrl}/geckos/${geckoId}`, (route) => isReleased.then(() => route.abort())),
  });
  await expect(page.getByRole("progressbar").last()).toBeVisible();
  await capture(page, "detail-loading");

  releaseResponse();
  await expect(getButton(page, "Retry")).toBeVisible();
  await capture(page, "detail-error");
});

test("loading and failure", async ({ openApp, capture }) => {
  const { promise: isReleased, resolve: releaseResponse } = Promise.withResolvers<void>();
  const page = await openApp(await signIn("cheapcrests"), "/geckos", {
    prepare: (newPage) =>
      newPage.route(`${apiUrl}/gecko-versions`, (route) => isReleased.then(() => route.abort())),
  });
  await expect(page.getByRole("progressbar")).toBeVisible();
  await capture(page, "loading");

  releaseResponse();
  await expect(getButton(page, "Retry")).toBeVisible();
  await capture(page, "error");

  await page.unrouteAll();
  await getButton(page, "Retry").click();
  await expect(page.getByRole("radio", { name: /^All/ })).toBeVisible();
  await capture(page, "read-only");

  await getButton(page, /^Brie/).click();
  await expect(page.getByText("Hatched")).toBeVisible();
  await capture(page, "detail-read-only");
});
