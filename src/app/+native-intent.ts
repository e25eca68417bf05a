import { getLinkedRoute, isAuthCallbackUrl } from "@/utils/app-links";

export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!isAuthCallbackUrl(path)) return getLinkedRoute(path) ?? path;
  // expo-auth-session consumes the callback; the router must not navigate to it.
  return initial ? "/" : null;
}
