import { subDays } from "date-fns/subDays";
import { lt } from "drizzle-orm";
import { z } from "zod";
import { authorizationRequests, sessions, signInCodes } from "../../db/schema/auth.ts";
import type { Job } from "../../jobs/job.ts";
import { SESSION_IDLE_DAYS } from "./sessions.ts";

export const deleteExpiredSignInsJob: Job = {
  name: "delete_expired_sign_ins",
  payload: z.unknown(),
  schedule: "10 3 * * *",
  async run({ database, clock }) {
    const now = clock.now();
    await database.delete(authorizationRequests).where(lt(authorizationRequests.expiresAt, now));
    await database.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
    await database.delete(sessions).where(lt(sessions.lastUsedAt, subDays(now, SESSION_IDLE_DAYS)));
  },
};
