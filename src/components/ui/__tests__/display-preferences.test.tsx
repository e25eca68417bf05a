import { act, screen } from "@testing-library/react-native";

import { Text } from "@/components/ui/text";
import { setDisplayPreferences, useDisplayPreferences } from "@/state/display-preferences";
import { renderWithProviders } from "@/testing/render-with-providers";

afterEach(() => act(() => setDisplayPreferences(useDisplayPreferences.getInitialState())));

it("overrides the system's colour scheme", async () => {
  await renderWithProviders(<Text>Ember</Text>);

  await act(() => setDisplayPreferences({ appearance: "dark" }));

  expect(screen.getByText("Ember")).toHaveStyle({ color: "#F1ECDC" });
});

it("scales text up to its variant's limit", async () => {
  setDisplayPreferences({ textScale: 2 });

  await renderWithProviders(<Text variant="title">Ember</Text>);

  expect(screen.getByText("Ember")).toHaveStyle({ fontSize: 33 });
  expect(screen.getByText("Ember")).toHaveProp("maxFontSizeMultiplier", 1);
});

it("uses a heading font with Hangul in Korean", async () => {
  setDisplayPreferences({ language: "ko" });

  await renderWithProviders(<Text variant="title">메시지</Text>);

  expect(screen.getByText("메시지")).toHaveStyle({ fontFamily: "NotoSerifKR_900Black" });
});
