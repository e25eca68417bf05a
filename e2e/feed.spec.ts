import type { Page } from "@playwright/test";

import { createUser, PHOTO_PATHS, uploadPhoto } from "./support/api";
import {
  createAuthorAndFollower,
  createComment,
  createPost,
  pickGalleryPhotos,
} from "./support/posts";
import { expect, goOffline, goOnline, test } from "./support/test";

function waitForStoredText(page: Page, text: string) {
  return page.waitForFunction(
    (text) => Object.values(localStorage).some((value) => value.includes(text)),
    text,
  );
}

test("check 7: a post with two photos reaches a follower live, with its comment", async ({
  openApp,
}) => {
  const { author, follower } = await createAuthorAndFollower();
  const [authorPage, followerPage] = await Promise.all([openApp(author), openApp(follower)]);
  await expect(followerPage.getByText("Follow keepers or post your first gecko")).toBeVisible();

  await authorPage.getByRole("button", { name: "New post" }).click();
  await pickGalleryPhotos(authorPage, PHOTO_PATHS.slice(0, 2));
  await expect(authorPage.getByText("2 of 10")).toBeVisible();
  await authorPage.getByRole("textbox", { name: "Caption" }).fill("Fired up tonight");
  await authorPage.getByRole("button", { name: "Share", exact: true }).click();

  await followerPage.getByRole("button", { name: "1 new post" }).click();
  const post = followerPage.getByRole("article").filter({ hasText: "Fired up tonight" });
  await expect(post.getByText("1 / 2")).toBeVisible();
  await post.getByRole("button", { name: "0 comments" }).click();
  await followerPage.getByRole("textbox", { name: "Add a comment…" }).fill("What a colour");
  await followerPage.getByRole("button", { name: "Send comment" }).click();
  await expect(
    followerPage.getByRole("button", { name: `Reply to ${follower.handle}` }),
  ).toBeVisible();
  await followerPage.getByRole("button", { name: "Back" }).click();

  await expect(post.getByRole("button", { name: "1 comment" })).toBeVisible();
  await expect(authorPage.getByRole("button", { name: "1 comment" })).toBeVisible();
});

test("posts that arrive offline leave the feed still, then show once and in order", async ({
  openApp,
}) => {
  const { author, follower } = await createAuthorAndFollower();
  const photoKeys = [await uploadPhoto(author)];
  for (let index = 0; index < 3; index++) await createPost(author, `Old ${index}`, photoKeys);
  const page = await openApp(follower);
  const readPost = page.getByText("Old 1");
  await readPost.scrollIntoViewIfNeeded();
  await goOffline(page);
  await expect(page.getByText(/You’re offline/)).toBeAttached();

  for (let index = 0; index < 45; index++) await createPost(author, `New ${index}`, photoKeys);
  await goOnline(page);
  const pill = page.getByRole("button", { name: "20+ new posts" });
  await expect(pill).toBeVisible();
  await expect(readPost).toBeInViewport();
  await pill.click();
  await expect(page.getByText("New 44")).toBeInViewport();

  // Rows are recycled, so each is recorded with its position in the scrolled content.
  const textsByOffset = new Map<number, string>();
  await expect(async () => {
    const rows = await page.getByText(/^(New|Old) \d+$/).evaluateAll((elements) => {
      let list = elements[0]?.closest("[role=article], article")?.parentElement;
      while (list && getComputedStyle(list).overflowY !== "auto") list = list.parentElement;
      const scrollTop = list?.scrollTop ?? 0;
      const visibleRows = elements
        .map((element) => ({ top: element.getBoundingClientRect().top, text: element.textContent }))
        .filter(({ top }) => top > 0 && top < innerHeight);
      list?.scrollBy(0, innerHeight * 0.8);
      return visibleRows.map(({ top, text }) => ({
        offset: Math.round((top + scrollTop) / 10),
        text,
      }));
    });
    for (const { offset, text } of rows) textsByOffset.set(offset, text);
    expect([...textsByOffset.values()]).toContain("Old 0");
  }).toPass({ intervals: [50] });

  const texts = [...textsByOffset]
    .sort(([first], [second]) => first - second)
    .map(([, text]) => text);
  expect(texts.slice(0, 45)).toEqual(Array.from({ length: 45 }, (_, index) => `New ${44 - index}`));

  await page.getByRole("tab", { name: "Feed" }).click();
  await expect(page.getByText("New 44")).toBeInViewport();
});

test("a cold start offline shows the feed and an opened post, and a comment sends later", async ({
  openApp,
}) => {
  const { author, follower } = await createAuthorAndFollower();
  const postId = await createPost(author, "Stuck shed");
  await createComment(author, postId, "Any ideas?");
  const page = await openApp(follower);
  await page.getByRole("button", { name: "1 comment" }).click();
  await waitForStoredText(page, "Any ideas?");
  await page.getByRole("button", { name: "Back" }).click();
  // The browser goes back asynchronously, which would abort the reload.
  await expect(page).not.toHaveURL(/posts/);

  await goOffline(page);
  await page.reload();
  await expect(page.getByText(/You’re offline/)).toBeVisible();
  await page.getByRole("button", { name: "1 comment" }).click();
  await expect(page.getByText("Any ideas?")).toBeVisible();
  await page.getByRole("textbox").fill("A damp towel");
  await page.getByRole("button", { name: "Send comment" }).click();
  await expect(page.getByText("Sends when you’re back online")).toBeVisible();
  await goOnline(page);

  await expect(page.getByRole("button", { name: "2 comments" })).toBeVisible();
  await expect(page.getByText("A damp towel")).toHaveCount(1);
});

test("posts loaded at launch appear at the top, above the cached ones", async ({ openApp }) => {
  const { author, follower } = await createAuthorAndFollower();
  const photoKeys = [await uploadPhoto(author)];
  for (const text of ["Cached 1", "Cached 2"]) await createPost(author, text, photoKeys);
  const page = await openApp(follower);
  await waitForStoredText(page, "Cached 2");
  for (const text of ["Fresh 1", "Fresh 2"]) await createPost(author, text, photoKeys);

  await page.reload();

  await expect(page.getByText("Fresh 2")).toBeInViewport();
  await expect(page.getByText("Your story")).toBeInViewport();
});

test("a like, a save and an edit made offline survive a restart and reach the server", async ({
  openApp,
}) => {
  const author = await createUser();
  const params = { path: { id: await createPost(author, "Fresh shed") } };
  const page = await openApp(author);
  await waitForStoredText(page, "Fresh shed");
  await goOffline(page);

  await page.getByRole("button", { name: "Like", exact: true }).click();
  await page.getByRole("button", { name: "Save post" }).click();
  await page.getByRole("button", { name: /^Options for/ }).click();
  await page.getByRole("button", { name: "Edit post" }).click();
  await page.getByRole("textbox", { name: "Caption" }).fill("Clean shed");
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(page.getByRole("textbox")).toBeHidden();
  await page.reload();
  await expect(page.getByText("Clean shed")).toBeVisible();
  await expect(page.getByRole("button", { name: "1 like" })).toBeVisible();
  await goOnline(page);

  await expect
    .poll(async () => (await author.api.GET("/posts/{id}", { params })).data)
    .toMatchObject({ text: "Clean shed", likeCount: 1, isSaved: true });
});

test("a replaced avatar shows on the keeper's cached posts and comments", async ({ openApp }) => {
  const author = await createUser();
  const oldKey = await uploadPhoto(author);
  await author.api.PATCH("/me", { body: { avatarKey: oldKey } });
  await createComment(author, await createPost(author, "Fresh shed"), "All toes clear");
  const page = await openApp(author);
  const getAvatar = (text: string) =>
    page.getByRole("article").filter({ hasText: text }).locator("img[src*='/media/']").first();
  await page.getByRole("button", { name: "1 comment" }).click();
  await expect(getAvatar("All toes clear")).toHaveAttribute("src", new RegExp(oldKey));
  await page.getByRole("button", { name: "Back" }).click();

  await page.getByRole("tab", { name: "Me", exact: true }).click();
  await page.getByRole("button", { name: "Edit profile" }).click();
  const profileResponse = page.waitForResponse(
    (response) => response.request().method() === "PATCH",
  );
  await page.getByRole("button", { name: "Change photo" }).click();
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /^Choose/ }).click();
  await (await fileChooser).setFiles(PHOTO_PATHS[1]);
  await expect(page.locator("img[src^='blob:'], img[src^='data:image/jpeg']")).toBeVisible();
  await page.getByRole("button", { name: "Save" }).click();
  const newKey = new RegExp((await (await profileResponse).json()).avatar.key);

  await page.getByRole("tab", { name: "Feed" }).click();
  await expect(getAvatar("Fresh shed")).toHaveAttribute("src", newKey);
  await page.getByRole("button", { name: "1 comment" }).click();
  await expect(getAvatar("All toes clear")).toHaveAttribute("src", newKey);
});
