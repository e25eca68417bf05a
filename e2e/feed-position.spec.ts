import type { Page } from "@playwright/test";

import { uploadPhoto } from "./support/api";
import { createAuthorAndFollower, createPost } from "./support/posts";
import { expect, test } from "./support/test";

/** Returns an author with `postCount` posts, of which "Row 1" is the newest, and their follower. */
async function createFeed(postCount: number) {
  const { author, follower } = await createAuthorAndFollower();
  const photoKeys = [await uploadPhoto(author)];
  for (let row = postCount; row > 0; row--) await createPost(author, `Row ${row}`, photoKeys);
  return { author, follower };
}

async function scrollToRow(page: Page, row: number) {
  const caption = page.getByText(`Row ${row}`, { exact: true });
  await expect(page.getByText("Row 1", { exact: true })).toBeVisible();
  await expect(async () => {
    await page
      .getByRole("article")
      .first()
      .evaluate((article) => {
        let list = article.parentElement;
        while (list && getComputedStyle(list).overflowY !== "auto") list = list.parentElement;
        list?.scrollBy(0, innerHeight * 0.8);
      });
    await expect(caption).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  return caption;
}

test("a new post and a late photo move nothing for a reader at row 30", async ({ openApp }) => {
  const { author, follower } = await createFeed(35);
  const photos = Promise.withResolvers<void>();
  const page = await openApp(follower, "/", {
    prepare: (page) =>
      page.route("**/media/**", (route) => photos.promise.then(() => route.continue())),
  });
  const caption = await scrollToRow(page, 30);
  const expectedBox = await caption.boundingBox();

  await createPost(author, "New");
  photos.resolve();

  await expect(page.getByRole("button", { name: "1 new post" })).toBeVisible();
  const photo = page.getByRole("article").filter({ has: caption }).locator("img[src*='/media/']");
  await expect(photo).not.toHaveJSProperty("naturalWidth", 0);
  expect(await caption.boundingBox()).toEqual(expectedBox);
  expect(await page.getByRole("article").count()).toBeLessThan(12);
});

test("the active tab returns to the top past rows whose height has changed", async ({
  openApp,
}) => {
  const page = await openApp((await createFeed(12)).follower);
  await scrollToRow(page, 10);
  await page.setViewportSize({ width: 320, height: 852 });

  await page.getByRole("tab", { name: "Feed" }).click();

  await expect(page.getByText("Your story")).toBeInViewport();
});
