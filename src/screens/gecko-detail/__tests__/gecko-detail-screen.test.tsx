import { screen } from "@testing-library/react-native";

import { openGeckoScreen, pressButton } from "@/testing/gecko-screens";

it("shows the hatch date unchanged in Los Angeles", async () => {
  await openGeckoScreen((id) => `/geckos/${id}`, { geckoFields: { hatchDate: "2024-03-01" } });

  expect(await screen.findByText("Hatched Mar 1, 2024")).toBeVisible();
});

it("offers a suspended owner no edit", async () => {
  await openGeckoScreen((id) => `/geckos/${id}`, { userFields: { status: "suspended" } });

  expect(await screen.findByRole("heading", { name: "Ember" })).toBeVisible();
  expect(screen.queryByRole("button", { name: "Edit gecko" })).toBeNull();
});

it("does not explain a male's weight drop with egg laying", async () => {
  const latestWeight = { date: "2024-03-01", grams: 24, dropPercent: 20 };

  await openGeckoScreen((id) => `/geckos/${id}?tab=growth`, {
    geckoFields: { sex: "male", latestWeight },
    entryFields: [{ grams: 24 }],
  });

  expect(await screen.findByText(/^Down 20%/)).not.toHaveTextContent(/lay/);
});

it("lets a suspended owner reach the share link, to turn it off", async () => {
  await openGeckoScreen((id) => `/geckos/${id}`, { userFields: { status: "suspended" } });

  await pressButton("More options");

  expect(await screen.findByRole("button", { name: "Share pedigree" })).toBeOnTheScreen();
});
