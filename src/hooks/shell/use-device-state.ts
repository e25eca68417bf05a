import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

import { usePlatformServices } from "@/platform/platform-context";
import { useDisplayPreferences } from "@/state/display-preferences";

/** Feeds connectivity and foreground state to react-query, and the appearance to native chrome. */
export function useDeviceState(): void {
  const { subscribeToConnectivity, setColorScheme } = usePlatformServices();
  const appearance = useDisplayPreferences((preferences) => preferences.appearance);

  useEffect(
    () => subscribeToConnectivity((isConnected) => onlineManager.setOnline(isConnected)),
    [subscribeToConnectivity],
  );

  useEffect(() => {
    // "inactive" covers a system dialog or the app switcher, which should not drop the socket.
    const subscription = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state !== "background"),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => setColorScheme(appearance), [appearance, setColorScheme]);
}
