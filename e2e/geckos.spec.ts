import { createUser, PHOTO_PATHS, uploadPhoto } from "./support/api";
import { createGecko, listGrams, logWeight } from "./support/gecko-records";
import { expect, goOffline, goOnline, test } from "./support/test";

test("check 1: a new account's Geckos tab is empty, and Add opens the editor", async ({
  openApp,
}) => {
  const page = await openApp(await createUser(), "/geckos");
  await expect(page.getByRole("heading", { name: "Add your first gecko" })).toBeVisible();

  await page.getByRole("button", { name: "Add gecko" }).click();

  await expect(page.getByRole("heading", { name: "New gecko" })).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Name" })).toBeEditable();
});

test("a keeper adds, edits and deletes a gecko", async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user, "/geckos");

  await page.getByRole("button", { name: "Add gecko" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Pesto");
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Gallery" }).click();
  await (await fileChooser).setFiles(PHOTO_PATHS[0]);
  await expect(page.getByText("Cover", { exact: true })).toBeVisible();
  await page.getByRole("button", { name: /^Morph/ }).click();
  await page.getByRole("searchbox").fill("LW");
  await page.getByRole("radio", { name: "Lilly White" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Pesto, Lilly White, Private, Unsexed" }).click();

  await page.getByRole("button", { name: "Edit gecko" }).click();
  await page.getByRole("radio", { name: "For breeding" }).click();
  await page.getByRole("button", { name: "Make public" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await expect
    .poll(async () => (await user.api.GET("/geckos")).data?.items)
    .toMatchObject([
      { morph: "lilly-white", status: "forBreeding", visibility: "public", photos: [{}] },
    ]);

  await page.getByRole("button", { name: "More options" }).click();
  await page.getByRole("button", { name: "Delete gecko" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).click();
  await expect(page.getByRole("heading", { name: "Add your first gecko" })).toBeVisible();
});

test("an expired photo signature is renewed without downloading the gecko again", async ({
  openApp,
  advanceClock,
}) => {
  const user = await createUser();
  const geckoId = await createGecko(user, { photoKeys: [await uploadPhoto(user)] });
  const page = await openApp(user, "/geckos");
  await expect(page.getByRole("button", { name: /^Ember/ })).toBeVisible();
  await advanceClock(13 * 60 * 60 * 1000);
  const geckoDownloads: string[] = [];
  page.on("request", (request) => {
    if (request.url().includes("/geckos?ids=")) geckoDownloads.push(request.url());
  });

  const photoResponse = page.waitForResponse(
    (response) => /\/photos\/.+\/(medium|large)\?/.test(response.url()) && response.ok(),
  );
  await page.goto(`/geckos/${geckoId}`);

  await photoResponse;
  expect(geckoDownloads).toEqual([]);
});

test("check 6: 25 g a week after 30 g is plotted and flagged", async ({ openApp }) => {
  const user = await createUser();
  const geckoId = await createGecko(user);
  await logWeight(user, geckoId, 30, 7);
  const page = await openApp(user, `/geckos/${geckoId}?tab=growth`);

  await page.getByRole("button", { name: "Log weight" }).click();
  await page.getByRole("textbox", { name: "Weight in grams" }).fill("25");
  await page.getByRole("button", { name: "Save" }).click();

  const chart = page.getByRole("slider", { name: "Growth chart, 2 weights" });
  await expect(chart.locator("circle")).toHaveCount(2);
  await expect(chart.getByText("−17%")).toBeVisible();
  await expect(page.getByRole("button", { name: /−17%, 25\.0 g, Weight drop$/ })).toBeVisible();
});

test("check 11: a weight logged offline is pending, survives a restart, and syncs", async ({
  openApp,
}) => {
  const user = await createUser();
  const geckoId = await createGecko(user);
  await logWeight(user, geckoId, 12, 7);
  const page = await openApp(user, "/geckos");
  await page.getByRole("button", { name: /^Ember.*12\.0 g/ }).click();
  await goOffline(page);

  await page.getByRole("button", { name: "Log weight" }).click();
  await page.getByRole("textbox", { name: "Weight in grams" }).fill("12,5");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page).toHaveURL(`/geckos/${geckoId}`);
  await page.reload();
  await page.getByRole("radio", { name: "Growth" }).click();
  await expect(page.getByRole("button", { name: /Pending, .*12\.5 g$/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /12\.0 g$/ })).toBeVisible();

  await goOnline(page);

  await expect(page.getByRole("button", { name: /\d, \+0\.5, 12\.5 g$/ })).toBeVisible();
  expect(await listGrams(user, geckoId)).toEqual([12, 12.5]);
});

test("a sibling is saved after its sire was deleted on another device", async ({ openApp }) => {
  const user = await createUser();
  const sireId = await createGecko(user, { name: "Basalt", sex: "male" });
  const damId = await createGecko(user, { name: "Mochi", sex: "female" });
  const page = await openApp(user, `/geckos/${await createGecko(user, { sireId, damId })}`);
  await expect(page.getByRole("button", { name: "Edit gecko" })).toBeVisible();
  await user.api.DELETE("/geckos/{id}", { params: { path: { id: sireId } } });

  await page.getByRole("button", { name: "More options" }).click();
  await page.getByRole("button", { name: "Add sibling" }).click();
  await expect(page.getByText("Ember’s sire can’t be linked")).toBeVisible();
  await page.getByRole("textbox", { name: "Name" }).fill("Pip");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText("Pip added")).toBeVisible();
  const { data } = await user.api.GET("/geckos");
  expect(data?.items[0]).toMatchObject({ name: "Pip", sireId: null, damId });
});
