import { screen, waitFor } from "@testing-library/react-native";

import { openGeckoScreen, pressButton, typeText } from "@/testing/gecko-screens";
import { getTodayDate } from "@/utils/calendar-date";

it("shows the change from the previous weight while typing", async () => {
  await openGeckoScreen((id) => `/geckos/${id}/weight`, { entryFields: [{ grams: 30 }] });

  await typeText("Weight in grams", "25");

  expect(screen.getByText("Previous: 30.0 g on Mar 1, 2024")).toBeVisible();
  expect(screen.getByText("−5.0 g · −17%")).toBeVisible();
});

it("asks before replacing the weight of the same date", async () => {
  const entryFields = [{ date: getTodayDate(), grams: 30 }];
  const { bodies, services, waitForClose } = await openGeckoScreen((id) => `/geckos/${id}/weight`, {
    entryFields,
  });

  await typeText("Weight in grams", "31,5");
  await pressButton("Save");

  await waitForClose();
  expect(services.showConfirmation.mock.calls).toMatchObject([[{ title: "Replace 30.0 g?" }]]);
  expect(bodies).toMatchObject([{ grams: 31.5, replaceExisting: true }]);
});

it("saves each weight of Weigh all and ends with a summary", async () => {
  const { bodies } = await openGeckoScreen("/weigh-all");

  await typeText("Weight in grams", "12");
  await pressButton("Save and finish");

  expect(await screen.findByText("1 gecko weighed")).toBeVisible();
  await waitFor(() => expect(bodies).toMatchObject([{ grams: 12, date: getTodayDate() }]));
});

it("opens the growth of a gecko that Weigh all flagged", async () => {
  await openGeckoScreen("/weigh-all", { entryFields: [{ grams: 30 }] });
  await typeText("Weight in grams", "24");
  await pressButton("Save and finish");

  await pressButton(/^Ember, 24.0 g · −20%/);

  expect(await screen.findByRole("radio", { name: "Growth" })).toBeChecked();
});
