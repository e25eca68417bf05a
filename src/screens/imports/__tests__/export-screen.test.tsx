import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { ExportScreen } from "@/screens/imports/export-screen";
import { createGecko, serveCollection } from "@/testing/gecko-factories";
import { renderWithProviders } from "@/testing/render-with-providers";
import { setOnline } from "@/testing/test-session";

jest.mock("expo-router/stack", () => ({ Stack: { Screen: () => null } }));

beforeEach(() => serveCollection([createGecko()]));

it("downloads the chosen format with the session's token", async () => {
  const { services } = await renderWithProviders(<ExportScreen />);

  await fireEvent.press(screen.getByText("Everything"));
  await fireEvent.press(screen.getByRole("button", { name: "Export ZIP" }));

  await waitFor(() =>
    expect(services.sharing.shareDownload).toHaveBeenCalledWith({
      url: expect.stringMatching(/\/exports\/collection\.zip$/),
      headers: { Authorization: "Bearer test-token" },
      mimeType: "application/zip",
      fileName: expect.stringMatching(/^crestkin-\d{4}-\d\d-\d\d\.zip$/),
    }),
  );
});

it("waits for a connection", async () => {
  await renderWithProviders(<ExportScreen />);

  await setOnline(false);

  expect(screen.getByRole("button", { name: "Export CSV" })).toBeDisabled();
});
