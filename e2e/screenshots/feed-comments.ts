import { randomUUID } from "node:crypto";

import { apiUrl } from "../support/addresses";
import { createUser, signIn, type TestUser } from "../support/api";
import { captureListStates } from "../support/list-states";
import { createComment, createPost } from "../support/posts";
import { expect, goOffline, goOnline, test } from "../support/screenshot-test";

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

test("a post while it loads, has failed and is offline", async ({ openApp, capture }) => {
  const user = await signIn("hudson_herps");
  const { id } = await findShedPost(user);
  await captureListStates({
    urlPattern: `${apiUrl}/posts/${id}`,
    openList: (prepare) => openApp(user, `/posts/${id}`, { prepare }),
    capture: (page, state) => capture(page, `post-${state}`),
  });
});

test("a suspended keeper reads a post", async ({ openApp, capture }) => {
  const user = await signIn("cheapcrests");
  const page = await openApp(user, `/posts/${(await findShedPost(user)).id}`);
  await expect(page.getByText(/Ten minutes in a tub/)).toBeAttached();
  await capture(page, "post-read-only");
});

test("unsent and refused edits", async ({ openApp, capture }) => {
  test.slow();
  const user = await createUser("juniper");
  const postId = await createPost(user, "First shed in the new vivarium.");
  const page = await openApp(user, `/posts/${postId}`);
  const getButton = (name: string | RegExp) => page.getByRole("button", { name, exact: true });
  await expect(page.getByText("No comments yet")).toBeVisible();
  await capture(page, "post-no-comments");

  await createComment(user, postId, "All toes are claer.");
  await getButton(/^Options for .* comment$/).click();
  await getButton("Edit comment").click();
  await expect(page.getByRole("textbox")).toHaveValue("All toes are claer.");
  await page.getByRole("textbox").fill("All toes are clear. #shedding ");
  await capture(page, "comment-editing");

  await goOffline(page);
  await getButton("Save").click();
  await getButton("Like").click();
  await getButton("More options").click();
  await getButton("Edit post").click();
  await page.getByRole("textbox", { name: "Caption" }).fill("A clean first shed.");
  await getButton("Save").click();
  await expect(page.getByRole("status").filter({ hasText: "Your edit" })).toHaveCount(2);
  await capture(page, "edits-pending");

  await page.goto("/outbox");
  await expect(page.getByText("Edit to your post")).toBeVisible();
  await capture(page, "outbox-waiting");

  await page.goto(`/posts/${postId}`);
  await page.route(`${apiUrl}/comments/*`, (route) =>
    route.fulfill({
      status: 404,
      headers: { "Access-Control-Allow-Origin": "*" },
      json: { code: "not_found" },
    }),
  );
  await goOnline(page);
  await getButton("Edit draft").scrollIntoViewIfNeeded();
  await capture(page, "comment-edit-refused");
});
