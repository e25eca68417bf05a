import { subDays } from "date-fns/subDays";
import { and, eq, gte, isNull, lt, notExists, or } from "drizzle-orm";
import { z } from "zod";
import { sessions } from "../../db/schema/auth.ts";
import { users } from "../../db/schema/users.ts";
import { runTransaction } from "../../db/transaction.ts";
import type { Job } from "../../jobs/job.ts";
import { deleteUsers } from "./service.ts";

/** How long an unused account without Profile setup holds its suggested handle. */
const SETUP_IDLE_DAYS = 7;

/** Also restarts each erasure that is still unfinished, because a job's retries run out. */
export const deleteAbandonedAccountsJob: Job = {
  name: "delete_abandoned_accounts",
  payload: z.unknown(),
  schedule: "50 3 * * *",
  async run({ database, clock }) {
    const cutoff = subDays(clock.now(), SETUP_IDLE_DAYS);
    const recentSessions = database
      .select()
      .from(sessions)
      .where(and(eq(sessions.userId, users.id), gte(sessions.lastUsedAt, cutoff)));
    const isAbandoned = and(
      isNull(users.termsAcceptedAt),
      lt(users.createdAt, cutoff),
      notExists(recentSessions),
    );
    await runTransaction(database, (transaction) =>
      deleteUsers(transaction, or(isAbandoned, eq(users.status, "deleted"))),
    );
  },
};
