import { screen } from "@testing-library/react-native";

import { openGeckoScreen, pressButton, typeText } from "@/testing/gecko-screens";

it("offers no status filter for a search without results", async () => {
  await openGeckoScreen("/geckos");
  await pressButton("Search");

  await typeText("Search name, ID code or morph", "zebra");

  expect(await screen.findByText("No gecko matches")).toBeOnTheScreen();
  expect(screen.queryByRole("radio", { name: /^All/ })).toBeNull();
});
