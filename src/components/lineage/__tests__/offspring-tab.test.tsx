import { screen, userEvent } from "@testing-library/react-native";

import { createCurrentUser } from "@/testing/factories";
import { createGecko, serveCollection } from "@/testing/gecko-factories";
import { createOffspring, createRelative } from "@/testing/lineage-factories";
import { apiServer, http } from "@/testing/mock-api";
import { renderApp } from "@/testing/render-app";

async function openOffspringTab(offspring) {
  const user = createCurrentUser();
  serveCollection([createGecko({ id: "basalt", name: "Basalt", sex: "male", owner: user })]);
  apiServer.use(
    http.get("/geckos/{id}/offspring", ({ query, response }) => {
      const start = Number(query.get("cursor"));
      const end = start + Number(query.get("limit"));
      const nextCursor = end < offspring.length ? String(end) : null;
      return response(200).json({ items: offspring.slice(start, end), nextCursor });
    }),
  );
  return renderApp("/geckos/basalt?tab=offspring", { user });
}

const createHatchlings = (count) =>
  Array.from({ length: count }, (_, index) =>
    createOffspring(createRelative(`Hatchling ${index}`)),
  );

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
