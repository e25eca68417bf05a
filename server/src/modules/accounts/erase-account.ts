import { and, eq, isNotNull } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { geckos } from "../../db/schema/geckos.ts";
import { media } from "../../db/schema/media.ts";
import { conversations, messages } from "../../db/schema/messages.ts";
import { shareLinks } from "../../db/schema/sharing.ts";
import { users } from "../../db/schema/users.ts";
import { weightEntries, weightEntryTombstones } from "../../db/schema/weights.ts";
import { equalsAny } from "../../db/sql.ts";
import { runTransaction } from "../../db/transaction.ts";
import { EMPTY_GECKO_FIELDS } from "../geckos/rules.ts";
import { runPedigreeWrite, type PedigreeWrite } from "../lineage/pedigree-write.ts";
import { listAncestorIdsOfOtherOwners } from "../lineage/release-links.ts";
import { releaseMedia } from "../media/jobs.ts";
import { deleteMedia } from "../media/service.ts";
import { deleteMentionsOfUser } from "../mentions/queries.ts";
import { hasMember } from "../messages/members.ts";
import { eraseUserReports } from "../moderation/erase-reports.ts";
import { cancelUserTransfers } from "../transfers/close-transfers.ts";
import { createViewer } from "../visibility/viewer.ts";
import { refreshLatestWeights } from "../weights/queries.ts";

/** Keeps each gecko's sex and parents, so that no descendant's coefficient changes. */
async function anonymiseGeckos(transaction: Transaction, geckoIds: string[], now: Date) {
  await transaction
    .update(geckos)
    .set({
      ...EMPTY_GECKO_FIELDS,
      sex: geckos.sex,
      visibility: geckos.visibility,
      ownerId: null,
      breederName: null,
      deletedAt: now,
      updatedAt: now,
    })
    .where(equalsAny(geckos.id, geckoIds));
  for (const table of [weightEntries, weightEntryTombstones, shareLinks]) {
    await transaction.delete(table).where(equalsAny(table.geckoId, geckoIds));
  }
  await refreshLatestWeights(transaction, geckoIds);
}

async function eraseGeckos(write: PedigreeWrite) {
  const { transaction, viewer } = write;
  // Again, for a transfer that was being created while the account was deleted.
  await cancelUserTransfers(write);
  const ancestorIds = await listAncestorIdsOfOtherOwners(write);
  await anonymiseGeckos(transaction, ancestorIds, viewer.now);
  await transaction.delete(geckos).where(eq(geckos.ownerId, viewer.viewerId));
}

/** A conversation goes for both members, which leaves the other member's photos in it unused. */
async function releaseConversationPhotos(transaction: Transaction, userId: string) {
  const rows = await transaction
    .select({ photoKey: messages.photoKey })
    .from(messages)
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .where(and(hasMember(userId), isNotNull(messages.photoKey)));
  await releaseMedia(
    transaction,
    rows.flatMap(({ photoKey }) => photoKey ?? []),
  );
}

/** Every step can be repeated, and the user row goes last, so a failed run resumes on retry. */
export async function eraseAccount(context: Context, userId: string): Promise<void> {
  const { database, clock, rateLimiters } = context;
  const [user] = await database.select().from(users).where(eq(users.id, userId));
  if (user?.status !== "deleted") return;

  await deleteMedia(context, eq(media.ownerId, userId));
  await eraseUserReports(context, userId);
  await deleteMentionsOfUser(database, userId);
  await Promise.all(Object.values(rateLimiters).map((limiter) => limiter.delete(userId)));

  // Its own transaction, so that the pedigree lock is not held during the cascade below.
  await runPedigreeWrite(context, createViewer(user, clock.now()), eraseGeckos);

  await runTransaction(database, async (transaction) => {
    await releaseConversationPhotos(transaction, userId);
    await transaction.delete(users).where(eq(users.id, userId));
  });
}
