import { act, screen, within } from "@testing-library/react-native";
import { Platform, View } from "react-native";

import { hideToast, showToast } from "@/state/toast";
import { renderWithProviders } from "@/testing/render-with-providers";

import { OverlayModal } from "../overlay-modal";

afterEach(() => act(async () => hideToast()));

it("a modal draws the toast itself on Android, where it covers the app's window", async () => {
  await renderWithProviders(
    <View testID="modal-host">
      <OverlayModal onClose={jest.fn()}>
        <View />
      </OverlayModal>
    </View>,
  );

  await act(async () => showToast("Link copied"));

  expect(within(screen.getByTestId("modal-host")).queryAllByText("Link copied")).toHaveLength(
    Platform.select({ ios: 0, android: 1 }),
  );
});
