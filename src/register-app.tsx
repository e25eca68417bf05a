import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";

import { PlatformContext } from "@/platform/platform-context";
import type { PlatformServices } from "@/platform/platform-services";
import { routeContext } from "@/route-context";

export function registerApp(services: PlatformServices): void {
  function App() {
    return (
      <PlatformContext value={services}>
        <ExpoRoot context={routeContext} />
      </PlatformContext>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(App);
}
