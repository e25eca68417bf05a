import { fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";

import { ActionSheet } from "@/components/ui/action-sheet";
import { CountryPicker } from "@/components/ui/country-picker";
import { renderWithProviders } from "@/testing/render-with-providers";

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

it("closes a full-height sheet from its Cancel button", async () => {
  const onClose = jest.fn();
  await renderWithProviders(
    <CountryPicker isOpen value={null} onChange={jest.fn()} onClose={onClose} />,
  );

  await fireEvent.press(screen.getByRole("button", { name: "Cancel" }));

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
