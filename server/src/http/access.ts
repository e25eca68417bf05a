import type { Context } from "../context.ts";
import type { UserRow } from "../db/schema/users.ts";
import { findSession, type Session } from "../modules/auth/sessions.ts";
import { ApiError } from "./api-error.ts";

/**
 * - `authenticated`: any session, a suspended user's and one before Profile setup included.
 * - `active`: Profile setup is complete and the account is not suspended.
 * - `moderator`: an active moderator.
 */
export type UserAccessLevel = "authenticated" | "active" | "moderator";
export type AccessLevel = "anonymous" | UserAccessLevel;

export function assertNotSuspended(user: UserRow): void {
  if (user.status === "suspended") {
    throw new ApiError("account_suspended", `User ${user.id} is suspended`);
  }
}

export function assertSetupComplete(user: UserRow): void {
  if (!user.termsAcceptedAt) {
    throw new ApiError("profile_incomplete", `User ${user.id} has not completed POST /me/setup`);
  }
}

export async function authorizeSession(
  context: Context,
  token: string | undefined,
  access: UserAccessLevel,
): Promise<Session> {
  const session = token ? await findSession(context, token) : undefined;
  if (!session)
    throw new ApiError("unauthenticated", "Bearer token is missing, unknown or expired");
  if (access === "authenticated") return session;

  const { user } = session;
  assertNotSuspended(user);
  assertSetupComplete(user);
  if (access === "moderator" && user.role !== "moderator") {
    throw new ApiError(
      "forbidden",
      `User ${user.id} has role "${user.role}", expected "moderator"`,
    );
  }
  return session;
}

/**
 * Runs `handle` for the session of `token`. An account's erasure can remove the rows that a running
 * handler needs, so an unexpected failure is reported as 401 once the session has ended.
 */
export async function runAuthorized<Result>(
  context: Context,
  token: string | undefined,
  access: UserAccessLevel,
  handle: (session: Session) => Promise<Result>,
): Promise<Result> {
  const session = await authorizeSession(context, token, access);
  try {
    return await handle(session);
  } catch (error) {
    if (!(error instanceof ApiError)) await authorizeSession(context, token, "authenticated");
    throw error;
  }
}
