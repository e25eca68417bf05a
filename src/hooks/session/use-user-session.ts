import { use } from "react";

import { UserSessionContext } from "@/state/session/session-context";
import type { UserSession } from "@/state/session/user-session";

export function useUserSession(): UserSession {
  const session = use(UserSessionContext);
  if (!session) throw new Error("useUserSession requires a signed-in user");
  return session;
}
