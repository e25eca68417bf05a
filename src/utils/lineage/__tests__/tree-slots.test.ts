import { i18n } from "@/i18n";
import { createLineageNode, createRelative } from "@/testing/lineage-factories";
import { createTree, describeSlot, getSlotTitle } from "@/utils/lineage/tree-slots";

const { t } = i18n;
const OWN = { owner: { id: "me", handle: "fernhouse" } };

const listTitles = (nodes, editorId) =>
  createTree(nodes, 5, editorId).slots.map((slot) => getSlotTitle(t, slot));

describe("createTree", () => {
  const nodes = [
    createLineageNode(1, createRelative("Ember", OWN)),
    createLineageNode(2, createRelative("Basalt", OWN)),
  ];

  it("offers the owner a slot for each missing parent", () => {
    expect(listTitles(nodes, "me")).toEqual(["Ember", "Basalt", "Add sire", "Add dam", "Add dam"]);
  });

  it("leaves out two unknown parents for anyone else", () => {
    expect(listTitles(nodes, "visitor")).toEqual(["Ember", "Basalt", "Unknown dam"]);
  });

  it("names private and removed ancestors by their kind", () => {
    const hiddenParents = [
      nodes[0],
      createLineageNode(2, { kind: "private" }),
      createLineageNode(3, { kind: "removed" }),
    ];

    expect(listTitles(hiddenParents, "me")).toEqual([
      "Ember",
      "Private ancestor",
      "Removed ancestor",
    ]);
  });
});

describe("describeSlot", () => {
  it.each([
    [{}, "Recorded by owner"],
    [{ isRecordedByOwner: false, confirmedByHandle: "mossy" }, "Confirmed by @mossy"],
    [{ isRecordedByOwner: false }, "Confirmed by its keeper"],
    [{ state: "pending" }, "Pending confirmation"],
    [{ state: "stated" }, "Stated by keeper"],
  ])("describes the link %j as %s", (linkFields, expectedText) => {
    const nodes = [
      createLineageNode(1, createRelative("Ember")),
      createLineageNode(2, createRelative("Basalt"), linkFields),
    ];

    const [, sireSlot] = createTree(nodes, 5, null).slots;

    expect(describeSlot(t, sireSlot)).toBe(`Sire of Ember · ${expectedText}`);
  });
});
