import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { useState } from "react";

import { ApiError } from "@/api/api-error";
import { ActionSheet } from "@/components/ui/action-sheet";
import { Button } from "@/components/ui/button";
import { CountryPicker } from "@/components/ui/country-picker";
import { PagedList } from "@/components/ui/paged-list";
import { QueryState } from "@/components/ui/query-state";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { setDisplayPreferences, useDisplayPreferences } from "@/state/display-preferences";
import { renderWithProviders } from "@/testing/render-with-providers";

const serverError = new ApiError(500, { code: "internal_error" });

describe("display preferences", () => {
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
});

describe("controls", () => {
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

  it("runs an action sheet's item after the sheet has closed", async () => {
    const openStates = [];
    function Menu() {
      const [isOpen, setIsOpen] = useState(true);
      const recordOpenState = () => openStates.push(screen.queryByText("Cancel") !== null);
      const items = [{ label: "Delete", onPress: recordOpenState }];
      return <ActionSheet isOpen={isOpen} onClose={() => setIsOpen(false)} items={items} />;
    }
    await renderWithProviders(<Menu />);

    await fireEvent.press(screen.getByRole("button", { name: "Delete" }));

    expect(openStates).toEqual([false]);
  });

  it("closes a full-height sheet from a button beside its title", async () => {
    const onClose = jest.fn();
    await renderWithProviders(
      <CountryPicker isOpen value={null} onChange={jest.fn()} onClose={onClose} />,
    );
    const header = screen.getByRole("heading", { name: "Country" }).parent;

    await fireEvent.press(within(header).getByRole("button", { name: "Close" }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it("picks a country by search", async () => {
    const onChange = jest.fn();
    await renderWithProviders(
      <CountryPicker isOpen value={null} onChange={onChange} onClose={jest.fn()} />,
    );

    await fireEvent.changeText(screen.getByLabelText("Search countries"), "south k");
    await fireEvent.press(await screen.findByRole("radio", { name: "South Korea" }));

    expect(onChange).toHaveBeenCalledWith("KR");
  });
});

describe("query states", () => {
  const renderQuery = (query) =>
    renderWithProviders(
      <QueryState query={query} skeleton={<Text>Skeleton</Text>}>
        {(name) => <Text>{name}</Text>}
      </QueryState>,
    );

  it.each([
    ["Skeleton", {}],
    ["You’re offline", { isPaused: true }],
    ["Couldn’t load this", { error: serverError }],
    ["Ember", { data: "Ember", error: serverError }],
    ["Nothing here", { data: "Ember", error: new ApiError(404, { code: "not_found" }) }],
  ])("shows %s", async (expectedText, query) => {
    await renderQuery(query);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it("keeps a list's rows when its next page fails, and offers Retry", async () => {
    const query = { error: serverError, isFetchNextPageError: true, retry: jest.fn() };
    await renderWithProviders(
      <PagedList
        query={query}
        data={["Ember"]}
        empty={null}
        renderItem={({ item }) => <Text>{item}</Text>}
      />,
    );

    await fireEvent.press(screen.getByRole("button", { name: "Retry" }));

    expect(screen.getByText("Ember")).toBeVisible();
    expect(query.retry).toHaveBeenCalledTimes(1);
  });
});
