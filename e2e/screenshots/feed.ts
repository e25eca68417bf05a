import type { Page } from "@playwright/test";

import { apiUrl } from "../support/addresses";
import { createUser, PHOTO_PATHS, signIn } from "../support/api";
import { captureListStates } from "../support/list-states";
import { createPost, pickGalleryPhotos } from "../support/posts";
import { expect, goOffline, goOnline, test } from "../support/screenshot-test";

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true }).first();

test("feed", async ({ openApp, capture }) => {
  const page = await openApp(await signIn("tom_k"));
  await expect(page.getByText(/passed 40 g today/)).toBeVisible();
  await capture(page, "feed");

  await getButton(page, "Options for Fernhouse Geckos’s post").click();
  await expect(page.getByText("Copy link")).toBeInViewport();
  await capture(page, "post-menu");
  await getButton(page, "Cancel").click();

  const author = await signIn("mossy");
  const postId = await createPost(author, "Night shift.");
  await expect(getButton(page, "1 new post")).toBeVisible();
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 1750);
  await expect(getButton(page, "Show more text")).toBeAttached();
  await capture(page, "feed-new-posts");
  await author.api.DELETE("/posts/{id}", { params: { path: { id: postId } } });
  await page.getByRole("tab", { name: "Feed" }).click();

  await page.getByRole("link", { name: "#lillywhite" }).click();
  await expect(
    page
      .getByText(/Rappel/)
      .or(page.getByText(/Lilly White ×/))
      .last(),
  ).toBeAttached();
  await capture(page, "hashtag");
  await getButton(page, /^\d+ likes$/).click();
  await expect(page.getByRole("button", { name: /^Follow/ }).first()).toBeVisible();
  await capture(page, "likes");
});

test("empty feed", async ({ openApp, capture }) => {
  const page = await openApp(await createUser("newcomer"));
  await expect(page.getByRole("button", { name: /^Follow / }).first()).toBeVisible();
  await capture(page, "feed-empty");

  await page.goto("/saved");
  await expect(page.getByText("Nothing saved yet")).toBeVisible();
  await capture(page, "saved-empty");

  await page.goto("/hashtags/newmorph");
  await expect(page.getByText("Be the first to use it.")).toBeVisible();
  await capture(page, "hashtag-empty");
});

test("likes states", async ({ openApp, capture }) => {
  const user = await createUser();
  const path = `/posts/${await createPost(user, "First shed.")}/likes`;
  const page = await openApp(user, path);
  await expect(page.getByText("No likes yet")).toBeVisible();
  await capture(page, "likes-empty");

  await captureListStates({
    urlPattern: `${apiUrl}${path}*`,
    openList: (prepare) => openApp(user, path, { prepare }),
    capture: (page, state) => capture(page, `likes-${state}`),
  });
});

test("loading and error", async ({ openApp, capture }) => {
  const { promise: failure, resolve: startFailing } = Promise.withResolvers<void>();
  const page = await openApp(await signIn("fernhouse"), "/", {
    prepare: (page) => page.route(`${apiUrl}/feed*`, (route) => failure.then(() => route.abort())),
  });
  await expect(page.getByText("Your story")).toBeVisible();
  await capture(page, "feed-loading");

  startFailing();
  await expect(getButton(page, "Retry")).toBeVisible();
  await capture(page, "feed-error");
});

test("suspended", async ({ openApp, capture }) => {
  const page = await openApp(await signIn("cheapcrests"));
  await expect(page.getByRole("article").first()).toBeVisible();
  await capture(page, "feed-read-only");
});

test("composer and outbox", async ({ openApp, capture }) => {
  test.slow();
  const page = await openApp(await signIn("fernhouse"));
  await getButton(page, "New post").click();
  await getButton(page, "Share").click();
  await expect(page.getByText("Add at least one photo.")).toBeVisible();
  await capture(page, "composer-empty");

  await pickGalleryPhotos(page, PHOTO_PATHS);
  await expect(page.getByText("3 of 10")).toBeVisible();
  await getButton(page, "Add a description to photo 1").click();
  await page.getByRole("textbox", { name: "Description" }).fill("A red gecko on a leaf");
  await capture(page, "composer-description");
  await getButton(page, "Done").click();
  await page
    .getByRole("textbox", { name: "Caption" })
    .fill("Two years old today. From 1.8 g to 44 g, and she still has her tail. Thanks @mo");
  await expect(page.getByRole("button", { name: /^@mossy/ })).toBeVisible();
  await capture(page, "composer");
  await page.getByRole("button", { name: /^@mossy/ }).click();

  await getButton(page, "Options for photo 2 of 3").click();
  await expect(page.getByText("Move later")).toBeInViewport();
  await capture(page, "composer-photo-menu");
  await getButton(page, "Cancel").click();

  await getButton(page, "Close").click();
  await expect(page.getByText("Keep draft", { exact: true })).toBeInViewport();
  await capture(page, "composer-leave");
  await getButton(page, "Cancel").click();

  await goOffline(page);
  await expect(page.getByText(/Share now/)).toBeVisible();
  await capture(page, "composer-offline");
  await getButton(page, "Share").click();
  await expect(page.getByText("Sends when you’re back online")).toBeVisible();
  await capture(page, "feed-offline-pending");

  await page.route(`${apiUrl}/posts`, (route) =>
    route.fulfill({ status: 503, headers: { "Access-Control-Allow-Origin": "*" } }),
  );
  await goOnline(page);
  await expect(page.getByRole("progressbar", { name: "Uploading" })).toBeVisible();
  await capture(page, "feed-uploading");
  await expect(page.getByText("Not sent", { exact: true })).toBeVisible({ timeout: 30_000 });
  await capture(page, "feed-not-sent");

  await page.getByText("1 item wasn’t sent").click();
  await expect(page.getByText("Post with 3 photos")).toBeVisible();
  await capture(page, "outbox");

  await page.route(`${apiUrl}/posts`, (route) =>
    route.fulfill({
      status: 422,
      headers: { "Access-Control-Allow-Origin": "*" },
      json: { code: "tagged_gecko_not_owned" },
    }),
  );
  await getButton(page, "Retry").click();
  await expect(getButton(page, "Edit draft")).toBeVisible();
  await capture(page, "outbox-draft");

  await getButton(page, "Edit draft").click();
  await expect(page.getByText("3 of 10")).toBeVisible();
  await capture(page, "composer-refused");
  await getButton(page, "Close").click();

  await getButton(page, "Discard").click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Discard" }).click();
  await expect(page.getByText("Everything is sent")).toBeVisible();
  await capture(page, "outbox-empty");
});
