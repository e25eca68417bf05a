import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { PrivateAncestorsNotice } from "@/components/lineage/private-ancestors-notice";
import { createGecko, serveCollection } from "@/testing/gecko-factories";
import { createLineageNode, createRelative, serveLineage } from "@/testing/lineage-factories";
import { apiServer, http } from "@/testing/mock-api";
import { renderWithProviders } from "@/testing/render-with-providers";

/** Only the sire, Basalt, is both private and an ancestor. */
async function renderNotice() {
  const pedigree = [
    createGecko({ id: "pip", name: "Pip", visibility: "private" }),
    createGecko({ id: "basalt", name: "Basalt", visibility: "private" }),
    createGecko({ id: "ember", name: "Ember", visibility: "public" }),
  ];
  const nodes = pedigree.map(({ name }, index) =>
    createLineageNode(index + 1, createRelative(name)),
  );
  const updates = [];
  serveCollection([...pedigree, createGecko({ name: "Unrelated", visibility: "private" })]);
  serveLineage(nodes);
  apiServer.use(
    http.patch("/geckos/{id}", async ({ params, request, response }) => {
      const changes = await request.json();
      updates.push({ id: params.id, ...changes });
      return response(200).json({ ...pedigree[1], ...changes });
    }),
  );
  const { services } = await renderWithProviders(<PrivateAncestorsNotice geckoId="pip" />);
  const button = await screen.findByRole("button", { name: "Make the ancestor public" });
  return { services, updates, button };
}

describe("PrivateAncestorsNotice", () => {
  it("makes only the keeper's private ancestors public", async () => {
    const { updates, button } = await renderNotice();

    await fireEvent.press(button);

    await waitFor(() => expect(updates).toEqual([{ id: "basalt", visibility: "public" }]));
  });

  it("changes nothing when the keeper keeps them private", async () => {
    const { services, updates, button } = await renderNotice();
    services.showConfirmation.mockResolvedValue(false);

    await fireEvent.press(button);

    expect(screen.getByText(/instead of Basalt/)).toBeOnTheScreen();
    expect(updates).toEqual([]);
  });
});
