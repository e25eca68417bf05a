import { render, renderHook } from "@testing-library/react-native";
import type { ReactElement, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { DesignSystemProvider } from "@/components/ui/design-system-provider";
import { PlatformContext } from "@/platform/platform-context";
import { UserSessionProvider } from "@/screens/shell/user-session-provider";
import { SessionStoreContext } from "@/state/session/session-context";

import { startTestSession, type TestSessionOptions } from "./test-session";

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 393, height: 852 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

async function createProviders(options?: TestSessionOptions) {
  const testSession = await startTestSession(options);
  const { services, sessionStore, session, socket } = testSession;
  socket.connect();

  const wrapper = ({ children }: { children: ReactNode }) => (
    <PlatformContext value={services}>
      <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
        <GestureHandlerRootView>
          <SessionStoreContext value={sessionStore}>
            <DesignSystemProvider>
              <UserSessionProvider session={session}>{children}</UserSessionProvider>
            </DesignSystemProvider>
          </SessionStoreContext>
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </PlatformContext>
  );
  return { wrapper, testSession };
}

/** Renders a component for a signed-in user, without the router and the live-update hooks. */
export async function renderWithProviders(element: ReactElement, options?: TestSessionOptions) {
  const { wrapper, testSession } = await createProviders(options);
  return { ...(await render(element, { wrapper })), ...testSession };
}

export async function renderHookWithProviders<Result>(
  useHook: () => Result,
  options?: TestSessionOptions,
) {
  const { wrapper, testSession } = await createProviders(options);
  return { ...(await renderHook(useHook, { wrapper })), ...testSession };
}
