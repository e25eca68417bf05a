import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import type { Schemas } from "@/api/types";
import { openGeckoScreen, pressButton, typeText } from "@/testing/gecko-screens";
import { createLineageNode, createRelative, serveLineage } from "@/testing/lineage-factories";

/** `storedSireId` is the device's copy, and `currentSire` is what the server's pedigree holds. */
function openSiblingEditor(storedSireId: string | null, currentSire: Schemas["Relative"]) {
  serveLineage([
    createLineageNode(1, createRelative("Ember")),
    createLineageNode(2, currentSire),
    createLineageNode(3, createRelative("Mochi")),
  ]);
  return openGeckoScreen((id) => `/gecko-editor?siblingOfId=${id}`, {
    geckoFields: { name: "Ember", sireId: storedSireId, damId: "mochi" },
  });
}

it.each([
  ["removed", /record was deleted/],
  ["private", /keeps that gecko private/],
] as const)("saves without a sire that is now %s, and says why", async (kind, explanation) => {
  const { bodies } = await openSiblingEditor("basalt", { kind });
  expect(await screen.findByText(explanation)).toBeVisible();

  await typeText("Name", "Pip");
  await pressButton("Save");

  await waitFor(() => expect(bodies).toMatchObject([{ sireId: null, damId: "mochi" }]));
});

it("explains the empty field when the device never had the sire's id", async () => {
  await openSiblingEditor(null, { kind: "private" });

  expect(await screen.findByText("Ember’s sire can’t be linked")).toBeVisible();
});

it("links a sire that has become visible since the last sync", async () => {
  const { bodies } = await openSiblingEditor(null, createRelative("Basalt"));
  await screen.findByLabelText(/^Sire, Pending/);

  await typeText("Name", "Pip");
  await pressButton("Save");

  await waitFor(() => expect(bodies).toMatchObject([{ sireId: "basalt", damId: "mochi" }]));
});

it("does not count the corrected parent as an unsaved change", async () => {
  const { services, waitForClose } = await openSiblingEditor("basalt", { kind: "removed" });
  await screen.findByText("Ember’s sire can’t be linked");

  await act(() => router.back());

  await waitForClose();
  expect(services.showConfirmation).not.toHaveBeenCalled();
});
