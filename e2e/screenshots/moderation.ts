import { apiUrl } from "../support/addresses";
import { signIn } from "../support/api";
import { captureListStates } from "../support/list-states";
import { expect, test } from "../support/screenshot-test";

async function closeSheet(page) {
  await page.keyboard.press("Escape");
  await expect(page.getByRole("button", { name: "Close" })).toBeHidden();
}

test("the queue, its sheets and the log", async ({ openApp, capture }) => {
  const page = await openApp(await signIn("mod_ines"), "/moderation");
  await expect(page.getByText("Post by @cheapcrests")).toBeVisible();
  await capture(page, "queue");

  await page.getByText("Post by @cheapcrests").click();
  await expect(page.getByText("Suspended · Animal welfare")).toBeVisible();
  await capture(page, "review-post");
  await closeSheet(page);

  await page.getByText("Comment by @rare_morphs").click();
  await expect(page.getByText("None.")).toBeVisible();
  await capture(page, "review-comment");
  await closeSheet(page);

  await page.getByRole("button", { name: "Suspend: Gecko by @rare_morphs" }).click();
  await expect(page.getByText("Suspend @rare_morphs?")).toBeVisible();
  await capture(page, "suspend");
  await closeSheet(page);

  await page.getByRole("radio", { name: "Resolved" }).click();
  await expect(page.getByText("Dismissed")).toBeVisible();
  await capture(page, "resolved");
});

test("an empty queue", async ({ openApp, capture }) => {
  const json = { items: [], nextCursor: null, openCount: 0 };
  const page = await openApp(await signIn("mod_ines"), "/moderation", {
    prepare: (newPage) => newPage.route("**/moderation/queue", (route) => route.fulfill({ json })),
  });
  await expect(page.getByText("No open reports")).toBeVisible();
  await capture(page, "queue-empty");

  await page.route("**/moderation/actions", (route) => route.fulfill({ json }));
  await page.getByRole("radio", { name: "Resolved" }).click();
  await expect(page.getByText("No decisions yet")).toBeVisible();
  await capture(page, "resolved-empty");
});

test("the queue loading, failing and offline", async ({ openApp, capture }) => {
  const moderator = await signIn("mod_ines");
  await captureListStates({
    urlPattern: `${apiUrl}/moderation/queue*`,
    openList: (prepare) => openApp(moderator, "/moderation", { prepare }),
    capture: (page, state) => capture(page, `queue-${state}`),
  });
});
