import { createApiClient } from "@/api/client";
import type { TokenStore } from "@/platform/platform-services";

/** Resolves to true once the server no longer accepts `token`. */
async function requestRevocation(token: string): Promise<boolean> {
  const api = createApiClient({ credentials: { token, onUnauthorized: () => undefined } });
  const result = await api.DELETE("/auth/session").catch(() => null);
  return result !== null && (result.response.ok || result.response.status === 401);
}

/** Stores the current token for `revokeTokens`, so that a sign-out needs no connection. */
export async function scheduleRevocation(tokenStore: TokenStore): Promise<void> {
  const token = await tokenStore.getToken();
  if (!token) return;
  await tokenStore.setUnrevokedTokens([...(await tokenStore.getUnrevokedTokens()), token]);
}

/** A token whose request fails stays stored for the next call. */
export async function revokeTokens(tokenStore: TokenStore): Promise<void> {
  for (const token of await tokenStore.getUnrevokedTokens()) {
    if (!(await requestRevocation(token))) continue;
    const storedTokens = await tokenStore.getUnrevokedTokens();
    await tokenStore.setUnrevokedTokens(storedTokens.filter((stored) => stored !== token));
  }
}
