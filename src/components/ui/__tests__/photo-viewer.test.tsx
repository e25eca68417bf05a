import { screen } from "@testing-library/react-native";

import { PhotoViewer } from "@/components/ui/photo-viewer";
import { renderWithProviders } from "@/testing/render-with-providers";

it("does not truncate a photo's description", async () => {
  const photo = { uri: "file:///ember.jpg", description: "A red gecko on a leaf" };

  await renderWithProviders(<PhotoViewer photos={[photo]} onClose={jest.fn()} />);

  expect(screen.getByText("A red gecko on a leaf")).not.toHaveProp("numberOfLines");
});
