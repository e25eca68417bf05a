import { createUser, type TestUser } from "./support/api";
import { sendApiMessage } from "./support/messages";
import { createPost } from "./support/posts";
import { expect, test } from "./support/test";

function reportPost(reporter: TestUser, targetId: string) {
  return reporter.api.POST("/reports", {
    body: { id: crypto.randomUUID(), targetType: "post", targetId, reason: "animalWelfare" },
  });
}

test("check 9: the third report hides a post and queues it", async ({ openApp }) => {
  const [author, reader] = await Promise.all([createUser("author"), createUser("reader")]);
  await reader.api.PUT("/users/{id}/follow", { params: { path: { id: author.id } } });
  const postId = await createPost(author, "Ten adults in one tub");
  await reportPost(await createUser(), postId);
  await reportPost(await createUser(), postId);
  const readerPage = await openApp(reader);
  const moderatorPage = await openApp(await createUser("moderator", "moderator"), "/moderation");
  const card = moderatorPage.getByRole("button", { name: /Ten adults in one tub/ });
  await expect(card).toContainText("2 reports");

  await readerPage.getByRole("button", { name: /^Options for .* post/ }).click();
  await readerPage.getByRole("button", { name: "Report" }).click();
  await readerPage.getByRole("radio", { name: "Animal welfare" }).click();
  await readerPage.getByRole("button", { name: "Send" }).click();
  await readerPage.getByRole("button", { name: "Done" }).click();

  await expect(readerPage.getByText("Follow keepers or post your first gecko")).toBeVisible();
  await expect(card).toContainText("3 reports");
  await expect(card).toContainText("Hidden");
});

test("a suspension reaches the author's open app and can be undone", async ({ openApp }) => {
  const author = await createUser("author");
  await reportPost(await createUser(), await createPost(author, "Shipped without a heat pack"));
  const authorPage = await openApp(author);
  const moderatorPage = await openApp(await createUser("moderator", "moderator"), "/moderation");

  await moderatorPage.getByRole("button", { name: `Suspend: Post by @${author.handle}` }).click();
  await moderatorPage.getByLabel("Note to the author").fill("Use a live-animal courier.");
  await moderatorPage.getByRole("button", { name: "Suspend", exact: true }).click();

  await expect(authorPage.getByText("Hidden by a moderator")).toBeVisible();
  await authorPage.getByRole("button", { name: "Activity, 1 unread" }).click();
  await expect(authorPage.getByText("Use a live-animal courier.")).toBeVisible();

  await moderatorPage.getByRole("radio", { name: "Resolved" }).click();
  await moderatorPage.getByRole("button", { name: `Undo: Post by @${author.handle}` }).click();

  await expect(authorPage.getByText("Your account is no longer suspended.")).toBeVisible();
});

test("a message leaves the open chat when hidden and returns on undo", async ({ openApp }) => {
  const [sender, recipient] = await Promise.all([createUser("sender"), createUser("recipient")]);
  await sendApiMessage(sender, recipient, "Wire the deposit first");
  const page = await openApp(recipient, `/chat/${sender.id}`);
  const message = page.getByText("Wire the deposit first");
  await message.click();
  await page.getByRole("button", { name: "Report" }).click();
  await page.getByRole("radio", { name: "Fraud" }).click();
  await page.getByRole("button", { name: "Send" }).last().click();
  await page.getByRole("button", { name: "Done" }).click();
  const moderatorPage = await openApp(await createUser("moderator", "moderator"), "/moderation");

  await moderatorPage.getByText(`Message from @${sender.handle}`).click();
  await moderatorPage.getByRole("dialog").getByRole("button", { name: /^Hide/ }).click();
  await moderatorPage.getByRole("button", { name: "Hide", exact: true }).click();
  await expect(message).toBeHidden();

  await moderatorPage.getByRole("radio", { name: "Resolved" }).click();
  await moderatorPage.getByRole("button", { name: `Undo: Message from @${sender.handle}` }).click();
  await expect(message).toBeVisible();
});
