import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { createDiscoveredKeeper } from "@/testing/discover-factories";
import { apiServer, http } from "@/testing/mock-api";
import { renderApp } from "@/testing/render-app";
import { createActivityItem } from "@/testing/safety-factories";

/** Serves the current contents of `items`. */
function serveActivity(items) {
  apiServer.use(
    http.get("/activity", ({ response }) => response(200).json({ items, nextCursor: null })),
  );
}

it("shows an item that arrives live", async () => {
  const items = [];
  serveActivity(items);
  const app = await renderApp("/activity");
  await screen.findByText("Nothing yet");

  items.push(createActivityItem({ kind: "comment", text: "That dorsal!" }));
  await act(() => app.socket.emitFromServer("activity:new", items[0]));

  expect(await screen.findByText("fernhouse commented: “That dorsal!”")).toBeOnTheScreen();
});

it("marks its items read only once the screen is left", async () => {
  const markRead = jest.fn(({ response }) => response(204).empty());
  apiServer.use(http.post("/activity/read", markRead));
  serveActivity([createActivityItem({ isRead: false })]);
  await renderApp("/activity");
  await screen.findByRole("button", { name: /fernhouse started following you.*New/ });
  expect(markRead).not.toHaveBeenCalled();

  await act(() => router.push("/settings/blocked"));

  await waitFor(() => expect(markRead).toHaveBeenCalledTimes(1));
});

it("suggests keepers to follow while it is empty", async () => {
  serveActivity([]);
  apiServer.use(
    http.get("/discover/suggested-keepers", ({ response }) =>
      response(200).json({ items: [createDiscoveredKeeper()] }),
    ),
  );

  await renderApp("/activity");

  expect(await screen.findByRole("button", { name: "Follow Fernhouse Geckos" })).toBeOnTheScreen();
});
