import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";

import { usePlatformServices } from "@/platform/platform-context";
import { revokeTokens } from "@/state/session/token-revocation";

/** Completes offline sign-outs: at start, when the network returns and in the foreground. */
export function useTokenRevocation(): void {
  const { tokenStore, reportError } = usePlatformServices();

  useEffect(() => {
    function retryRevocation() {
      if (!onlineManager.isOnline() || !focusManager.isFocused()) return;
      revokeTokens(tokenStore).catch(reportError);
    }
    retryRevocation();
    const unsubscribeFromNetwork = onlineManager.subscribe(retryRevocation);
    const unsubscribeFromFocus = focusManager.subscribe(retryRevocation);
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
    };
  }, [tokenStore, reportError]);
}
