import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { LineageTab } from "@/components/lineage/lineage-tab";
import { useLineageLiveUpdates } from "@/hooks/lineage/use-lineage-live-updates";
import { createCurrentUser } from "@/testing/factories";
import { createGecko } from "@/testing/gecko-factories";
import { createLineageNode, createRelative, serveLineage } from "@/testing/lineage-factories";
import { apiServer, http } from "@/testing/mock-api";
import { renderWithProviders } from "@/testing/render-with-providers";

const user = createCurrentUser();
const ember = createGecko({ id: "ember", owner: user });
const emberNode = createLineageNode(1, createRelative("Ember", { owner: user }));

function serveSire(linkFields) {
  serveLineage([emberNode, createLineageNode(2, createRelative("Basalt"), linkFields)]);
}

function LiveLineageTab() {
  useLineageLiveUpdates();
  return <LineageTab gecko={ember} />;
}

describe("LineageTab", () => {
  it("shows a verification as soon as the server announces it", async () => {
    serveSire({ state: "pending" });
    const { socket } = await renderWithProviders(<LiveLineageTab />, { user });
    await screen.findByText("Sire of Ember · Pending confirmation");

    serveSire({ isRecordedByOwner: false, confirmedByHandle: "mossy" });
    await act(() => socket.emitFromServer("lineage:changed", {}));

    expect(await screen.findByText("Sire of Ember · Confirmed by @mossy")).toBeOnTheScreen();
  });

  it("lets the requester cancel a pending link", async () => {
    serveSire({ state: "pending" });
    const deletedIds = [];
    apiServer.use(
      http.delete("/parent-links/{id}", ({ params, response }) => {
        deletedIds.push(params.id);
        return response(204).empty();
      }),
    );
    await renderWithProviders(<LineageTab gecko={ember} />, { user });

    await userEvent.press(await screen.findByText("Cancel the request for Basalt"));

    await waitFor(() => expect(deletedIds).toEqual(["link-2"]));
  });

  it("flags a coefficient that counts pending links", async () => {
    serveLineage([emberNode, createLineageNode(2, { kind: "private" })], { hasPendingLinks: true });

    await renderWithProviders(<LineageTab gecko={ember} />, { user });

    expect(await screen.findByText("Pending links")).toBeOnTheScreen();
  });

  it("gives no rating while no ancestor is known", async () => {
    serveLineage([emberNode]);

    await renderWithProviders(<LineageTab gecko={ember} />, { user });

    await screen.findByText("Add sire");
    expect(screen.queryByText("OK")).toBeNull();
  });

  it("offers a suspended owner no empty slot to fill", async () => {
    serveLineage([emberNode]);

    await renderWithProviders(<LineageTab gecko={ember} />, {
      user: { ...user, status: "suspended" },
    });

    expect(await screen.findByText("Unknown dam")).toBeOnTheScreen();
    expect(screen.queryByText("Add dam")).toBeNull();
  });

  it.each([
    ["an own active gecko", {}, 1],
    ["a deceased gecko", { status: "deceased" }, 0],
    ["another keeper's gecko", { ownerId: "other-keeper" }, 0],
  ])(
    "offers AI matches only for geckos in the keeper's care: %s",
    async (_name, fields, expectedCount) => {
      serveLineage([emberNode]);

      await renderWithProviders(<LineageTab gecko={{ ...ember, ...fields }} />, { user });

      await screen.findByText("Pairing check");
      expect(screen.queryAllByText("AI matches")).toHaveLength(expectedCount);
    },
  );
});
