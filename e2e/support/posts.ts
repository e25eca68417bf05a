import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { createUser, PHOTO_PATHS, uploadPhoto, type TestUser } from "./api";

export async function createAuthorAndFollower() {
  const [author, follower] = await Promise.all([createUser("author"), createUser("follower")]);
  await follower.api.PUT("/users/{id}/follow", { params: { path: { id: author.id } } });
  return { author, follower };
}

export async function createStory(author: TestUser, photoCount = 1, text = ""): Promise<void> {
  const photoKeys = await Promise.all(
    PHOTO_PATHS.slice(0, photoCount).map((photoPath) => uploadPhoto(author, photoPath)),
  );
  await author.api.POST("/posts", { body: { id: randomUUID(), kind: "story", text, photoKeys } });
}

/** Returns the post's id. */
export async function createPost(
  author: TestUser,
  text: string,
  photoKeys?: string[],
): Promise<string> {
  const body = { id: randomUUID(), text, photoKeys: photoKeys ?? [await uploadPhoto(author)] };
  await author.api.POST("/posts", { body });
  return body.id;
}

export async function createComment(
  author: TestUser,
  postId: string,
  text: string,
): Promise<string> {
  const body = { id: randomUUID(), text };
  await author.api.POST("/posts/{id}/comments", { params: { path: { id: postId } }, body });
  return body.id;
}

export async function pickGalleryPhotos(page: Page, photoPaths: readonly string[]): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Gallery", exact: true }).click();
  await (await fileChooser).setFiles(photoPaths);
}
