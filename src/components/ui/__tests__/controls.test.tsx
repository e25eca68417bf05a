import { fireEvent, screen } from "@testing-library/react-native";

import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/text-field";
import { renderWithProviders } from "@/testing/render-with-providers";

it("ignores a press on a loading button", async () => {
  const onPress = jest.fn();
  await renderWithProviders(<Button isLoading label="Save" onPress={onPress} />);

  await fireEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(onPress).not.toHaveBeenCalled();
});

it("counts a text field's graphemes", async () => {
  await renderWithProviders(<TextField label="Bio" value="Hi 👨‍👩‍👧‍👦" maxCharacters={2000} />);

  expect(screen.getByText("4 / 2,000")).toBeVisible();
});
