import { use } from "react";
import { useStore } from "zustand";

import { SessionStoreContext } from "@/state/session/session-context";
import type { SessionState } from "@/state/session/session-store";

export function useSessionState<Value>(selectValue: (state: SessionState) => Value): Value {
  const store = use(SessionStoreContext);
  if (!store) throw new Error("useSessionState requires a SessionStoreContext provider");
  return useStore(store, selectValue);
}
