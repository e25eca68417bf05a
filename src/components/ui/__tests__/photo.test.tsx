import { fireEvent, screen } from "@testing-library/react-native";

import { Photo } from "@/components/ui/photo";
import { renderWithProviders } from "@/testing/render-with-providers";
import { setOnline } from "@/testing/test-session";

async function renderOfflinePhoto() {
  await renderWithProviders(<Photo photo={{ uri: "http://api.test/ember.jpg" }} label="Ember" />);
  await setOnline(false);
  return screen.getByLabelText("Ember");
}

it("mounts a failed image again when the network returns", async () => {
  const image = await renderOfflinePhoto();
  await fireEvent(image, "error", { nativeEvent: { error: "The request failed" } });

  await setOnline(true);

  expect(screen.getByLabelText("Ember")).not.toBe(image);
});

it("keeps a loaded image when the network returns", async () => {
  const image = await renderOfflinePhoto();

  await setOnline(true);

  expect(screen.getByLabelText("Ember")).toBe(image);
});
