import { screen } from "@testing-library/react-native";

import { createProfile } from "@/testing/discover-factories";
import { createCurrentUser } from "@/testing/factories";
import { apiServer, http } from "@/testing/mock-api";
import { renderApp } from "@/testing/render-app";

it("tells a suspended user why they cannot follow", async () => {
  const profile = createProfile();
  apiServer.use(http.get("/users/{id}", ({ response }) => response(200).json(profile)));

  await renderApp(`/keepers/${profile.id}`, { user: createCurrentUser({ status: "suspended" }) });

  expect(await screen.findByText(/Your account is suspended/)).toBeOnTheScreen();
});
