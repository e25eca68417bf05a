import NetInfo, { NetInfoStateType } from "@react-native-community/netinfo";
import { AppState } from "react-native";

export function subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void {
  // The default reachability probe polls a Google server; the socket already probes our own.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // `isConnected` is also false for a transport that NetInfo cannot name, such as USB on Android.
  const unsubscribe = NetInfo.addEventListener(({ type }) =>
    listener(type !== NetInfoStateType.none),
  );
  // iOS reports no change that happens while the app is in the background.
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    if (state === "active") void NetInfo.refresh();
  });

  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
}
