import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useStore } from "zustand";

import { DesignSystemProvider } from "@/components/ui/design-system-provider";
import { useAuthStatus } from "@/hooks/session/use-auth-status";
import { useCurrentUserRefresh } from "@/hooks/session/use-current-user-refresh";
import { useSessionState } from "@/hooks/session/use-session-state";
import { useTokenRevocation } from "@/hooks/session/use-token-revocation";
import { useDeferredLink } from "@/hooks/shell/use-deferred-link";
import { useDeviceState } from "@/hooks/shell/use-device-state";
import { useAppFonts } from "@/hooks/use-app-fonts";
import { usePlatformServices } from "@/platform/platform-context";
import { SessionStoreContext } from "@/state/session/session-context";
import { createSessionStore } from "@/state/session/session-store";

import { LiveUpdates } from "./live-updates";
import { LocalNotifications } from "./local-notifications";
import { UserSessionProvider } from "./user-session-provider";

function CurrentUserRefresh() {
  useCurrentUserRefresh();
  return null;
}

/** A change of user remounts `children`, so no screen state carries over to another account. */
function SessionScope({ children }: { children: ReactNode }) {
  const session = useSessionState((state) => state.session);
  const isSignedIn = useAuthStatus() === "signedIn";
  useDeferredLink(isSignedIn);

  if (!session) return children;
  return (
    <UserSessionProvider key={session.userId} session={session}>
      <CurrentUserRefresh />
      {isSignedIn && <LiveUpdates />}
      {children}
      {isSignedIn && <LocalNotifications />}
    </UserSessionProvider>
  );
}

export function AppProviders({ children }: { children: ReactNode }) {
  const services = usePlatformServices();
  const { AppFrame } = services.navigation;
  const [sessionStore] = useState(() => createSessionStore(services));
  const isRestoring = useStore(sessionStore, (state) => state.isRestoring);
  const isReady = useAppFonts() && !isRestoring;
  useDeviceState();
  useTokenRevocation();

  useEffect(() => {
    const { restoreSession, releaseSession } = sessionStore.getState();
    void restoreSession();
    // After a crash or a recreated Android activity, the next mount opens a session of its own.
    return releaseSession;
  }, [sessionStore]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <SessionStoreContext value={sessionStore}>
          <DesignSystemProvider Frame={AppFrame}>
            <SessionScope>{children}</SessionScope>
          </DesignSystemProvider>
        </SessionStoreContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
