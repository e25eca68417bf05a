import type { Page } from "@playwright/test";

import { createUser, PHOTO_PATHS } from "./support/api";
import { pickGalleryPhotos } from "./support/posts";
import { expect, test } from "./support/test";

const getTile = (page: Page, position: number) =>
  page.getByRole("button", { name: `Options for photo ${position} of` });

/** Lifts the first photo with a long press, and returns its image source. */
async function liftFirstPhoto(page: Page) {
  const tile = getTile(page, 1);
  const source = await tile.locator("img").getAttribute("src");
  const restingBox = await tile.boundingBox();
  await tile.hover();
  await page.mouse.down();
  await expect.poll(() => tile.boundingBox()).not.toEqual(restingBox);
  return source ?? "";
}

test("dragging a photo changes its position", async ({ openApp }) => {
  const page = await openApp(await createUser(), "/compose");
  await pickGalleryPhotos(page, PHOTO_PATHS.slice(0, 2));

  const draggedSource = await liftFirstPhoto(page);
  await page.mouse.move(250, 260, { steps: 8 });
  await page.mouse.up();

  await expect(getTile(page, 2).locator("img")).toHaveAttribute("src", draggedSource);
  await expect(page.getByText("Move later")).toBeHidden();
});

test("holding a photo at the edge scrolls the row to its end", async ({ openApp }) => {
  const page = await openApp(await createUser(), "/compose");
  await pickGalleryPhotos(page, [...PHOTO_PATHS, ...PHOTO_PATHS]);

  const draggedSource = await liftFirstPhoto(page);
  await page.mouse.move(385, 260, { steps: 8 });
  await expect(getTile(page, 6)).toBeInViewport({ ratio: 1 });
  await page.mouse.up();

  await expect(getTile(page, 6).locator("img")).toHaveAttribute("src", draggedSource);
});
