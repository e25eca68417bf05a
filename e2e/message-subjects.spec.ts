import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { createUser, uploadPhoto, type TestUser } from "./support/api";
import { createGecko } from "./support/gecko-records";
import { sendChatMessage } from "./support/messages";
import { expect, test } from "./support/test";

const createUsers = () => Promise.all([createUser("asker"), createUser("breeder")]);

async function getLatestMessage(user: TestUser, peer: TestUser) {
  const { data } = await user.api.GET("/users/{id}/messages", {
    params: { path: { id: peer.id } },
  });
  return data?.items[0];
}

async function expectQuote(page: Page, label: string) {
  await expect(page.getByText("Delivered")).toBeVisible();
  await expect(page.getByText(label)).toHaveCount(1);
}

test("a message from a gecko quotes it, and one from the profile does not", async ({ openApp }) => {
  const [asker, breeder] = await createUsers();
  const geckoId = await createGecko(breeder, { name: "Iris", visibility: "public" });
  const page = await openApp(asker, `/geckos/${geckoId}`);

  await page.getByRole("button", { name: /^Message/ }).click();
  await expect(page.getByText("About this gecko")).toBeVisible();
  await sendChatMessage(page, "Is she available?");
  await expectQuote(page, "About this gecko");
  expect((await getLatestMessage(breeder, asker))?.subject?.preview?.title).toBe("Iris");

  await page.getByRole("button", { name: `@${breeder.handle}` }).click();
  await page.getByRole("button", { name: "Message", exact: true }).click();
  await sendChatMessage(page, "Hello again");
  await expect
    .poll(() => getLatestMessage(breeder, asker))
    .toMatchObject({ text: "Hello again", subject: null });
});

test("a message from a pairing suggestion quotes the suggested gecko", async ({ openApp }) => {
  const [asker, breeder] = await createUsers();
  const maleId = await createGecko(asker, { name: "Basalt", sex: "male" });
  await createGecko(breeder, {
    name: "Wisteria",
    sex: "female",
    status: "forBreeding",
    visibility: "public",
  });
  const page = await openApp(asker, `/geckos/${maleId}/matches`);

  await page.getByRole("button", { name: /Wisteria.*Score/ }).click();
  await page.getByRole("button", { name: `Ask @${breeder.handle} about Wisteria` }).click();
  await expect(page.getByText("About a pairing")).toBeVisible();
  await sendChatMessage(page, "Would you pair her?");

  await expectQuote(page, "About a pairing");
  expect((await getLatestMessage(breeder, asker))?.subject?.preview?.title).toBe("Wisteria");
});

test("a story reply reaches the author with the story quoted", async ({ openApp }) => {
  const [asker, breeder] = await createUsers();
  await asker.api.PUT("/users/{id}/follow", { params: { path: { id: breeder.id } } });
  const photoKeys = [await uploadPhoto(breeder)];
  await breeder.api.POST("/posts", {
    body: { id: randomUUID(), kind: "story", text: "Fired up", photoKeys },
  });
  const breederPage = await openApp(breeder, "/messages");
  const page = await openApp(asker, `/stories/${breeder.id}`);

  await page.getByRole("textbox", { name: /^Reply/ }).fill("Stunning!");
  await page.getByRole("button", { name: "Send", exact: true }).click();

  await breederPage.getByRole("button", { name: /Replied to your story: Stunning!/ }).click();
  await expect(breederPage.getByText("Story reply")).toBeVisible();
  await expect(breederPage.getByText("Fired up")).toBeVisible();
});
