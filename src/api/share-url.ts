import { API_URL } from "./api-url";

/** A link that opens `path` in the app. In a browser it shows no content. */
export function createShareUrl(path: `/${"posts" | "geckos" | "keepers"}/${string}`): string {
  return `${API_URL}/open${path}`;
}
