import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from "expo-image-picker";
import { router } from "expo-router";

import { openGeckoScreen, pressButton, typeText } from "@/testing/gecko-screens";
import { apiServer, createProblemResponse, http } from "@/testing/mock-api";
import { renderApp } from "@/testing/render-app";
import { setOnline } from "@/testing/test-session";

import catalog from "../../../../server/src/modules/catalog/trait-catalog.json";

jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

it("saves one private gecko from a name, when Save is tapped twice", async () => {
  const { bodies, waitForClose } = await openGeckoScreen("/gecko-editor");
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
  const { services } = await openGeckoScreen("/gecko-editor");
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: "file:///a" }] });
  services.photoFiles.getByteCount.mockReturnValue(Promise.withResolvers().promise);

  await pressButton("Gallery");

  await waitFor(() => expect(screen.getByRole("button", { name: "Save" })).toBeDisabled());
});

it("imports the camera's photo after Android ended the app behind the camera", async () => {
  const { user, unmount } = await openGeckoScreen("/gecko-editor");
  launchCameraAsync.mockReturnValueOnce(Promise.withResolvers().promise);
  await pressButton("Camera");
  await unmount();
  const assets = [{ uri: "file:///cache/camera.jpg" }];
  getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets });

  const { services } = await renderApp("/gecko-editor", { user });

  await waitFor(() =>
    expect(services.photoFiles.getByteCount).toHaveBeenCalledWith("file:///cache/camera.jpg"),
  );
});

it("sends only the changed fields of an edit", async () => {
  const { bodies, waitForClose } = await openGeckoScreen((id) => `/gecko-editor?id=${id}`);

  await typeText("Notes", "Shy");
  await pressButton("Save");

  await waitForClose();
  expect(bodies).toEqual([{ notes: "Shy" }]);
});

it("starts a sibling with the same parents and hatch date", async () => {
  const clutch = { sireId: "sire-id", damId: "dam-id", hatchDate: "2025-03-01" };
  const { bodies } = await openGeckoScreen((id) => `/gecko-editor?siblingOfId=${id}`, {
    geckoFields: clutch,
  });

  await typeText("Name", "Pip");
  await pressButton("Save");

  await waitFor(() => expect(bodies).toMatchObject([{ ...clutch, idCode: "MO-25-002" }]));
});

it("starts a hatchling with the pair that it was opened for", async () => {
  const { bodies } = await openGeckoScreen("/gecko-editor?sireId=sire-id&damId=dam-id");

  await typeText("Name", "Pip");
  await pressButton("Save");

  expect(await screen.findByText("Pip added")).toBeVisible();
  expect(bodies).toMatchObject([{ sireId: "sire-id", damId: "dam-id", hatchDate: null }]);
});

it("shows the server's refusal on its field and keeps the text", async () => {
  await openGeckoScreen("/gecko-editor");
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
  const { waitForClose } = await openGeckoScreen("/gecko-editor");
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
  const { services, getPathname } = await openGeckoScreen("/gecko-editor");
  services.showConfirmation.mockResolvedValue(false);
  await typeText("Name", "Pip");

  await act(() => router.back());

  expect(services.showConfirmation).toHaveBeenCalledTimes(1);
  expect(getPathname()).toBe("/gecko-editor");
});

describe("an impossible genotype, offline", () => {
  async function openTraitPicker(morph) {
    const alleleConflicts = [["sable", "super-cappuccino"]];
    apiServer.use(
      http.get("/catalog", ({ response }) => response(200).json({ ...catalog, alleleConflicts })),
    );
    const app = await openGeckoScreen((id) => `/gecko-editor?id=${id}`, { geckoFields: { morph } });
    await setOnline(false);
    await pressButton("Add trait");
    return app;
  }

  it("is reported as soon as a third allele is picked", async () => {
    await openTraitPicker("super-cappuccino");

    await fireEvent.press(await screen.findByRole("checkbox", { name: "Sable" }));

    expect(await screen.findByText(/^Sable, Super Cappuccino share one gene/)).toBeOnTheScreen();
  });

  it("is not saved when custom text names a lethal form", async () => {
    const { getPathname } = await openTraitPicker("");
    await typeText("Search, or type your own", "Red super lilly");
    await pressButton(/^Add “Red super lilly”/);

    await pressButton("Save");

    expect(await screen.findByText("Not saved. Check the highlighted field.")).toBeOnTheScreen();
    expect(screen.getByText(/^Super Lilly White doesn’t survive/)).toBeOnTheScreen();
    expect(getPathname()).toBe("/gecko-editor");
  });
});

it("shows a new gecko's form when the first sync of the collection fails", async () => {
  await renderApp("/gecko-editor");

  await typeText("Name", "Pip");

  expect(screen.getByDisplayValue("Pip")).toBeVisible();
});
