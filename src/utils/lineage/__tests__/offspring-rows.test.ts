import { createOffspring, createRelative } from "@/testing/lineage-factories";
import { listOffspringRows } from "@/utils/lineage/offspring-rows";

const basalt = createRelative("Basalt");

function describeRow(row) {
  if (row.type === "addSibling") return `sibling of ${row.siblingOfId}`;
  if (row.type === "offspring") return row.offspring.child.name;
  return `with ${row.group.mate?.name ?? "unknown"}${row.group.isMatePending ? ", pending" : ""}`;
}

const describeRows = (offspring, editorId = null) =>
  listOffspringRows(offspring, editorId).map(describeRow);

describe("listOffspringRows", () => {
  it("groups offspring by mate", () => {
    const offspring = [
      createOffspring(createRelative("Pip"), { mate: basalt }),
      createOffspring(createRelative("Fig")),
      createOffspring(createRelative("Iris"), { mate: basalt }),
    ];

    expect(describeRows(offspring)).toEqual(["with Basalt", "Pip", "Iris", "with unknown", "Fig"]);
  });

  it("separates a mate's pending links from the settled ones", () => {
    const offspring = [
      createOffspring(createRelative("Pip"), { mate: basalt, isMatePending: true }),
      createOffspring(createRelative("Fig"), { mate: basalt }),
    ];

    expect(describeRows(offspring)).toEqual(["with Basalt, pending", "Pip", "with Basalt", "Fig"]);
  });

  it("puts the youngest first", () => {
    const offspring = [
      createOffspring(createRelative("Pip", { hatchDate: "2025-05-01" })),
      createOffspring(createRelative("Fig", { hatchDate: "2026-05-01" })),
    ];

    expect(describeRows(offspring)).toEqual(["with unknown", "Fig", "Pip"]);
  });

  it("offers a sibling of the editor's own offspring", () => {
    const offspring = [
      createOffspring(createRelative("Pip")),
      createOffspring(createRelative("Fig", { owner: { id: "me", handle: "fernhouse" } })),
    ];

    expect(describeRows(offspring, "me")).toEqual(["with unknown", "sibling of fig", "Pip", "Fig"]);
  });
});
