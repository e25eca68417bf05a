import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { HttpResponse } from "msw";

import { ShareScreen } from "@/screens/sharing/share-screen";
import { createGecko, serveCollection } from "@/testing/gecko-factories";
import { apiServer, http } from "@/testing/mock-api";
import { renderWithProviders } from "@/testing/render-with-providers";

jest.mock("expo-router/stack", () => ({ Stack: { Screen: () => null } }));

const SHARE_URL = "https://crestkin.test/p/0123abcd";

/** `writes` lists the changes that reach the server, in order. */
async function renderShareScreen({ url, visibility }) {
  const gecko = createGecko({ visibility });
  const writes = [];
  serveCollection([gecko]);
  apiServer.use(
    http.get("/geckos/{id}/share-link", ({ response }) => response(200).json({ url })),
    http.put("/geckos/{id}/share-link", ({ response }) => {
      writes.push("createLink");
      return response(200).json({ url: SHARE_URL });
    }),
    http.delete("/geckos/{id}/share-link", ({ response }) => {
      writes.push("deleteLink");
      return response(204).empty();
    }),
    http.patch("/geckos/{id}", async ({ request, response }) => {
      const changes = await request.json();
      writes.push(changes);
      return response(200).json({ ...gecko, ...changes, version: "2" });
    }),
    http.get("/geckos/{id}/documents/{kind}", ({ params, response }) =>
      response.untyped(HttpResponse.html(`<h1>${params.kind}</h1>`)),
    ),
  );
  return { writes, ...(await renderWithProviders(<ShareScreen geckoId={gecko.id} />)) };
}

async function pressButton(name) {
  await fireEvent.press(await screen.findByRole("button", { name }));
}

it("makes a private gecko public before it turns the link on", async () => {
  const { writes } = await renderShareScreen({ url: null, visibility: "private" });

  await pressButton("Make public and share");

  expect(await screen.findByText(SHARE_URL)).toBeOnTheScreen();
  expect(writes).toEqual([{ visibility: "public" }, "createLink"]);
});

it("turns the link off only after a confirmation", async () => {
  const { writes, services } = await renderShareScreen({ url: SHARE_URL, visibility: "public" });
  services.showConfirmation.mockResolvedValueOnce(false);

  await pressButton("Turn off link");
  await pressButton("Turn off link");

  await screen.findByRole("button", { name: "Turn on share link" });
  expect(writes).toEqual(["deleteLink"]);
});

it("shares the label as a PDF of the label's size", async () => {
  const { services } = await renderShareScreen({ url: SHARE_URL, visibility: "public" });

  await pressButton("Share PDF: Tub label");

  await waitFor(() =>
    expect(services.printing.sharePdf).toHaveBeenCalledWith({
      html: "<h1>label</h1>",
      fileName: "Ember - Tub label.pdf",
      width: 252,
      height: 144,
    }),
  );
});

it("shows not found for a gecko that is not the keeper's", async () => {
  serveCollection([]);

  await renderWithProviders(<ShareScreen geckoId="another-keepers-gecko" />);

  expect(await screen.findByText("This gecko isn’t here")).toBeOnTheScreen();
});
