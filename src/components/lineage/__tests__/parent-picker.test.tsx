import { screen, userEvent } from "@testing-library/react-native";

import { ParentPicker } from "@/components/lineage/parent-picker";
import { createFakeServices } from "@/testing/fake-services";
import { serveCollection } from "@/testing/gecko-factories";
import { apiServer, http } from "@/testing/mock-api";
import { renderApp, waitForPathname } from "@/testing/render-app";
import { renderWithProviders } from "@/testing/render-with-providers";

const pressButton = async (name) => userEvent.press(await screen.findByRole("button", { name }));

describe("the form of a new external ancestor", () => {
  async function openForm({ isDiscardConfirmed = false } = {}) {
    const services = createFakeServices();
    services.showConfirmation.mockResolvedValue(isDiscardConfirmed);
    const onClose = jest.fn();
    const picker = <ParentPicker isOpen role="sire" onClose={onClose} onSelect={jest.fn()} />;
    await renderWithProviders(picker, { services });
    await pressButton("Add a sire who isn’t on Crestkin");
    return { onClose, showConfirmation: services.showConfirmation };
  }

  it.each(["Cancel", "Close", "Back"])("keeps its text when %s is not confirmed", async (name) => {
    const { onClose, showConfirmation } = await openForm();
    await userEvent.type(screen.getByLabelText("Breeder"), "Island");

    await pressButton(name);

    expect(showConfirmation).toHaveBeenCalledTimes(1);
    expect(onClose).not.toHaveBeenCalled();
    expect(screen.getByLabelText("Breeder")).toHaveDisplayValue("Island");
  });

  it("closes once discarding is confirmed", async () => {
    const { onClose } = await openForm({ isDiscardConfirmed: true });
    await userEvent.type(screen.getByLabelText("Name"), "Kanak");

    await pressButton("Cancel");

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it("closes without a question while it is empty", async () => {
    const { onClose, showConfirmation } = await openForm();

    await pressButton("Cancel");

    expect(showConfirmation).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe("an external ancestor's row", () => {
  async function openPicker() {
    let ancestor = {
      id: "kanak",
      name: "Kanak",
      sex: "male",
      breederName: null,
      sireId: null,
      damId: null,
    };
    apiServer.use(
      http.get("/external-ancestors", ({ response }) => response(200).json({ items: [ancestor] })),
      http.patch("/external-ancestors/{id}", async ({ request, response }) => {
        ancestor = { ...ancestor, ...(await request.json()) };
        return response(200).json(ancestor);
      }),
    );
    serveCollection([]);
    const app = await renderApp("/gecko-editor");
    await pressButton("Sire, Choose");
    return app;
  }

  it("opens the editor of an ancestor that no gecko uses", async () => {
    const app = await openPicker();

    await pressButton("Edit Kanak");

    await waitForPathname(app, "/external-ancestor");
    expect(await screen.findByRole("button", { name: "Delete ancestor" })).toBeOnTheScreen();
  });

  it("shows the new name in the form that had picked the ancestor", async () => {
    await openPicker();
    await pressButton("Kanak, Male");
    await pressButton("Sire, Kanak");

    await pressButton("Edit Kanak");
    await userEvent.type(await screen.findByDisplayValue("Kanak"), " II");
    await pressButton("Save");

    expect(await screen.findByLabelText("Sire, Kanak II")).toBeOnTheScreen();
  });
});
