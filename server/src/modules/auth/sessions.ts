import { subDays } from "date-fns/subDays";
import { and, eq, ne, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { sessions } from "../../db/schema/auth.ts";
import { users, type UserRow } from "../../db/schema/users.ts";
import { getSessionRoom } from "../../realtime/rooms.ts";
import { createViewer, type Viewer } from "../visibility/viewer.ts";
import { generateToken, hashToken } from "./tokens.ts";

export const SESSION_IDLE_DAYS = 90;

/** The acting user, as the row and as a viewer. */
export interface Caller {
  user: UserRow;
  viewer: Viewer;
}

/** What a signed-in handler receives about its caller. */
export interface Session extends Caller {
  sessionId: string;
}

const getSessionQuery = definePreparedQuery((database) =>
  database
    .select({ sessionId: sessions.id, lastUsedAt: sessions.lastUsedAt, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, sql.placeholder("tokenHash")), ne(users.status, "deleted")))
    .prepare("find_session"),
);

export async function findSession(
  { database, clock }: Context,
  token: string,
): Promise<Session | undefined> {
  const now = clock.now();
  const [row] = await getSessionQuery(database).execute({ tokenHash: hashToken(token) });
  if (!row || row.lastUsedAt < subDays(now, SESSION_IDLE_DAYS)) return undefined;

  // Once a day is precise enough for a 90-day limit, and keeps reads free of writes.
  if (row.lastUsedAt < subDays(now, 1)) {
    await database.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, row.sessionId));
  }
  return { sessionId: row.sessionId, user: row.user, viewer: createViewer(row.user, now) };
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(
  { database, clock }: Pick<Context, "database" | "clock">,
  userId: string,
): Promise<string> {
  const token = generateToken();
  await database
    .insert(sessions)
    .values({ userId, tokenHash: hashToken(token), lastUsedAt: clock.now() });
  return token;
}

export async function revokeSession(context: Context, sessionId: string): Promise<void> {
  await context.database.delete(sessions).where(eq(sessions.id, sessionId));
  context.realtime.disconnectRoom(getSessionRoom(sessionId));
}
