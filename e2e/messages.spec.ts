import type { Page } from "@playwright/test";

import { createUser, type TestUser } from "./support/api";
import { createGecko, listGrams, logWeight } from "./support/gecko-records";
import {
  attachChatPhoto,
  getMessageInput,
  sendApiMessage,
  sendChatMessage,
} from "./support/messages";
import { expect, goOffline, goOnline, test } from "./support/test";

const createUsers = () => Promise.all([createUser("anna"), createUser("ben")]);

/** The stored messages, oldest first. */
async function listStoredTexts(user: TestUser, peer: TestUser) {
  const { data } = await user.api.GET("/users/{id}/messages", {
    params: { path: { id: peer.id } },
  });
  return data?.items.map(({ text, photo }) => (photo ? "Photo" : text)).reverse();
}

/** The spoken labels of the chat's messages without sender and time, from top to bottom. */
function listShownTexts(page: Page) {
  return page
    .getByRole("button", { name: /\d\s[AP]M: / })
    .evaluateAll((buttons) =>
      buttons
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((button) => button.ariaLabel?.split(": ")[1]),
    );
}

test("a new conversation arrives live, with delivered and read marks", async ({ openApp }) => {
  const [anna, ben] = await createUsers();
  const annaPage = await openApp(anna, "/messages");
  const benPage = await openApp(ben, "/messages");
  await expect(benPage.getByText("No messages yet")).toBeVisible();

  await annaPage.getByRole("button", { name: "New message" }).first().click();
  await annaPage.getByRole("searchbox").fill(ben.handle);
  await annaPage.getByRole("button", { name: ben.handle }).click();
  await sendChatMessage(annaPage, "Is Iris still available?");
  await expect(annaPage.getByText("Delivered")).toBeVisible();

  await expect(benPage.getByRole("tab", { name: "Messages" })).toContainText("1");
  await benPage.getByRole("button", { name: /Is Iris still available\?, 1 unread/ }).click();
  await expect(annaPage.getByText(/^Read /)).toBeVisible();

  await sendChatMessage(benPage, "She is!");
  await expect(annaPage.getByRole("button", { name: /M: She is!$/ })).toBeVisible();
});

test("a search without a conversation continues in New message", async ({ openApp }) => {
  const [anna, ben] = await createUsers();
  await sendApiMessage(await createUser(), anna, "Hello");
  const page = await openApp(anna, "/messages");
  await expect(page.getByText("Hello")).toBeVisible();
  await page.getByRole("searchbox").fill(ben.handle);
  await expect(page.getByText("No conversation found")).toBeVisible();

  await page.getByText("New message").click();

  await expect(page.getByRole("button", { name: ben.handle })).toBeVisible();
});

test("queued messages survive a restart and follow one order for both keepers", async ({
  openApp,
}) => {
  const [anna, ben] = await createUsers();
  await sendApiMessage(anna, ben, "Hello");
  const page = await openApp(ben, `/chat/${anna.id}`, {
    prepare: (newPage) => newPage.clock.setSystemTime(Date.now() - 10 * 60_000),
  });
  await expect(page.getByText("Hello")).toBeVisible();

  await goOffline(page);
  await attachChatPhoto(page);
  await sendChatMessage(page, "First");
  await sendChatMessage(page, "Second");
  await sendApiMessage(anna, ben, "Meanwhile");
  await page.reload();
  await expect(page.getByText("Pending")).toHaveCount(3);
  await expect(page.getByText("Hello")).toBeVisible();
  await goOnline(page);

  const expectedTexts = ["Hello", "Meanwhile", "Photo", "First", "Second"];
  await expect.poll(() => listStoredTexts(anna, ben)).toEqual(expectedTexts);
  await expect.poll(() => listShownTexts(page)).toEqual(expectedTexts);
});

test("older history pages in without moving the visible messages", async ({ openApp }) => {
  const [anna, ben] = await createUsers();
  for (let number = 1; number <= 110; number++) await sendApiMessage(anna, ben, `Number ${number}`);
  const { promise: isReleased, resolve: releaseOlderPage } = Promise.withResolvers<void>();
  const page = await openApp(ben, `/chat/${anna.id}`, {
    prepare: (newPage) =>
      newPage.route(/messages\?.*cursor=/, (route) => isReleased.then(() => route.continue())),
  });
  await page.getByText("Number 110").hover();
  const oldestLoadedMessage = page.getByText("Number 61");
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(page.getByRole("progressbar")).toBeInViewport({ ratio: 1, timeout: 1000 });
  }).toPass();
  const getOffset = async () => (await oldestLoadedMessage.boundingBox())?.y;
  const expectedOffset = await getOffset();

  releaseOlderPage();

  await expect(page.getByText("Number 60")).toBeAttached();
  await expect.poll(getOffset).toBe(expectedOffset);
});

test("the latest message stays visible when the keyboard takes its space", async ({ openApp }) => {
  const [anna, ben] = await createUsers();
  for (let number = 1; number <= 20; number++) await sendApiMessage(anna, ben, `Number ${number}`);
  const page = await openApp(ben, `/chat/${anna.id}`);
  await expect(page.getByText("Number 20")).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 393, height: 510 });

  await expect(getMessageInput(page)).toBeInViewport();
  await expect(page.getByText("Number 20")).toBeInViewport({ ratio: 1 });
});

test("check 8: a blocked keeper cannot send a message", async ({ openApp }) => {
  const [anna, ben] = await createUsers();
  await sendApiMessage(ben, anna, "Buy my geckos");
  const benPage = await openApp(ben, `/chat/${anna.id}`);
  await expect(getMessageInput(benPage)).toBeVisible();
  const annaPage = await openApp(anna, `/chat/${ben.id}`);
  await expect(getMessageInput(annaPage)).toBeVisible();

  await annaPage.getByRole("button", { name: "More options" }).click();
  await annaPage.getByRole("button", { name: `Block @${ben.handle}` }).click();
  await annaPage.getByRole("alertdialog").getByRole("button", { name: "Block" }).click();

  await expect(annaPage.getByText("No messages yet")).toBeVisible();
  await expect(benPage.getByText("Conversation unavailable")).toBeVisible();
  await expect(getMessageInput(benPage)).toBeHidden();
  await expect(sendApiMessage(ben, anna, "Hello?")).rejects.toThrow("recipient_not_found");
});

test("check 11: a weight and a message are pending offline, then sync", async ({ openApp }) => {
  const [anna, ben] = await createUsers();
  const geckoId = await createGecko(anna);
  await logWeight(anna, geckoId, 12, 7);
  await sendApiMessage(ben, anna, "How heavy is she now?");
  const page = await openApp(anna, "/messages");
  await expect(page.getByText("How heavy is she now?")).toBeVisible();
  await page.getByRole("tab", { name: "Geckos" }).click();
  await page.getByRole("button", { name: /^Ember.*12\.0 g/ }).click();
  await goOffline(page);

  await page.getByRole("button", { name: "Log weight" }).click();
  await page.getByRole("textbox", { name: "Weight in grams" }).fill("12.5");
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("radio", { name: "Growth" }).click();
  await expect(page.getByRole("button", { name: /Pending, .*12\.5 g$/ })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("tab", { name: "Messages" }).click();
  await page.getByRole("button", { name: ben.handle }).click();
  await sendChatMessage(page, "Just weighed her: 12.5 g");
  await expect(page.getByText("Pending").filter({ visible: true })).toBeVisible();
  await goOnline(page);

  await expect(page.getByText("Delivered")).toBeVisible();
  expect(await listGrams(anna, geckoId)).toEqual([12, 12.5]);
  expect(await listStoredTexts(ben, anna)).toEqual([
    "How heavy is she now?",
    "Just weighed her: 12.5 g",
  ]);
});

test("typing dismisses the camera-denied notice until the next denial", async ({ openApp }) => {
  const [user, peer] = await createUsers();
  const page = await openApp(user, `/chat/${peer.id}`);
  const notice = page.getByText("Crestkin can’t use the camera.");
  async function requestCamera() {
    await page.getByRole("button", { name: "Add a photo" }).click();
    await page.getByRole("button", { name: "Camera" }).click();
  }
  await requestCamera();
  await expect(notice).toBeVisible();

  await getMessageInput(page).fill("Hello");
  await expect(notice).toBeHidden();

  await requestCamera();
  await expect(notice).toBeVisible();
});
