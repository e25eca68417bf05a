import { screen, userEvent } from "@testing-library/react-native";

import { createCurrentUser } from "@/testing/factories";
import { createGecko, serveCollection } from "@/testing/gecko-factories";
import {
  createHatchlings,
  createOffspring,
  createRelative,
  serveOffspring,
} from "@/testing/lineage-factories";
import { renderApp } from "@/testing/render-app";

async function openOffspringTab(offspring) {
  const user = createCurrentUser();
  serveCollection([createGecko({ id: "basalt", name: "Basalt", sex: "male", owner: user })]);
  serveOffspring(offspring);
  return renderApp("/geckos/basalt?tab=offspring", { user });
}

describe("the Offspring tab", () => {
  it("counts the offspring of every page without a press", async () => {
    await openOffspringTab(createHatchlings(250));

    expect(await screen.findByRole("heading", { name: "250 offspring" })).toBeOnTheScreen();
  });

  it("mounts only the rows near the screen", async () => {
    await openOffspringTab(createHatchlings(100));

    const rows = await screen.findAllByText(/^Hatchling /);

    expect(rows.length).toBeLessThan(40);
  });

  it("marks a mate whose link is pending", async () => {
    const mate = createRelative("Chili");

    await openOffspringTab([createOffspring(createRelative("Pip"), { mate, isMatePending: true })]);

    expect(await screen.findByRole("button", { name: /With Chili/ })).toHaveTextContent(/Pending/);
  });

  it("starts a hatchling of a new mate when there are offspring already", async () => {
    await openOffspringTab(createHatchlings(1));

    await userEvent.press(await screen.findByRole("button", { name: "Add a hatchling" }));

    expect(await screen.findByLabelText("Sire, Basalt")).toBeOnTheScreen();
  });
});
