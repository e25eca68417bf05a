import { apiUrl } from "../support/addresses";
import { createUser, signIn } from "../support/api";
import { captureListStates } from "../support/list-states";
import { expect, goOffline, test } from "../support/screenshot-test";

test("report and block", async ({ openApp, capture }) => {
  const target = await signIn("rare_morphs");
  const page = await openApp(await createUser(), `/keepers/${target.id}`);
  await page.getByRole("button", { name: "More options" }).click();
  await expect(page.getByRole("button", { name: "Block @rare_morphs" })).toBeVisible();
  await capture(page, "menu");

  await page.getByRole("button", { name: "Report" }).click();
  await page.getByRole("button", { name: "Send" }).click();
  await expect(page.getByText("Choose a reason.")).toBeVisible();
  await capture(page, "report-no-reason");

  await page.getByRole("radio", { name: "Fraud" }).click();
  await page.getByLabel("Details (optional)").fill("These photos are from another breeder.");
  await capture(page, "report");

  await page.route(`${apiUrl}/reports`, (route) => route.fulfill({ status: 404 }), { times: 1 });
  await page.getByRole("button", { name: "Send" }).click();
  await expect(page.getByRole("alert").first()).toBeVisible();
  await capture(page, "report-refused");

  await page.getByRole("button", { name: "Send" }).click();
  await expect(page.getByText("Report sent")).toBeVisible();
  await capture(page, "report-sent");

  await page.getByRole("button", { name: "Block @rare_morphs" }).click();
  await expect(page.getByRole("alertdialog")).toBeVisible();
  await capture(page, "block-confirmation");
});

test("report and block offline", async ({ openApp, capture }) => {
  const page = await openApp(await createUser(), "/keepers/@rare_morphs");
  await page.getByRole("button", { name: "More options" }).click();
  await page.getByRole("button", { name: "Report" }).click();
  await page.getByRole("radio", { name: "Spam" }).click();
  await goOffline(page);
  await page.getByRole("button", { name: "Send" }).click();
  await expect(page.getByText("Report saved")).toBeVisible();
  await capture(page, "report-pending");

  await page.getByRole("button", { name: "Block @rare_morphs" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Block" }).click();
  await expect(page.getByText("isn’t blocked yet")).toBeVisible();
  await page.goto("/outbox");
  await expect(page.getByText("Report about @rare_morphs")).toBeVisible();
  await capture(page, "outbox");
});

test("blocked keepers", async ({ openApp, capture }) => {
  const user = await createUser();
  const blockedUsers = [await signIn("rare_morphs"), await createUser("twenty_letter")];
  for (const { id } of blockedUsers) {
    await user.api.PUT("/users/{id}/block", { params: { path: { id } } });
  }
  const page = await openApp(user, "/settings/blocked");
  await expect(page.getByText("@rare_morphs")).toBeVisible();
  await capture(page, "blocked");

  await page.getByRole("button", { name: "Unblock @rare_morphs" }).click();
  await expect(page.getByRole("alertdialog")).toBeVisible();
  await capture(page, "unblock-confirmation");
  await page.getByRole("alertdialog").getByRole("button", { name: "Cancel" }).click();

  for (const { id } of blockedUsers) {
    await user.api.DELETE("/users/{id}/block", { params: { path: { id } } });
  }
  await expect(page.getByText("No blocked keepers")).toBeVisible();
  await capture(page, "blocked-empty");
});

test("the blocked list loading, failing and offline", async ({ openApp, capture }) => {
  const user = await createUser();
  await captureListStates({
    urlPattern: `${apiUrl}/me/blocks*`,
    openList: (prepare) => openApp(user, "/settings/blocked", { prepare }),
    capture: (page, state) => capture(page, `blocked-${state}`),
  });
});
