import { z } from "zod";
import type { Job } from "../../jobs/job.ts";
import type { ProviderName } from "../auth/identity-provider.ts";
import { providerNameSchema } from "../auth/schemas.ts";
import { decryptToken } from "../auth/tokens.ts";
import { eraseAccount } from "./erase-account.ts";

export const eraseAccountJob: Job<{ userId: string }> = {
  name: "erase_account",
  payload: z.object({ userId: z.uuid() }),
  run: (context, { userId }) => eraseAccount(context, userId),
};

/** Separate from the erasure, so that an outage at Apple cannot delay it. */
export const revokeProviderGrantJob: Job<{
  provider: ProviderName;
  encryptedRefreshToken: string;
}> = {
  name: "revoke_provider_grant",
  payload: z.object({ provider: providerNameSchema, encryptedRefreshToken: z.string() }),
  async run({ config, identityProviders }, { provider, encryptedRefreshToken }) {
    const identityProvider = identityProviders[provider];
    if (!identityProvider?.revokeRefreshToken) {
      throw new Error(`Identity provider "${provider}" is not configured to revoke tokens`);
    }
    const refreshToken = await decryptToken(config.SECRET_KEY, encryptedRefreshToken);
    await identityProvider.revokeRefreshToken(refreshToken);
  },
};
