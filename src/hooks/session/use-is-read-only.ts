import { useStore } from "zustand";

import { useUserSession } from "./use-user-session";

export function useIsReadOnly(): boolean {
  return useStore(useUserSession().store, (state) => state.user.status === "suspended");
}
