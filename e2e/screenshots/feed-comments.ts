import { randomUUID } from "node:crypto";

import { signIn, type TestUser } from "../support/api";
import { expect, goOffline, test } from "../support/screenshot-test";

async function findShedPost(user: TestUser) {
  const params = { path: { tag: "shedding" } };
  const post = (await user.api.GET("/hashtags/{tag}/posts", { params })).data?.items[0];
  if (!post) throw new Error("The sample data has no post with the hashtag #shedding");
  return post;
}

test("post and comments", async ({ openApp, capture }) => {
  const user = await signIn("hudson_herps");
  const post = await findShedPost(user);
  await user.api.DELETE("/users/{id}/follow", { params: { path: { id: post.authorId } } });
  const page = await openApp(user, `/posts/${post.id}`);
  await expect(page.getByText(/Ten minutes in a tub/)).toBeVisible();
  await capture(page, "post");

  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 480);
  await page.getByRole("button", { name: "Reply to nordgeck" }).click();
  await page.getByRole("textbox").fill("@nordgeck good tip. Ask @");
  await expect(page.getByRole("button", { name: /^@tom_k/ })).toBeVisible();
  await capture(page, "comment-reply");

  await page
    .getByRole("textbox")
    .fill("@nordgeck good tip. The nostrils are worth a look as well.");
  await goOffline(page);
  await page.getByRole("button", { name: "Send comment" }).click();
  await expect(page.getByText("Sends when you’re back online")).toBeInViewport();
  await capture(page, "comment-pending");

  await page.getByRole("button", { name: "Options for nordgeck’s comment" }).click();
  await expect(page.getByText("Copy text")).toBeInViewport();
  await capture(page, "comment-menu");
});

test("linked comment, editing and saved posts", async ({ openApp, capture }) => {
  const user = await signIn("tom_k");
  const post = await findShedPost(user);
  const { data } = await user.api.GET("/posts/{id}", { params: { path: { id: post.id } } });
  const page = await openApp(user, `/posts/${post.id}?commentId=${data?.comments.items[2]?.id}`);
  await expect(page.getByText(/If a toe ever looks dark/)).toBeInViewport();
  await capture(page, "comment-linked");

  await page.getByRole("button", { name: "More options" }).click();
  await page.getByRole("button", { name: "Edit post" }).click();
  await expect(page.getByRole("textbox", { name: "Caption" })).toBeVisible();
  await capture(page, "edit-post");

  await page.goto("/saved");
  await expect(page.getByRole("article").first()).toBeVisible();
  await capture(page, "saved");

  await page.goto(`/posts/${randomUUID()}`);
  await expect(page.getByText("This post isn’t available")).toBeVisible();
  await capture(page, "post-not-found");
});
