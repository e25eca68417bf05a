import { randomUUID } from "node:crypto";

import { createUser, PHOTO_PATHS, uploadPhoto } from "./support/api";
import { expect, test } from "./support/test";

const HOUR_MS = 60 * 60 * 1000;

async function createStory(author, photoCount = 1) {
  const photoKeys = await Promise.all(
    PHOTO_PATHS.slice(0, photoCount).map((photoPath) => uploadPhoto(author, photoPath)),
  );
  await author.api.POST("/posts", { body: { id: randomUUID(), kind: "story", photoKeys } });
}

async function createAuthorAndFollower() {
  const [author, follower] = [await createUser("author"), await createUser("follower")];
  await follower.api.PUT("/users/{id}/follow", { params: { path: { id: author.id } } });
  return { author, follower };
}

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

  await getBubble(page, author).click();
  await page.getByRole("button", { name: "Next photo" }).click();
  await expect(page.getByRole("progressbar", { name: "Photo 2 of 2" })).toBeVisible();
  await expect(getBubble(page, author, "seen")).toBeVisible();

  await expect(getBubble(await openApp(follower), author, "seen")).toBeVisible();
});
