import type { Href } from "expo-router";

export const AUTH_CALLBACK_PATH = "auth/callback";

const LINKABLE_PATH_PATTERN =
  /^\/(activity|chat|geckos|hashtags|keepers|messages|posts|weigh-all)(\/|\?|$)/;

/** In `crestkin://posts/1` the first path segment takes the position of a host. */
function getUrlPath(url: string): string {
  return url.replace(/^(https?:\/\/[^/?#]*\/?|[a-z][a-z0-9+.-]*:\/+)/i, "/");
}

export function isAuthCallbackUrl(url: string): boolean {
  return getUrlPath(url).split(/[?#]/)[0] === `/${AUTH_CALLBACK_PATH}`;
}

function isLinkablePath(path: string): path is Extract<Href, string> {
  return LINKABLE_PATH_PATTERN.test(path);
}

/** The route for a link or a notification's path, or null when it names no linkable screen. */
export function getLinkedRoute(url: string): Href | null {
  const path = getUrlPath(url);
  return isLinkablePath(path) ? path : null;
}
