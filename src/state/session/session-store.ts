import { createMMKV } from "react-native-mmkv";
import { createStore, type StoreApi } from "zustand";

import { ApiError } from "@/api/api-error";
import { createApiClient, unwrapResponse } from "@/api/client";
import type { PlatformServices } from "@/platform/platform-services";
import { readJson, writeJson } from "@/state/json-storage";

import { revokeTokens, scheduleRevocation } from "./token-revocation";
import { createUserSession, type CurrentUser, type UserSession } from "./user-session";

const SIGNED_IN_USER_KEY = "signed-in-user";

export type SessionEndReason = "signedOut" | "expired" | "accountDeleted";

export type SessionState = {
  isRestoring: boolean;
  session: UserSession | null;
  endReason: SessionEndReason | null;
  restoreSession: () => Promise<void>;
  startSession: (token: string, user: CurrentUser) => Promise<void>;
  /** Keeps the user's queue and drafts for their next sign-in. */
  expireSession: () => Promise<void>;
  /** Also erases the user's data from the device, even if `session` has expired meanwhile. */
  endSession: (session: UserSession, reason: "signedOut" | "accountDeleted") => Promise<void>;
  /** Stops the session's socket, uploads and timers, and leaves the user signed in on the device. */
  releaseSession: () => void;
};

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(services: PlatformServices): SessionStore {
  const { tokenStore, photoFiles, notifications, reportError } = services;
  const deviceStorage = createMMKV({ id: "session" });
  let sessionController = new AbortController();

  return createStore<SessionState>((set, get) => {
    function openSession(token: string, user: CurrentUser) {
      sessionController.abort();
      sessionController = new AbortController();
      const { signal } = sessionController;
      // A late 401 for an earlier session's token must not end the current session.
      const onUnauthorized = () => {
        if (!signal.aborted) void get().expireSession();
      };
      const session = createUserSession({ token, user, photoFiles, signal, onUnauthorized });
      writeJson(deviceStorage, SIGNED_IN_USER_KEY, user);
      session.store.subscribe((state, previousState) => {
        if (state.user === previousState.user) return;
        writeJson(deviceStorage, SIGNED_IN_USER_KEY, state.user);
      });
      set({ session, endReason: null });
    }

    async function loadUser(token: string): Promise<CurrentUser> {
      const storedUser = readJson<CurrentUser>(deviceStorage, SIGNED_IN_USER_KEY);
      if (storedUser) return storedUser;
      const credentials = { token, onUnauthorized: () => void tokenStore.deleteToken() };
      return unwrapResponse(createApiClient({ credentials }).GET("/me"));
    }

    async function closeSession(endReason: SessionEndReason) {
      sessionController.abort();
      deviceStorage.remove(SIGNED_IN_USER_KEY);
      set({ session: null, endReason });
      await Promise.all([tokenStore.deleteToken(), notifications.clearNotifications()]);
    }

    async function eraseUserData({ userId, storage }: UserSession) {
      storage.clearAll();
      storage.trim();
      photoFiles.deleteUserFiles(userId);
      await services.clearCaches();
    }

    return {
      isRestoring: true,
      session: null,
      endReason: null,

      async restoreSession() {
        try {
          const token = await tokenStore.getToken();
          if (token) openSession(token, await loadUser(token));
        } catch (error) {
          if (!(error instanceof ApiError)) reportError(error);
        }
        set({ isRestoring: false });
      },

      async startSession(token, user) {
        await tokenStore.setToken(token);
        openSession(token, user);
      },

      expireSession: () => closeSession("expired").catch(reportError),

      async endSession(session, reason) {
        if (reason === "signedOut") await scheduleRevocation(tokenStore).catch(reportError);
        await closeSession(reason).catch(reportError);
        await eraseUserData(session).catch(reportError);
        await revokeTokens(tokenStore).catch(reportError);
      },

      releaseSession: () => sessionController.abort(),
    };
  });
}
