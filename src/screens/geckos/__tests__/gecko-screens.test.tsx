import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { launchImageLibraryAsync } from "expo-image-picker";
import { router } from "expo-router";

import { createCurrentUser } from "@/testing/factories";
import { createGecko, createWeightEntry, serveCollection } from "@/testing/gecko-factories";
import { apiServer, createProblemResponse, http } from "@/testing/mock-api";
import { renderApp } from "@/testing/render-app";
import { setOnline } from "@/testing/test-session";
import { getTodayDate } from "@/utils/calendar-date";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));

const pressButton = async (name) => fireEvent.press(await screen.findByRole("button", { name }));
const typeText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Opens `path` above the Geckos tab, and records the body of every write. */
async function openScreen(path, { geckoFields = {}, entryFields = [], userFields = {} } = {}) {
  const user = createCurrentUser(userFields);
  const gecko = createGecko({ ownerId: user.id, ...geckoFields });
  const entries = entryFields.map((fields) => createWeightEntry({ geckoId: gecko.id, ...fields }));
  const bodies = [];
  const createWriteHandler = (saved) => async (info) => {
    const body = await info.request.json();
    bodies.push(body);
    return info.response(200).json({ ...saved, ...body });
  };
  serveCollection([gecko], entries);
  apiServer.use(
    http.post("/geckos", createWriteHandler(gecko)),
    http.patch("/geckos/{id}", createWriteHandler(gecko)),
    http.post("/geckos/{id}/weights", createWriteHandler({ geckoId: gecko.id })),
  );
  const app = await renderApp("/geckos", { user });
  await screen.findByRole("radio", { name: "All 1" });
  await act(() => router.push(path.replace(":id", gecko.id)));
  const waitForClose = () => waitFor(() => expect(app.getPathname()).toBe("/geckos"));
  return { ...app, bodies, waitForClose };
}

describe("gecko editor", () => {
  it("saves one private gecko from a name, when Save is tapped twice", async () => {
    const { bodies, waitForClose } = await openScreen("/gecko-editor");
    await typeText("Name", " Pip ");
    const saveButton = screen.getByRole("button", { name: "Save" });

    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);

    await waitForClose();
    expect(bodies).toMatchObject([
      { name: "Pip", sex: "unsexed", visibility: "private", isIdCodeGenerated: true },
    ]);
  });

  it("cannot be saved while a picked photo is still being read", async () => {
    const { services } = await openScreen("/gecko-editor");
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: "file:///a" }] });
    services.photoFiles.getByteCount.mockReturnValue(Promise.withResolvers().promise);

    await pressButton("Gallery");

    await waitFor(() => expect(screen.getByRole("button", { name: "Save" })).toBeDisabled());
  });

  it("sends only the changed fields of an edit", async () => {
    const { bodies, waitForClose } = await openScreen("/gecko-editor?id=:id");

    await typeText("Notes", "Shy");
    await pressButton("Save");

    await waitForClose();
    expect(bodies).toEqual([{ notes: "Shy" }]);
  });

  it("starts a sibling with the same parents and hatch date", async () => {
    const clutch = { sireId: "sire-id", damId: "dam-id", hatchDate: "2025-03-01" };
    const { bodies } = await openScreen("/gecko-editor?siblingOfId=:id", { geckoFields: clutch });

    await typeText("Name", "Pip");
    await pressButton("Save");

    await waitFor(() => expect(bodies).toMatchObject([{ ...clutch, idCode: "MO-25-002" }]));
  });

  it("starts a hatchling with the pair that it was opened for", async () => {
    const { bodies } = await openScreen("/gecko-editor?sireId=sire-id&damId=dam-id");

    await typeText("Name", "Pip");
    await pressButton("Save");

    expect(await screen.findByText("Pip added")).toBeVisible();
    expect(bodies).toMatchObject([{ sireId: "sire-id", damId: "dam-id", hatchDate: null }]);
  });

  it("shows the server's refusal on its field and keeps the text", async () => {
    await openScreen("/gecko-editor");
    const refusal = createProblemResponse(409, "id_code_taken", {
      errors: [{ field: "idCode", code: "id_code_taken" }],
      values: { name: "Fig", idCode: "A1" },
    });
    apiServer.use(http.post("/geckos", ({ response }) => response.untyped(refusal)));

    await typeText("Name", "Pip");
    await typeText("ID code", "A1");
    await pressButton("Save");

    expect(await screen.findByText("Fig already has the code A1. Choose another.")).toBeVisible();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Pip");
  });

  it("returns a gecko that was refused in the background as a draft", async () => {
    const { waitForClose } = await openScreen("/gecko-editor");
    const refusal = createProblemResponse(422, "date_in_future");
    apiServer.use(http.post("/geckos", ({ response }) => response.untyped(refusal)));
    await setOnline(false);
    await typeText("Name", "Pip");
    await pressButton("Save");
    await waitForClose();

    await setOnline(true);
    await act(() => router.push("/outbox"));
    await pressButton(/^Edit/);

    expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Pip");
  });

  it("stays open when the keeper declines to discard changes", async () => {
    const { services, getPathname } = await openScreen("/gecko-editor");
    services.showConfirmation.mockResolvedValue(false);
    await typeText("Name", "Pip");

    await act(() => router.back());

    expect(services.showConfirmation).toHaveBeenCalledTimes(1);
    expect(getPathname()).toBe("/gecko-editor");
  });
});

describe("weights", () => {
  it("shows the change from the previous weight while typing", async () => {
    await openScreen("/geckos/:id/weight", { entryFields: [{ grams: 30 }] });

    await typeText("Weight in grams", "25");

    expect(screen.getByText("Previous: 30.0 g on Mar 1, 2024")).toBeVisible();
    expect(screen.getByText("−5.0 g · −17%")).toBeVisible();
  });

  it("asks before replacing the weight of the same date", async () => {
    const entryFields = [{ date: getTodayDate(), grams: 30 }];
    const { bodies, services, waitForClose } = await openScreen("/geckos/:id/weight", {
      entryFields,
    });

    await typeText("Weight in grams", "31,5");
    await pressButton("Save");

    await waitForClose();
    expect(services.showConfirmation.mock.calls).toMatchObject([[{ title: "Replace 30.0 g?" }]]);
    expect(bodies).toMatchObject([{ grams: 31.5, replaceExisting: true }]);
  });

  it("saves each weight of Weigh all and ends with a summary", async () => {
    const { bodies } = await openScreen("/weigh-all");

    await typeText("Weight in grams", "12");
    await pressButton("Save and finish");

    expect(await screen.findByText("1 gecko weighed")).toBeVisible();
    await waitFor(() => expect(bodies).toMatchObject([{ grams: 12, date: getTodayDate() }]));
  });
});

describe("gecko detail", () => {
  it("shows the hatch date unchanged in Los Angeles", async () => {
    await openScreen("/geckos/:id", { geckoFields: { hatchDate: "2024-03-01" } });

    expect(await screen.findByText("Hatched Mar 1, 2024")).toBeVisible();
  });

  it("offers a suspended owner no edit", async () => {
    await openScreen("/geckos/:id", { userFields: { status: "suspended" } });

    expect(await screen.findByRole("heading", { name: "Ember" })).toBeVisible();
    expect(screen.queryByRole("button", { name: "Edit gecko" })).toBeNull();
  });
});
