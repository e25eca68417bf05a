import { and, eq, inArray, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { geckos } from "../../db/schema/geckos.ts";
import { transfers } from "../../db/schema/lineage.ts";
import { users } from "../../db/schema/users.ts";
import { selectSubquery } from "../../db/sql.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import { createIdCodeAllocator } from "../geckos/id-codes.ts";
import {
  MAX_LISTED_REQUEST_COUNT,
  selectRequestedGecko,
  toRequestedGecko,
} from "../lineage/requests.ts";
import { selectUserSummary, toUserSummary, type UserSummaryRow } from "../users/summary.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { canSeeGecko, canSeeUser, isInCollection } from "../visibility/visibility.ts";
import type { Ownership } from "./schemas.ts";

export async function listTransferRequests(context: Context, viewer: Viewer) {
  const { database } = context;
  const rows = await database
    .select({
      id: transfers.id,
      gecko: selectRequestedGecko(),
      idCode: geckos.idCode,
      sender: selectUserSummary(),
      createdAt: transfers.createdAt,
    })
    .from(transfers)
    .innerJoin(geckos, eq(geckos.id, transfers.geckoId))
    .innerJoin(users, eq(users.id, transfers.senderId))
    .where(
      and(
        eq(transfers.recipientId, viewer.viewerId),
        eq(transfers.state, "pending"),
        canSeeUser(viewer),
      ),
    )
    .orderBy(transfers.createdAt, transfers.id)
    .limit(MAX_LISTED_REQUEST_COUNT);
  if (rows.length === 0) return [];

  const ownGeckos = await database
    .select({ idCode: geckos.idCode })
    .from(geckos)
    .where(and(eq(geckos.ownerId, viewer.viewerId), isInCollection()));
  const takenCodes = ownGeckos.map(({ idCode }) => idCode);
  return rows.map(({ id, gecko, idCode, sender, createdAt }) => {
    const freeIdCode = createIdCodeAllocator(takenCodes)(idCode);
    return {
      id,
      gecko: toRequestedGecko(context, gecko),
      sender: toUserSummary(context, sender),
      proposedIdCode: freeIdCode === idCode ? null : freeIdCode,
      createdAt,
    };
  });
}

function selectVisibleUser(viewer: Viewer, userId: SQLWrapper): SQL<UserSummaryRow | null> {
  return selectSubquery(sql`select ${selectUserSummary()} from ${users}
    where ${users.id} = ${userId} and ${canSeeUser(viewer)}`);
}

export async function getOwnership(
  context: Context,
  viewer: Viewer,
  geckoId: string,
): Promise<Ownership> {
  const [gecko] = await context.database
    .select({ owner: selectUserSummary(), createdAt: geckos.createdAt })
    .from(geckos)
    .innerJoin(users, eq(users.id, geckos.ownerId))
    .where(and(eq(geckos.id, geckoId), canSeeGecko(viewer)));
  if (!gecko) throw createNotFoundError("Gecko", geckoId);

  const rows = await context.database
    .select({
      id: transfers.id,
      sender: selectVisibleUser(viewer, transfers.senderId),
      recipient: selectVisibleUser(viewer, transfers.recipientId),
      createdAt: transfers.createdAt,
      decidedAt: transfers.decidedAt,
    })
    .from(transfers)
    .where(and(eq(transfers.geckoId, geckoId), inArray(transfers.state, ["pending", "accepted"])))
    .orderBy(transfers.createdAt);

  const toVisibleUser = (user: UserSummaryRow | null) => user && toUserSummary(context, user);
  // A pending transfer's sender is the owner, so the first row names the first keeper either way.
  const firstOwner = rows[0] ? rows[0].sender : gecko.owner;
  const laterPeriods = rows.flatMap(({ recipient, decidedAt }) =>
    decidedAt ? [{ owner: toVisibleUser(recipient), startedAt: decidedAt }] : [],
  );
  const pending = rows.find(({ decidedAt }) => decidedAt === null);
  return {
    periods: [{ owner: toVisibleUser(firstOwner), startedAt: gecko.createdAt }, ...laterPeriods],
    pendingTransfer:
      pending && gecko.owner.id === viewer.viewerId
        ? {
            id: pending.id,
            recipient: toVisibleUser(pending.recipient),
            createdAt: pending.createdAt,
          }
        : null,
  };
}
