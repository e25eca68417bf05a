import { screen, userEvent } from "@testing-library/react-native";

import { ParentFields } from "@/components/lineage/parent-fields";
import { createGecko, serveCollection } from "@/testing/gecko-factories";
import { createLineageNode, createRelative, serveLineage } from "@/testing/lineage-factories";
import { renderWithProviders } from "@/testing/render-with-providers";

const emberNode = createLineageNode(1, createRelative("Ember"));

const renderFields = (sireId) =>
  renderWithProviders(
    <ParentFields geckoId="ember" sireId={sireId} damId={null} onChange={jest.fn()} />,
  );

describe("ParentFields", () => {
  it("shows a private parent, for which the form has no id", async () => {
    serveLineage([emberNode, createLineageNode(2, { kind: "private" })]);

    await renderFields(null);

    expect(await screen.findByLabelText("Sire, Private ancestor")).toBeOnTheScreen();
  });

  it("says what a request reveals when a parent is another keeper's", async () => {
    serveLineage([emberNode, createLineageNode(2, createRelative("Basalt"), { state: "pending" })]);

    await renderFields("basalt");

    expect(await screen.findByLabelText("Sire, Pending, Basalt")).toBeOnTheScreen();
    expect(screen.getByText(/even if it’s private/)).toBeOnTheScreen();
  });

  it("marks a parent that the server no longer shows, and announces no request", async () => {
    await renderFields("deleted-sire");

    expect(await screen.findByLabelText("Sire, No longer available")).toBeOnTheScreen();
    expect(screen.queryByText(/even if it’s private/)).toBeNull();
  });

  it("marks the current parent in the picker", async () => {
    serveCollection([
      createGecko({ name: "Atlas", sex: "male" }),
      createGecko({ id: "basalt", name: "Basalt", sex: "male" }),
    ]);
    await renderFields("basalt");

    await userEvent.press(await screen.findByLabelText("Sire, Basalt"));

    expect(await screen.findByRole("button", { selected: true })).toHaveTextContent(/^Basalt/);
  });

  it("lists a deceased male after the living ones, with his status", async () => {
    serveCollection([
      createGecko({ name: "Atlas", idCode: "A-1", sex: "male", status: "deceased" }),
      createGecko({ name: "Basalt", idCode: "B-1", sex: "male" }),
    ]);
    await renderFields(null);

    await userEvent.press(screen.getByLabelText("Sire, Choose"));

    const options = await screen.findAllByRole("button", { name: /, Male/ });
    expect(options.map(({ props }) => props.accessibilityLabel)).toEqual([
      "Basalt, B-1, Male",
      "Atlas, A-1 · Deceased, Male",
    ]);
  });
});
