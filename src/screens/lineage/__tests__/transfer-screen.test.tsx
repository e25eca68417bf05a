import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { router } from "expo-router";
import { useEffect } from "react";

import { useOfflineQueue } from "@/hooks/offline-queue/use-offline-queue";
import { TransferScreen } from "@/screens/lineage/transfer-screen";
import { createCurrentUser } from "@/testing/factories";
import { createGecko, serveCollection } from "@/testing/gecko-factories";
import { renderWithProviders } from "@/testing/render-with-providers";
import { setOnline } from "@/testing/test-session";

jest.mock("expo-router/stack", () => ({
  Stack: { Screen: ({ options }) => options.headerRight?.() ?? null },
}));

const user = createCurrentUser();

function NotesRemoval() {
  const { enqueueOperation } = useOfflineQueue();
  useEffect(() => {
    const payload = { geckoId: "ember", name: "Ember", changes: { notes: "" } };
    enqueueOperation({ type: "updateGecko", payload });
  }, [enqueueOperation]);
  return null;
}

const createScreen = (child) => (
  <>
    <TransferScreen geckoId="ember" />
    {child}
  </>
);

async function renderTransfer() {
  serveCollection([createGecko({ id: "ember", notes: "Paid 400", owner: user })]);
  const view = await renderWithProviders(createScreen(null), { user });
  await fireEvent.changeText(await screen.findByLabelText("New keeper’s handle"), "tom_k");
  return view;
}

describe("TransferScreen", () => {
  it("can send once a handle is typed", async () => {
    await renderTransfer();

    expect(screen.getByRole("button", { name: "Send" })).toBeEnabled();
  });

  it("cannot send while the server still holds a note that the keeper removed", async () => {
    const { rerender } = await renderTransfer();
    await setOnline(false);

    await rerender(createScreen(<NotesRemoval />));

    await screen.findByText("There are no notes on this gecko or its weights.");
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  it("opens the editor from a note that would travel", async () => {
    const push = jest.spyOn(router, "push").mockImplementation(() => undefined);
    await renderTransfer();

    await userEvent.press(screen.getByText("Paid 400"));

    expect(push).toHaveBeenCalledWith("/gecko-editor?id=ember");
  });
});
