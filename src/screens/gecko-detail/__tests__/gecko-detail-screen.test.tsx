import { screen } from "@testing-library/react-native";

import { openGeckoScreen } from "@/testing/gecko-screens";

it("shows the hatch date unchanged in Los Angeles", async () => {
  await openGeckoScreen((id) => `/geckos/${id}`, { geckoFields: { hatchDate: "2024-03-01" } });

  expect(await screen.findByText("Hatched Mar 1, 2024")).toBeVisible();
});

it("offers a suspended owner no edit", async () => {
  await openGeckoScreen((id) => `/geckos/${id}`, { userFields: { status: "suspended" } });

  expect(await screen.findByRole("heading", { name: "Ember" })).toBeVisible();
  expect(screen.queryByRole("button", { name: "Edit gecko" })).toBeNull();
});
