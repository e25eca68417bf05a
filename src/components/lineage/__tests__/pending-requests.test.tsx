import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { PendingRequests } from "@/components/lineage/pending-requests";
import { createUserSummary } from "@/testing/factories";
import { apiServer, http } from "@/testing/mock-api";
import { renderWithProviders } from "@/testing/render-with-providers";

it("rejects a link only after the keeper confirms", async () => {
  const gecko = { name: "Pumpkin", sex: "unsexed", hatchDate: null, coverPhoto: null };
  const parentLinks = [
    { id: "link-1", role: "sire", child: gecko, parent: gecko, requester: createUserSummary() },
  ];
  const rejectedIds = [];
  apiServer.use(
    http.get("/requests", ({ response }) => response(200).json({ parentLinks, transfers: [] })),
    http.post("/parent-links/{id}/reject", ({ params, response }) => {
      rejectedIds.push(params.id);
      return response(204).empty();
    }),
  );
  const { services } = await renderWithProviders(<PendingRequests />);
  services.showConfirmation.mockResolvedValueOnce(false);

  await userEvent.press(await screen.findByRole("button", { name: "Reject" }));
  await userEvent.press(await screen.findByRole("button", { name: "Reject", busy: false }));

  await waitFor(() => expect(rejectedIds).toEqual(["link-1"]));
  expect(services.showConfirmation).toHaveBeenCalledTimes(2);
});
