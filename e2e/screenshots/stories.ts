import { randomUUID } from "node:crypto";

import { apiUrl } from "../support/addresses";
import { createUser, PHOTO_PATHS, signIn } from "../support/api";
import { captureListStates } from "../support/list-states";
import { createAuthorAndFollower, createStory, pickGalleryPhotos } from "../support/posts";
import { expect, goOffline, goOnline, test } from "../support/screenshot-test";

async function openStory(openApp, viewerHandle, authorHandle) {
  const [viewer, author] = [await signIn(viewerHandle), await signIn(authorHandle)];
  const page = await openApp(viewer, `/stories/${author.id}`);
  await page.getByRole("button", { name: "Pause" }).click();
  return page;
}

test("a keeper's story", async ({ openApp, capture }) => {
  const page = await openStory(openApp, "tom_k", "seoulcrest");
  await capture(page, "viewer");

  await page.getByRole("button", { name: "More options" }).click();
  await expect(page.getByRole("button", { name: /^Report/ })).toBeVisible();
  await capture(page, "menu");
});

test("own story", async ({ openApp, capture }) => {
  await capture(await openStory(openApp, "fernhouse", "fernhouse"), "own");
});

test("an ended story", async ({ openApp, capture }) => {
  const page = await openApp(await signIn("tom_k"), `/stories/${randomUUID()}`);
  await expect(page.getByText("This story has ended")).toBeVisible();
  await capture(page, "ended");
});

test("the viewer while it loads, has failed and is offline", async ({ openApp, capture }) => {
  const user = await signIn("tom_k");
  await captureListStates({
    urlPattern: `${apiUrl}/stories`,
    openList: (prepare) => openApp(user, `/stories/${user.id}`, { prepare }),
    capture,
  });
});

test("a suspended keeper", async ({ openApp, capture }) => {
  await capture(await openStory(openApp, "cheapcrests", "tom_k"), "read-only");
});

test("a failed photo and a long caption", async ({ openApp, capture }) => {
  const { author, follower } = await createAuthorAndFollower();
  const text =
    "First clutch of the season, laid overnight in the moss box. Thanks @mossy for the tips! #eggwatch example.com/incubation";
  await createStory(author, 2, text);
  const page = await openApp(follower, `/stories/${author.id}`, {
    prepare: (page) => page.route("**/media/**", (route) => route.abort()),
  });
  await page.getByRole("button", { name: "Pause" }).click();
  await expect(page.getByText("Couldn’t load this photo.")).toBeVisible();
  await capture(page, "photo-error");

  await page.unrouteAll();
  await page.getByRole("button", { name: "Retry" }).click();
  await page.getByRole("textbox").fill("Congratulations!");
  await capture(page, "reply");
});

test("the pending and not-sent ring", async ({ openApp, capture }) => {
  const page = await openApp(await createUser());
  await page.getByRole("button", { name: "Add to your story" }).click();
  await pickGalleryPhotos(page, [PHOTO_PATHS[0]]);
  await expect(page.getByText("1 of 10")).toBeVisible();
  await page
    .getByRole("textbox", { name: "Caption" })
    .fill("Two years old today, and she still has her tail. Thanks @mossy! #redharlequin ");
  await capture(page, "composer");

  await goOffline(page);
  await page.getByRole("button", { name: "Share", exact: true }).click();
  await expect(page.getByText("Waiting…")).toBeVisible();
  await capture(page, "ring-pending");

  await page.route(`${apiUrl}/posts`, (route) => route.abort());
  await goOnline(page);
  await expect(page.getByText("Not sent", { exact: true })).toBeVisible({ timeout: 30_000 });
  await capture(page, "ring-not-sent");
});
