import NetInfo from "@react-native-community/netinfo";

export function subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void {
  // The default reachability probe polls a Google server; the socket already probes our own.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
