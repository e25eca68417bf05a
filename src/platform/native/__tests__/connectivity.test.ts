import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

import { subscribeToConnectivity } from "../connectivity";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

it.each([
  [{ type: "wifi", isConnected: true }, true],
  [{ type: "unknown", isConnected: false }, true],
  [{ type: "none", isConnected: false }, false],
])("reports the state %j as %s", (state, expectedIsConnected) => {
  const listener = jest.fn();
  subscribeToConnectivity(listener);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(expectedIsConnected);
});

it("turns off the reachability probe, which contacts a third party", () => {
  subscribeToConnectivity(jest.fn());

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it("reads the state again on a return to the foreground", () => {
  subscribeToConnectivity(jest.fn());

  AppState.addEventListener.mock.lastCall[1]("active");

  expect(NetInfo.refresh).toHaveBeenCalled();
});
