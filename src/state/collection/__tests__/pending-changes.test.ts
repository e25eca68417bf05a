import { createGecko, createWeightEntry } from "@/testing/gecko-factories";

import { toOwnGecko, toStoredGecko } from "../own-gecko";
import { applyPendingChanges, type WeightItem } from "../pending-changes";

const context = { userId: "user", getFileUri: () => "", getWeights: () => [] };
const ember = toOwnGecko(toStoredGecko(createGecko({ name: "Ember" })), "");
const pesto = toOwnGecko(toStoredGecko(createGecko({ name: "Pesto" })), "");

function createWeightItem(geckoId: string, fields = {}): WeightItem {
  const entry = createWeightEntry({ geckoId, ...fields });
  return {
    id: entry.id,
    sequenceNumber: 1,
    createdAt: "2026-01-01T00:00:00.000Z",
    status: "pending",
    operation: { type: "createWeight", payload: { geckoName: "", entry, replaceExisting: false } },
  };
}

it("a pending gecko keeps its identity when another gecko's weight is queued", () => {
  const emberItem = createWeightItem(ember.id);
  const [expectedGecko] = applyPendingChanges([ember, pesto], [], [emberItem], context);

  const items = [emberItem, createWeightItem(pesto.id)];
  const [gecko] = applyPendingChanges([ember, pesto], [], items, context);

  expect(gecko).toBe(expectedGecko);
});

it("a pending gecko shows a second queued weight", () => {
  const firstItem = createWeightItem(ember.id, { date: "2024-03-01", grams: 30 });
  applyPendingChanges([ember], [], [firstItem], context);

  const items = [firstItem, createWeightItem(ember.id, { date: "2024-03-08", grams: 31 })];
  const [gecko] = applyPendingChanges([ember], [], items, context);

  expect(gecko?.latestWeight?.grams).toBe(31);
});

it("a pending gecko shows a change of its saved record", () => {
  const items = [createWeightItem(ember.id)];
  applyPendingChanges([ember], [], items, context);

  const [gecko] = applyPendingChanges([{ ...ember, name: "Cinder" }], [], items, context);

  expect(gecko).toMatchObject({ name: "Cinder", syncStatus: "pending" });
});
