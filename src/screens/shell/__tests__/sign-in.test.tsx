import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AuthRequest } from "expo-auth-session";
import { delay, HttpResponse } from "msw";

import { createCurrentUser } from "@/testing/factories";
import { apiServer, createProblemResponse, http } from "@/testing/mock-api";
import { renderApp, waitForPathname } from "@/testing/render-app";

jest.mock("expo-auth-session", () => ({ AuthRequest: jest.fn(), makeRedirectUri: jest.fn() }));

function mockProvider(
  result = { type: "success", params: { code: "code" } },
  user = createCurrentUser(),
) {
  AuthRequest.mockImplementation(() => ({
    codeVerifier: "verifier",
    promptAsync: async () => result,
  }));
  apiServer.use(
    http.untyped.get("*/health", () => HttpResponse.json({})),
    http.get("/me", ({ response }) => response(200).json(user)),
    http.post("/auth/session", ({ response }) => response(201).json({ token: "new-token", user })),
  );
}

async function pressSignIn(initialUrl = "/") {
  const app = await renderApp(initialUrl, { user: null });
  await fireEvent.press(await screen.findByRole("button", { name: "Continue with Apple" }));
  return app;
}

it("a first sign-in stores the token and opens Profile setup", async () => {
  mockProvider(undefined, createCurrentUser({ hasCompletedSetup: false }));

  const app = await pressSignIn();

  await waitForPathname(app, "/profile-setup");
  expect(await app.services.tokenStore.getToken()).toBe("new-token");
});

it("a link that opened the signed-out app opens after sign-in", async () => {
  mockProvider();
  const urlSpy = jest
    .spyOn(jest.requireMock("expo-linking"), "useLinkingURL")
    .mockReturnValue("crestkin://keepers/@mossy");

  const app = await pressSignIn("/keepers/@mossy");

  await waitForPathname(app, "/keepers/@mossy");
  urlSpy.mockRestore();
});

it("a link that opened the app is not kept for its next launch", async () => {
  const linking = jest.requireMock("expo-linking");
  const urlSpy = jest.spyOn(linking, "useLinkingURL").mockReturnValue("crestkin://activity");
  const clearSpy = jest.spyOn(linking, "clearInitialURL");

  await renderApp("/activity");

  expect(clearSpy).toHaveBeenCalled();
  urlSpy.mockRestore();
});

it("cancelling shows no error", async () => {
  mockProvider({ type: "cancel" });

  await pressSignIn();

  await waitFor(() =>
    expect(screen.getByRole("button", { name: "Continue with Apple" })).toBeEnabled(),
  );
  expect(screen.queryByText(/try again/i)).toBeNull();
});

it("a callback with another state is refused", async () => {
  mockProvider({ type: "error", params: { code: "code", state: "other" } });

  const app = await pressSignIn();

  expect(await screen.findByText("Sign-in didn’t go through. Please try again.")).toBeVisible();
  expect(app.getPathname()).toBe("/sign-in");
});

it("the spinner gives way to an inline error after 15 seconds", async () => {
  mockProvider();
  const onRequest = jest.fn(() => delay("infinite"));
  apiServer.use(http.untyped.post("*/auth/session", onRequest));
  await pressSignIn();
  await waitFor(() => expect(onRequest).toHaveBeenCalled());

  await act(async () => jest.advanceTimersByTime(14_000));
  expect(screen.getByRole("button", { name: "Continue with Apple" })).toBeBusy();

  await act(async () => jest.advanceTimersByTime(1000));
  expect(await screen.findByText(/Can’t reach Crestkin/)).toBeVisible();
});

it("a revoked session returns to Sign-in with an explanation", async () => {
  const app = await renderApp("/settings");
  await screen.findByText("Sign out");
  apiServer.use(http.untyped.get("*/me", () => createProblemResponse(401, "unauthenticated")));

  await act(async () => app.socket.close("io server disconnect"));

  expect(await screen.findByText(/You were signed out/)).toBeVisible();
  expect(app.getPathname()).toBe("/sign-in");
});
