import { useSyncExternalStore } from "react";

import { useSessionState } from "./use-session-state";

export type AuthStatus = "signedOut" | "needsProfile" | "signedIn";

export function useAuthStatus(): AuthStatus {
  const store = useSessionState((state) => state.session?.store);
  return useSyncExternalStore(
    (listener) => store?.subscribe(listener) ?? (() => undefined),
    () => {
      if (!store) return "signedOut";
      return store.getState().user.hasCompletedSetup ? "signedIn" : "needsProfile";
    },
  );
}
