import { screen } from "@testing-library/react-native";

import { LineageScreen } from "@/screens/lineage/lineage-screen";
import { createFakeServices } from "@/testing/fake-services";
import { createLineage, createLineageNode, createRelative } from "@/testing/lineage-factories";
import { apiServer, http } from "@/testing/mock-api";
import { renderWithProviders } from "@/testing/render-with-providers";

jest.mock("expo-router/stack", () => ({ Stack: { Screen: () => null } }));

it("opens as a list by generation when a screen reader is on", async () => {
  const nodes = [
    createLineageNode(1, createRelative("Ember")),
    createLineageNode(2, createRelative("Basalt")),
  ];
  apiServer.use(
    http.get("/geckos/{id}/lineage", ({ response }) => response(200).json(createLineage(nodes))),
  );
  const services = createFakeServices();
  services.isScreenReaderEnabled.mockResolvedValue(true);

  await renderWithProviders(<LineageScreen geckoId="ember" />, { services });

  expect(await screen.findByRole("heading", { name: "Parents" })).toBeOnTheScreen();
});
