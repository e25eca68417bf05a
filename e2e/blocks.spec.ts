import type { Page } from "@playwright/test";

import { createUser, type TestUser } from "./support/api";
import { createComment, createPost } from "./support/posts";
import { expect, test } from "./support/test";

function followUser(follower: TestUser, { id }: TestUser) {
  return follower.api.PUT("/users/{id}/follow", { params: { path: { id } } });
}

async function confirmDialog(page: Page, name: string) {
  await page.getByRole("alertdialog").getByRole("button", { name }).click();
}

test("check 8: a block removes both keepers from each other's open app", async ({ openApp }) => {
  const [anna, ben] = await Promise.all([createUser("anna"), createUser("ben")]);
  await followUser(anna, ben);
  await createPost(ben, "Cheap hatchlings here");
  const annaPage = await openApp(anna);
  const benPage = await openApp(ben, `/keepers/${anna.id}`);
  await expect(benPage.getByRole("button", { name: "Message" })).toBeVisible();

  await annaPage.getByRole("button", { name: /^Options for .* post/ }).click();
  await annaPage.getByRole("button", { name: `Block @${ben.handle}` }).click();
  await confirmDialog(annaPage, "Block");

  await expect(annaPage.getByText("Follow keepers or post your first gecko")).toBeVisible();
  await expect(annaPage.getByText("Cheap hatchlings here")).toBeHidden();
  await expect(benPage.getByRole("button", { name: "Message" })).toBeHidden();
  await expect(benPage.getByText(`@${anna.handle}`)).toBeHidden();
  const message = { id: crypto.randomUUID(), recipientId: anna.id, text: "Hello?" };
  await expect(ben.api.POST("/messages", { body: message })).rejects.toThrow("recipient_not_found");
});

test("a blocked keeper's comment leaves a third keeper's open post", async ({ openApp }) => {
  const [anna, ben, cleo] = await Promise.all([createUser(), createUser(), createUser()]);
  const postId = await createPost(cleo, "First eggs of the year");
  await createComment(ben, postId, "Sell them to me");
  const page = await openApp(anna, `/posts/${postId}`);
  await expect(page.getByText("Sell them to me")).toBeVisible();
  await expect(page.getByLabel("1 comment")).toBeVisible();

  await ben.api.PUT("/users/{id}/block", { params: { path: { id: anna.id } } });

  await expect(page.getByLabel("0 comments")).toBeVisible();
  await expect(page.getByText("Sell them to me")).toBeHidden();
});

test("a blocked keeper is listed and can be unblocked", async ({ openApp }) => {
  const [anna, ben] = await Promise.all([createUser("anna"), createUser("ben")]);
  await anna.api.PUT("/users/{id}/block", { params: { path: { id: ben.id } } });
  const page = await openApp(anna, "/settings/blocked");

  await page.getByRole("button", { name: `Unblock @${ben.handle}` }).click();
  await confirmDialog(page, "Unblock");

  await expect(page.getByText("No blocked keepers")).toBeVisible();
});
