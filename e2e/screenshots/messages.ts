import { randomUUID } from "node:crypto";

import { apiUrl } from "../support/addresses";
import { createUser, signIn, uploadPhoto } from "../support/api";
import { captureListStates } from "../support/list-states";
import { attachChatPhoto, getMessageInput, sendChatMessage } from "../support/messages";
import { expect, goOffline, test } from "../support/screenshot-test";

test("conversations and chat", async ({ openApp, capture }) => {
  const page = await openApp(await signIn("fernhouse"), "/messages");
  await expect(page.getByText("Nordgeck")).toBeVisible();
  await capture(page, "list");

  await page.getByRole("searchbox").fill("zz");
  await expect(page.getByText("No conversation found")).toBeVisible();
  await capture(page, "list-no-match");
  await page.getByRole("button", { name: "Clear search" }).click();

  await page.getByRole("button", { name: /^Nordgeck/ }).click();
  await expect(page.getByText("How do you quarantine?")).toBeVisible();
  await capture(page, "chat-pairing");

  await page
    .getByRole("button", { name: /^Nordgeck.*Ninety days/ })
    .last()
    .click();
  await expect(page.getByRole("button", { name: "Copy text" })).toBeVisible();
  await capture(page, "message-menu");
});

test("chat menus and camera denied", async ({ openApp, capture }) => {
  const peer = await signIn("fernhouse");
  const page = await openApp(await signIn("tom_k"), `/chat/${peer.id}`);
  await expect(page.getByText("Iris is ready whenever you are.")).toBeVisible();
  await page.getByRole("button", { name: "More options" }).click();
  await expect(page.getByRole("button", { name: "Block @fernhouse" })).toBeVisible();
  await capture(page, "chat-menu");

  await page.getByRole("button", { name: "Cancel" }).click();
  await page.getByRole("button", { name: "Add a photo" }).click();
  await expect(page.getByRole("button", { name: "Gallery" })).toBeVisible();
  await capture(page, "chat-photo-menu");

  await page.getByRole("button", { name: "Camera" }).click();
  await expect(page.getByText("Crestkin can’t use the camera.")).toBeVisible();
  await capture(page, "chat-camera-denied");
});

test("photos and offline", async ({ openApp, capture }) => {
  const [hobbyist, breeder] = [await signIn("tom_k"), await signIn("fernhouse")];
  const page = await openApp(hobbyist, `/chat/${breeder.id}`);
  await expect(page.getByText("Iris is ready whenever you are.")).toBeVisible();
  await capture(page, "chat");

  await page.getByRole("button", { name: /: Photo$/ }).click();
  await expect(page.getByRole("img", { name: "Photo 1 of 1" }).last()).toBeVisible();
  await capture(page, "photo-viewer");
  await page.mouse.dblclick(200, 400, { delay: 30 });
  await expect(page.locator('img[src*="/large"]')).toBeVisible();
  // A browser's double click also selects the image.
  await page.evaluate(() => getSelection()?.removeAllRanges());
  await capture(page, "photo-viewer-zoomed");
  await page.mouse.dblclick(200, 400, { delay: 30 });
  await expect(page.locator('img[src*="/large"]')).toBeHidden();
  await page.mouse.move(200, 400);
  await page.mouse.down();
  await page.mouse.move(200, 700, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole("button", { name: "Close" })).toBeHidden();

  await goOffline(page);
  await sendChatMessage(page, "Saturday works: example.com/expo");
  await expect(page.getByText("Pending")).toBeVisible();
  await capture(page, "chat-offline");
});

test("a first message", async ({ openApp, capture }) => {
  const [user, breeder] = [await createUser("new"), await createUser("breeder")];
  const geckoId = randomUUID();
  const photoKeys = [await uploadPhoto(breeder)];
  await breeder.api.POST("/geckos", {
    body: { id: geckoId, name: "Iris", sex: "female", visibility: "public", photoKeys },
  });
  const page = await openApp(user, "/messages");
  await expect(page.getByText("No messages yet")).toBeVisible();
  await capture(page, "list-empty");

  await page.getByRole("button", { name: "New message" }).first().click();
  await expect(page.getByText("Find a keeper")).toBeVisible();
  await capture(page, "new-message-empty");

  await page.getByRole("searchbox").fill("gecko");
  await expect(page.getByText("Fernhouse Geckos")).toBeVisible();
  await capture(page, "new-message");

  await page.goto(`/chat/${breeder.id}?subjectType=gecko&subjectId=${geckoId}`);
  await expect(page.getByText("About this gecko")).toBeVisible();
  await attachChatPhoto(page);
  await getMessageInput(page).fill("Hello! Is she still available? Mine is in the photo.");
  await capture(page, "chat-composing");

  await page.route(`${apiUrl}/media?*`, (route) => route.abort());
  await page.getByRole("button", { name: "Send", exact: true }).click();
  await expect(page.getByText("Not sent")).toBeVisible({ timeout: 30_000 });
  await capture(page, "chat-not-sent");

  await page.goto("/messages");
  await expect(page.getByText("Not sent")).toBeVisible();
  await capture(page, "list-not-sent");
});

test("loading, error and unavailable", async ({ openApp, capture }) => {
  const user = await createUser("new");
  await captureListStates({
    urlPattern: `${apiUrl}/conversations*`,
    openList: (prepare) => openApp(user, "/messages", { prepare }),
    capture: (page, state) => capture(page, `list-${state}`),
  });

  const page = await openApp(user, `/chat/${randomUUID()}`);
  await expect(page.getByText("Conversation unavailable")).toBeVisible();
  await capture(page, "chat-unavailable");
});

test("a chat loading, failing and offline", async ({ openApp, capture }) => {
  const [user, peer] = await Promise.all([createUser(), createUser()]);
  await captureListStates({
    urlPattern: `${apiUrl}/users/${peer.id}/messages*`,
    openList: (prepare) => openApp(user, `/chat/${peer.id}`, { prepare }),
    capture: (page, state) => capture(page, `history-${state}`),
  });
});

test("suspended", async ({ openApp, capture }) => {
  const peer = await signIn("marco_viv");
  const page = await openApp(await signIn("cheapcrests"), `/chat/${peer.id}`);
  await expect(page.getByText("I don’t keep track of that.")).toBeVisible();
  await capture(page, "chat-read-only");

  await page.goto("/messages");
  await expect(page.getByText("I don’t keep track of that.")).toBeVisible();
  await capture(page, "list-read-only");
});
