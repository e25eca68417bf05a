import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { createUser, PHOTO_PATHS, uploadPhoto } from "../support/api";
import { createGecko } from "../support/gecko-records";
import { pickGalleryPhotos } from "../support/posts";
import { expect, test } from "../support/screenshot-test";

const getButton = (page: Page, name: string) => page.getByRole("button", { name, exact: true });

async function expectCameraNotice(page: Page) {
  await expect(getButton(page, "Use gallery")).toBeInViewport();
  await expect(getButton(page, "Open Settings")).toBeInViewport();
}

test("camera denied", async ({ openApp, capture }) => {
  const page = await openApp(await createUser(), "/compose");
  await getButton(page, "Camera").click();
  await expectCameraNotice(page);
  await capture(page, "composer-camera-denied");

  await page.goto("/gecko-editor");
  await pickGalleryPhotos(page, PHOTO_PATHS.slice(0, 2));
  await expect(page.getByText("2 of 10")).toBeVisible();
  await getButton(page, "Camera").click();
  await expectCameraNotice(page);
  await capture(page, "editor-camera-denied");

  await page.goto("/edit-profile");
  await getButton(page, "Add photo").click();
  await expect(getButton(page, "Take photo")).toBeInViewport();
  await capture(page, "avatar-menu");
  await getButton(page, "Take photo").click();
  await expectCameraNotice(page);
  await capture(page, "avatar-camera-denied");
});

test("viewer", async ({ openApp, capture }) => {
  const user = await createUser();
  const uploadPhotos = () => Promise.all(PHOTO_PATHS.map((path) => uploadPhoto(user, path)));
  const photoKeys = await uploadPhotos();
  const page = await openApp(user, `/geckos/${await createGecko(user, { photoKeys })}`);
  await getButton(page, "Photo 1 of 3").click();
  await expect(getButton(page, "Next photo")).toBeVisible();
  await capture(page, "viewer");

  const description =
    "A red harlequin crested gecko, fired up, on a cork branch beside a pothos leaf. Her cream " +
    "pinstripe runs unbroken from the crest to the base of the tail.";
  const post = {
    id: randomUUID(),
    text: "Fired up.",
    photoKeys: await uploadPhotos(),
    photoDescriptions: [description, "", ""],
  };
  await user.api.POST("/posts", { body: post });
  await page.goto(`/posts/${post.id}`);
  await getButton(page, description).click();
  await expect(page.getByText(description)).toBeVisible();
  await capture(page, "viewer-description");
});
