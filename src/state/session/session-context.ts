import { createContext } from "react";

import type { SessionStore } from "./session-store";
import type { UserSession } from "./user-session";

export const SessionStoreContext = createContext<SessionStore | null>(null);

export const UserSessionContext = createContext<UserSession | null>(null);
