import { getLinkingURL } from "expo-linking";

import { getLinkedRoute, isAuthCallbackUrl } from "@/utils/app-links";

export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  // expo-auth-session consumes the callback; the router must not navigate to it.
  if (isAuthCallbackUrl(path)) return initial ? "/" : null;
  // On Android the router waits only 150 ms for the launch URL, and then passes the root path.
  const launchUrl = initial ? getLinkingURL() : null;
  return getLinkedRoute(launchUrl ?? path) ?? path;
}
