import { eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { isConstraintViolation } from "../../db/constraint-errors.ts";
import { getFirstRow, type Transaction } from "../../db/database.ts";
import { users, type UserRow } from "../../db/schema/users.ts";
import { runTransaction } from "../../db/transaction.ts";
import { ApiError } from "../../http/api-error.ts";
import { getCellRoom } from "../../realtime/rooms.ts";
import { releaseMedia } from "../media/jobs.ts";
import { assertOwnsMedia } from "../media/queries.ts";
import { findHandleOwnerId, suggestHandle } from "./handles.ts";
import { rewriteListedGeoCell } from "./location.ts";
import { buildUserSearchText } from "./registration.ts";
import type { CurrentUser, ProfileChanges } from "./schemas.ts";
import { selectUserSummary, toUserSummary } from "./summary.ts";

type UserChanges = ProfileChanges & { termsAcceptedAt?: Date };

export async function getCurrentUser(context: Context, userId: string): Promise<CurrentUser> {
  const { summary, user } = getFirstRow(
    await context.database
      .select({ summary: selectUserSummary(), user: users })
      .from(users)
      .where(eq(users.id, userId)),
  );
  return {
    ...toUserSummary(context, summary),
    bio: user.bio,
    geoCell: user.geoCell,
    discoverable: user.discoverable,
    role: user.role,
    status: user.status,
    hidden: user.hidden,
    underReview: user.underReview,
    hasCompletedSetup: user.termsAcceptedAt !== null,
    createdAt: user.createdAt,
  };
}

/** Returns the row as it was before the change. */
async function saveUser(transaction: Transaction, userId: string, changes: UserChanges) {
  const isThisUser = eq(users.id, userId);
  const previous = getFirstRow(
    await transaction.select().from(users).where(isThisUser).for("no key update"),
  );
  if (changes.avatarKey)
    await assertOwnsMedia(transaction, userId, [changes.avatarKey], "avatarKey");

  const updated: UserRow = { ...previous, ...changes };
  await transaction
    .update(users)
    .set({ ...changes, searchText: buildUserSearchText(updated) })
    .where(isThisUser);
  if (updated.geoCell !== previous.geoCell || updated.discoverable !== previous.discoverable) {
    await rewriteListedGeoCell(transaction, userId);
  }
  if (previous.avatarKey && previous.avatarKey !== updated.avatarKey) {
    await releaseMedia(transaction, [previous.avatarKey]);
  }
  return previous;
}

export async function updateCurrentUser(
  context: Context,
  userId: string,
  changes: UserChanges,
): Promise<CurrentUser> {
  const previous = await runTransaction(context.database, (transaction) =>
    saveUser(transaction, userId, changes),
  ).catch((error: unknown) => {
    if (!isConstraintViolation(error, "users_handle_unique")) throw error;
    throw new ApiError("handle_taken", `handle "${changes.handle}" is taken`, {
      field: "handle",
    });
  });

  const user = await getCurrentUser(context, userId);
  if (user.geoCell !== previous.geoCell) {
    if (previous.geoCell) context.realtime.leaveRoom(userId, getCellRoom(previous.geoCell));
    if (user.geoCell) context.realtime.joinRoom(userId, getCellRoom(user.geoCell));
  }
  return user;
}

export async function checkHandle({ database }: Context, userId: string, handle: string) {
  const ownerId = await findHandleOwnerId(database, handle);
  const isAvailable = !ownerId || ownerId === userId;
  return { isAvailable, suggestion: isAvailable ? null : await suggestHandle(database, handle) };
}
