import { render, screen } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import { AppRegistry } from "react-native";

import { nativeTokenStore } from "@/platform/native/token-store";
import { createCurrentUser } from "@/testing/factories";
import { apiServer, http } from "@/testing/mock-api";
import "@/testing/test-session";

// `require.context` exists only in Metro.
jest.mock("@/route-context", () => ({
  routeContext: require("expo-router/testing-library").getMockContext("src/app"),
}));
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@sentry/react-native", () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock("expo-secure-store");
jest.mock("react-native-maps", () => ({}));

const registerSpy = jest.spyOn(AppRegistry, "registerComponent");
require("../../index");
const App = registerSpy.mock.calls.find(([name]) => name === "main")[1]();

beforeEach(() => jest.useFakeTimers());

it("the production entry starts on Sign-in", async () => {
  await render(<App />);

  expect(await screen.findByRole("button", { name: "Continue with Google" })).toBeVisible();
});

it("the production entry opens the native tabs for a stored token", async () => {
  apiServer.use(http.get("/me", ({ response }) => response(200).json(createCurrentUser())));
  await nativeTokenStore.setToken("token");
  SecureStore.getItemAsync.mockImplementation(async (key) =>
    key === "session-token" ? "token" : null,
  );

  await render(<App />);

  expect(await screen.findByRole("button", { name: "Settings" })).toBeOnTheScreen();
});
