import type { Href } from "expo-router";

type RoutePath = Extract<Href, string>;

export const AUTH_CALLBACK_PATH = "auth/callback";

const LINKABLE_PATH_PATTERN =
  /^\/(activity|chat|geckos|hashtags|keepers|messages|posts|weigh-all)(\/|\?|$)/;

/** Both `crestkin://posts/1` and the share link `https://host/open/posts/1` give `/posts/1`. */
function getUrlPath(url: string): string {
  return url
    .replace(/^(https?:\/\/[^/?#]*\/?|[a-z][a-z0-9+.-]*:\/+)/i, "/")
    .replace(/^\/open\//, "/");
}

export function isAuthCallbackUrl(url: string): boolean {
  return getUrlPath(url).split(/[?#]/)[0] === `/${AUTH_CALLBACK_PATH}`;
}

function isLinkablePath(path: string): path is RoutePath {
  return LINKABLE_PATH_PATTERN.test(path);
}

/** The route for a link or a notification's path, or null when it names no linkable screen. */
export function getLinkedRoute(url: string): RoutePath | null {
  const path = getUrlPath(url);
  return isLinkablePath(path) ? path : null;
}
