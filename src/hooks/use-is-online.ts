import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { useStore } from "zustand";

import { useUserSession } from "./session/use-user-session";

const subscribeToConnectivity = (listener: () => void) => onlineManager.subscribe(listener);
const isDeviceOnline = () => onlineManager.isOnline();

/** False while the device has no network or the socket cannot reach the server. */
export function useIsOnline(): boolean {
  const hasNetwork = useSyncExternalStore(subscribeToConnectivity, isDeviceOnline);
  const { store } = useUserSession();
  const isServerUnreachable = useStore(store, (state) => state.isServerUnreachable);
  return hasNetwork && !isServerUnreachable;
}
