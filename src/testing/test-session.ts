import { focusManager, notifyManager, onlineManager } from "@tanstack/react-query";
import { act, cleanup, configure } from "@testing-library/react-native";

import type { PlatformServices } from "@/platform/platform-services";
import { useDisplayPreferences } from "@/state/display-preferences";
import { createSessionStore, type SessionStore } from "@/state/session/session-store";
import type { CurrentUser } from "@/state/session/user-session";

import { createCurrentUser } from "./factories";
import { createFakeServices } from "./fake-services";
import { getFakeSocket } from "./fake-socket";
import { apiServer, http } from "./mock-api";

export const TEST_TOKEN = "test-token";

export type TestSessionOptions = { user?: CurrentUser; services?: PlatformServices };

const sessionStores: SessionStore[] = [];

configure({ asyncUtilTimeout: 10_000 });
notifyManager.setScheduler(queueMicrotask);

afterEach(async () => {
  await cleanup();
  for (const store of sessionStores.splice(0)) await store.getState().expireSession();
  jest.useRealTimers();
  onlineManager.setOnline(true);
  focusManager.setFocused(undefined);
  useDisplayPreferences.setState(useDisplayPreferences.getInitialState());
});

/** Signs `user` in without rendering. Passing the same user again reopens their stored data. */
export async function startTestSession(options: TestSessionOptions = {}) {
  const { user = createCurrentUser(), services = createFakeServices() } = options;
  apiServer.use(http.get("/me", ({ response }) => response(200).json(user)));
  const sessionStore = createSessionStore(services);
  sessionStores.push(sessionStore);
  await sessionStore.getState().startSession(TEST_TOKEN, user);

  const { session } = sessionStore.getState();
  if (!session) throw new Error(`startSession opened no session for user ${user.id}`);
  return { user, services, sessionStore, session, socket: getFakeSocket() };
}

export async function setOnline(isOnline: boolean): Promise<void> {
  await act(async () => onlineManager.setOnline(isOnline));
}
