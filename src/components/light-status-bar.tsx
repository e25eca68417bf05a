import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";

import { useLightStatusBarCount } from "@/state/status-bar";

/**
 * Light status bar icons while it is mounted, for a photo beneath them. `StatusBar` reaches only
 * Android: iOS asks the native stack for the style, so `RootStack` applies it there.
 */
export function LightStatusBar() {
  useEffect(() => {
    useLightStatusBarCount.setState((count) => count + 1);
    return () => useLightStatusBarCount.setState((count) => count - 1);
  }, []);

  return <StatusBar style="light" />;
}
