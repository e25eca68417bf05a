import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { createFakeServices } from "@/testing/fake-services";
import { setFontScale } from "@/testing/font-scale";
import { createLineageNode, createRelative, serveLineage } from "@/testing/lineage-factories";
import { renderApp } from "@/testing/render-app";

const atlas = createRelative("Atlas");
const NODES = [
  createLineageNode(1, createRelative("Ember")),
  createLineageNode(2, createRelative("Basalt")),
  createLineageNode(3, createRelative("Chili"), { state: "pending" }),
  { ...createLineageNode(4, atlas), occurrenceCount: 2 },
  createLineageNode(5, { kind: "private" }),
  { ...createLineageNode(6, atlas), occurrenceCount: 2 },
];

it("opens as a list at a large font scale", async () => {
  setFontScale(2);
  serveLineage(NODES);

  await renderApp("/geckos/ember/lineage");

  expect(await screen.findByRole("heading", { name: "Grandparents" })).toBeOnTheScreen();
  expect(screen.queryByTestId("tree-canvas")).toBeNull();
});

describe("with a screen reader", () => {
  function openLineage() {
    serveLineage(NODES);
    const services = createFakeServices();
    services.isScreenReaderEnabled.mockResolvedValue(true);
    return renderApp("/geckos/ember/lineage", { services });
  }

  it("reads each generation's heading, then its ancestors and their links", async () => {
    await openLineage();
    await screen.findByRole("heading", { name: "Parents" });

    const texts = screen.getAllByText(/parents$|^(Sire|Dam) of /i);

    expect(texts.map(({ props }) => props.children.props.children)).toEqual([
      "Parents",
      "Sire of Ember · Recorded by owner",
      "Dam of Ember · Pending confirmation",
      "Grandparents",
      "Sire of Basalt · Recorded by owner · Appears 2×",
      "Dam of Basalt · Recorded by owner",
      "Sire of Chili · Recorded by owner · Appears 2×",
      "Dam of Chili",
    ]);
  });

  it("opens an ancestor from its row", async () => {
    const app = await openLineage();

    await userEvent.press(await screen.findByText("Dam of Ember · Pending confirmation"));

    expect(app.getPathname()).toBe("/geckos/chili");
  });

  it("explains a private ancestor, which has no screen", async () => {
    const { services } = await openLineage();

    await userEvent.press(await screen.findByText("Private ancestor"));

    expect(services.showConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({ title: "Private ancestor" }),
    );
  });
});

describe("the tree", () => {
  async function openTree(nodes) {
    serveLineage(nodes);
    await renderApp("/geckos/ember/lineage");
    await fireEvent(await screen.findByTestId("tree-canvas"), "layout", {
      nativeEvent: { layout: { width: 393, height: 580 } },
    });
  }

  it("counts the ancestors that are off the screen", async () => {
    await openTree([...NODES, createLineageNode(8, createRelative("Titan"))]);

    expect(screen.getByRole("button", { name: "1 more ancestor" })).toBeOnTheScreen();
  });

  it("announces no more ancestors when all of them are on the screen", async () => {
    await openTree(NODES);

    expect(screen.getByText("Basalt")).toBeOnTheScreen();
    expect(screen.queryByText(/more ancestor/)).toBeNull();
  });
});
