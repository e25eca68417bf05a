import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { PHOTO_PATHS, type TestUser } from "./api";

export async function sendApiMessage(sender: TestUser, recipient: TestUser, text: string) {
  await sender.api.POST("/messages", {
    body: { id: randomUUID(), recipientId: recipient.id, text },
  });
}

export function getMessageInput(page: Page) {
  return page.getByRole("textbox", { name: "Message", exact: true });
}

/** Types `text` into the open chat and sends it. */
export async function sendChatMessage(page: Page, text: string) {
  await getMessageInput(page).fill(text);
  await page.getByRole("button", { name: "Send", exact: true }).click();
}

export async function attachChatPhoto(page: Page) {
  await page.getByRole("button", { name: "Add a photo" }).click();
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Gallery" }).click();
  await (await fileChooser).setFiles(PHOTO_PATHS[0]);
  await page.getByRole("button", { name: "Remove photo 1" }).waitFor();
}
