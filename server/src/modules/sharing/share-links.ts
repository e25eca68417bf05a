import { randomBytes } from "node:crypto";
import { and, eq } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../../context.ts";
import { geckos } from "../../db/schema/geckos.ts";
import { shareLinks } from "../../db/schema/sharing.ts";
import { runTransaction } from "../../db/transaction.ts";
import { ApiError, createNotFoundError } from "../../http/api-error.ts";
import { lockOwnGecko } from "../geckos/queries.ts";
import { isInCollection } from "../visibility/visibility.ts";
import { revokeShareLink } from "./revoke-share-link.ts";

/** Short, like the token, so that a tub label's QR code stays coarse enough to scan. */
export const SHARE_PATH_PREFIX = "/p";
const TOKEN_BYTE_COUNT = 16;

export const shareLinkSchema = z
  .object({ url: z.url().nullable().describe("Null while sharing is off.") })
  .meta({ id: "ShareLink" });

type ShareLink = z.output<typeof shareLinkSchema>;

export function getShareUrl({ config }: Context, token: string): string {
  return `${config.PUBLIC_URL}${SHARE_PATH_PREFIX}/${token}`;
}

export async function findOwnShareToken({ database }: Context, ownerId: string, geckoId: string) {
  const [row] = await database
    .select({ token: shareLinks.token })
    .from(geckos)
    .leftJoin(shareLinks, eq(shareLinks.geckoId, geckos.id))
    .where(and(eq(geckos.id, geckoId), eq(geckos.ownerId, ownerId), isInCollection()));
  if (!row) throw createNotFoundError("Gecko", geckoId);
  return row.token;
}

export async function getShareLink(
  context: Context,
  ownerId: string,
  geckoId: string,
): Promise<ShareLink> {
  const token = await findOwnShareToken(context, ownerId, geckoId);
  return { url: token && getShareUrl(context, token) };
}

/** Keeps a link that is already on. The row lock stops a race with going private or a transfer. */
export async function createShareLink(
  context: Context,
  ownerId: string,
  geckoId: string,
): Promise<ShareLink> {
  await runTransaction(context.database, async (transaction) => {
    const { visibility, hidden } = await lockOwnGecko(transaction, ownerId, geckoId);
    if (visibility !== "public" || hidden) {
      throw new ApiError("share_link_needs_public_gecko", `Gecko ${geckoId} is private or hidden`);
    }
    // Not base64url: chat apps leave a final "-" or "_" out of a link.
    const token = randomBytes(TOKEN_BYTE_COUNT).toString("hex");
    await transaction
      .insert(shareLinks)
      .values({ geckoId, token, createdAt: context.clock.now() })
      .onConflictDoNothing({ target: shareLinks.geckoId });
  });
  return getShareLink(context, ownerId, geckoId);
}

export async function deleteShareLink(
  { database }: Context,
  ownerId: string,
  geckoId: string,
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    await lockOwnGecko(transaction, ownerId, geckoId);
    await revokeShareLink(transaction, geckoId);
  });
}
