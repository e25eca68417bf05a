import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { uploadPhoto, type TestUser } from "./api";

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
