import { useStore } from "zustand";

import type { CurrentUser } from "@/state/session/user-session";

import { useUserSession } from "./use-user-session";

/** To change it, set or invalidate the query `accountKeys.currentUser`. */
export function useCurrentUser(): CurrentUser {
  return useStore(useUserSession().store, (state) => state.user);
}
