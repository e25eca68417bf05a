import { randomUUID } from "node:crypto";

import { signIn } from "../support/api";
import { expect, test } from "../support/screenshot-test";

async function openStory(openApp, viewerHandle, authorHandle) {
  const [viewer, author] = [await signIn(viewerHandle), await signIn(authorHandle)];
  const page = await openApp(viewer, `/stories/${author.id}`);
  await page.getByRole("button", { name: "Pause" }).click();
  return page;
}

test("a keeper's story", async ({ openApp, capture }) => {
  const page = await openStory(openApp, "tom_k", "seoulcrest");
  await capture(page, "viewer");

  await page.getByRole("button", { name: "More options" }).click();
  await expect(page.getByRole("button", { name: /^Report/ })).toBeVisible();
  await capture(page, "menu");
});

test("own story", async ({ openApp, capture }) => {
  await capture(await openStory(openApp, "fernhouse", "fernhouse"), "own");
});

test("an ended story", async ({ openApp, capture }) => {
  const page = await openApp(await signIn("tom_k"), `/stories/${randomUUID()}`);
  await expect(page.getByText("This story has ended")).toBeVisible();
  await capture(page, "ended");
});
