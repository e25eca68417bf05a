import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { HttpResponse } from "msw";

import { saveQueueItem } from "@/state/offline-queue/queue-storage";
import { openUserStorage } from "@/state/session/user-session";
import { createCurrentUser, createUserSummary } from "@/testing/factories";
import { createFakeServices } from "@/testing/fake-services";
import { apiServer, http } from "@/testing/mock-api";
import { renderApp, waitForPathname } from "@/testing/render-app";
import { setOnline } from "@/testing/test-session";

async function pressSignOut(options) {
  const app = await renderApp("/settings", options);
  await fireEvent.press(await screen.findByRole("button", { name: "Sign out" }));
  return app;
}

function recordRevocations() {
  const authorizationHeaders = [];
  apiServer.use(
    http.delete("/auth/session", ({ request, response }) => {
      authorizationHeaders.push(request.headers.get("Authorization"));
      return response(204).empty();
    }),
  );
  return authorizationHeaders;
}

it("closes the socket and opens Sign-in", async () => {
  const app = await pressSignOut();

  await waitForPathname(app, "/sign-in");
  expect(app.socket.connected).toBe(false);
});

it("revokes the token", async () => {
  const revocations = recordRevocations();

  await pressSignOut();

  await waitFor(() => expect(revocations).toEqual(["Bearer test-token"]));
});

it("without a connection, revokes the token when the network returns", async () => {
  const failRequest = jest.fn(() => HttpResponse.error());
  apiServer.use(http.untyped.delete("*/auth/session", failRequest));
  await setOnline(false);
  await pressSignOut();
  await waitFor(() => expect(failRequest).toHaveBeenCalled());
  const revocations = recordRevocations();

  await setOnline(true);

  await waitFor(() => expect(revocations).toEqual(["Bearer test-token"]));
});

it("a token that an earlier run could not revoke is revoked at start", async () => {
  const services = createFakeServices();
  await services.tokenStore.setUnrevokedTokens(["old-token"]);
  const revocations = recordRevocations();

  await renderApp("/", { user: null, services });

  await waitFor(() => expect(revocations).toEqual(["Bearer old-token"]));
});

it("warns about unsent items", async () => {
  const user = createCurrentUser();
  const payload = { id: "message-1", recipient: createUserSummary(), text: "Saturday works." };
  saveQueueItem(openUserStorage(user.id), {
    id: "item-1",
    sequenceNumber: 1,
    createdAt: "2026-01-01T00:00:00.000Z",
    status: "failed",
    operation: { type: "sendMessage", payload },
  });

  const { services } = await pressSignOut({ user });

  expect(services.showConfirmation.mock.lastCall[0].message).toBe(
    "1 item hasn’t been sent yet and will be lost, along with your drafts.",
  );
});

it("declining keeps the session", async () => {
  const services = createFakeServices();
  services.showConfirmation.mockResolvedValueOnce(false);

  await pressSignOut({ services });

  expect(await services.tokenStore.getToken()).toBe("test-token");
});
