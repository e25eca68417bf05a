import { and, eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { acquireAdvisoryLock } from "../../db/advisory-lock.ts";
import { identities } from "../../db/schema/auth.ts";
import { runTransaction } from "../../db/transaction.ts";
import { createPendingUser } from "../users/registration.ts";
import type { ProviderIdentity, ProviderName } from "./identity-provider.ts";
import { encryptToken } from "./tokens.ts";

/** Returns the id of the identity's user, creating both on a first sign-in. Email plays no part. */
export async function findOrCreateUserId(
  { database, config, clock }: Context,
  provider: ProviderName,
  { issuer, subject, name, refreshToken }: ProviderIdentity,
): Promise<string> {
  const encryptedRefreshToken =
    refreshToken && (await encryptToken(config.SECRET_KEY, refreshToken));
  const isThisIdentity = and(eq(identities.issuer, issuer), eq(identities.subject, subject));

  return runTransaction(database, async (transaction) => {
    // Two first sign-ins at once would otherwise create two users.
    await acquireAdvisoryLock(transaction, `identity:${issuer}:${subject}`);
    const [identity] = await transaction.select().from(identities).where(isThisIdentity);
    if (identity) {
      if (encryptedRefreshToken) {
        await transaction.update(identities).set({ encryptedRefreshToken }).where(isThisIdentity);
      }
      return identity.userId;
    }
    const userId = await createPendingUser(transaction, name ?? "", clock.now());
    await transaction
      .insert(identities)
      .values({ issuer, subject, provider, userId, encryptedRefreshToken });
    return userId;
  });
}
