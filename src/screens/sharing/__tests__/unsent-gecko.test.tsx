import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { openGeckoScreen, pressButton, typeText } from "@/testing/gecko-screens";
import { apiServer, http } from "@/testing/mock-api";
import { setOnline } from "@/testing/test-session";

async function openShareScreenOfUnsentGecko() {
  const { waitForClose, getPathname } = await openGeckoScreen("/gecko-editor");
  await setOnline(false);
  await typeText("Name", "Pip");
  await pressButton("Save");
  await waitForClose();
  await pressButton(/^Pip/);
  await act(() => router.push(`${getPathname()}/share`));
}

it("says that a gecko added offline is not sent yet", async () => {
  await openShareScreenOfUnsentGecko();

  expect(await screen.findByText("Not sent yet")).toBeOnTheScreen();
});

it("offers the link once the gecko is sent", async () => {
  await openShareScreenOfUnsentGecko();
  apiServer.use(
    http.get("/geckos/{id}/share-link", ({ response }) => response(200).json({ url: null })),
  );

  await setOnline(true);

  expect(await screen.findByText("Hand a buyer the pedigree")).toBeOnTheScreen();
});
