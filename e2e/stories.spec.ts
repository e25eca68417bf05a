import { createUser, PHOTO_PATHS } from "./support/api";
import { createAuthorAndFollower, createStory, pickGalleryPhotos } from "./support/posts";
import { expect, goOffline, goOnline, test } from "./support/test";

const HOUR_MS = 60 * 60 * 1000;

function getBubble(page, author, state = "new") {
  return page.getByRole("button", { name: `Story by ${author.handle}, ${state}` });
}

test("check 10: a story leaves the strip after 25 hours", async ({ openApp, advanceClock }) => {
  const { author, follower } = await createAuthorAndFollower();
  await createStory(author);
  const page = await openApp(follower);
  await expect(getBubble(page, author)).toBeVisible();

  await advanceClock(25 * HOUR_MS);
  const storiesResponse = page.waitForResponse("**/stories");
  await page.reload();
  await storiesResponse;

  await expect(page.getByRole("button", { name: "Your story", exact: true })).toBeVisible();
  await expect(getBubble(page, author)).toBeHidden();
});

test("a story that was tapped through is seen on another device", async ({ openApp }) => {
  const { author, follower } = await createAuthorAndFollower();
  await createStory(author, 2);
  const page = await openApp(follower);

  const lastView = page.waitForResponse(
    (response) => response.request().postData() === '{"seenPhotoCount":2}',
  );
  await getBubble(page, author).click();
  await page.getByRole("button", { name: "Next photo" }).click();
  await expect(page.getByRole("progressbar", { name: "Photo 2 of 2" })).toBeVisible();
  await lastView;

  await expect(getBubble(await openApp(follower), author, "seen")).toBeVisible();
});

async function openStory(openApp, photoCount) {
  const { author, follower } = await createAuthorAndFollower();
  await createStory(author, photoCount);
  const page = await openApp(follower);
  await getBubble(page, author).click();
  await page.getByRole("button", { name: "Pause" }).click();
  await page.mouse.move(250, 300);
  return page;
}

test("holding the photo hides the controls, and releasing it does not advance", async ({
  openApp,
}) => {
  const page = await openStory(openApp, 2);
  const progress = page.getByRole("progressbar", { name: "Photo 1 of 2" });

  await page.mouse.down();
  await expect
    .poll(() => progress.evaluate((bar) => bar.checkVisibility({ opacityProperty: true })))
    .toBe(false);
  await page.mouse.up();

  await expect
    .poll(() => progress.evaluate((bar) => bar.checkVisibility({ opacityProperty: true })))
    .toBe(true);
});

test("swiping down closes the viewer", async ({ openApp }) => {
  const page = await openStory(openApp, 3);

  await page.mouse.down();
  await page.mouse.move(250, 600, { steps: 10 });
  await page.mouse.up();

  await expect(page).toHaveURL("/");
});

test("cancelling the menu resumes the story", async ({ openApp }) => {
  const page = await openStory(openApp, 2);

  await page.getByRole("button", { name: "More options" }).click();
  await page.getByRole("button", { name: "Cancel" }).click();

  await expect(page.getByRole("button", { name: "Pause" })).toBeVisible();
});

test("a story shared offline is sent on reconnect, and can be deleted", async ({ openApp }) => {
  const author = await createUser();
  const page = await openApp(author);
  await page.getByRole("button", { name: "Add to your story" }).click();
  await goOffline(page);
  await pickGalleryPhotos(page, PHOTO_PATHS.slice(0, 2));
  await expect(page.getByText("2 of 10")).toBeVisible();
  await page.getByRole("button", { name: "Share", exact: true }).click();
  await expect(page.getByRole("button", { name: "Your story, Waiting…" })).toBeVisible();

  await goOnline(page);
  await page.getByRole("button", { name: "Your story", exact: true }).click();
  await page.getByRole("button", { name: "More options" }).click();
  await page.getByRole("button", { name: "Delete story" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).click();

  await expect(page).toHaveURL("/");
  expect((await author.api.GET("/stories")).data?.items).toEqual([]);
});
