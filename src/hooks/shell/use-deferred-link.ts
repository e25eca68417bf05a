import { clearInitialURL, useLinkingURL } from "expo-linking";
import { router, type Href } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";

import { getLinkedRoute } from "@/utils/app-links";

/** Keeps a link that the route guards refused, and opens it once `canOpenLinks` turns true. */
export function useDeferredLink(canOpenLinks: boolean): void {
  const url = useLinkingURL();
  const deferredRouteRef = useRef<Href | null>(null);

  const deferLink = useEffectEvent((linkUrl: string) => {
    if (canOpenLinks) return;
    deferredRouteRef.current = getLinkedRoute(linkUrl) ?? deferredRouteRef.current;
  });

  useEffect(() => {
    if (!url) return;
    deferLink(url);
    // Android keeps the URL while the process lives, so a later launch would open it again.
    clearInitialURL();
  }, [url]);

  useEffect(() => {
    if (!canOpenLinks || !deferredRouteRef.current) return;
    router.navigate(deferredRouteRef.current);
    deferredRouteRef.current = null;
  }, [canOpenLinks]);
}
