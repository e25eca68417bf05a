import type { QueryClient } from "@tanstack/react-query";
import { createMMKV, type MMKV } from "react-native-mmkv";
import { createStore, type StoreApi } from "zustand";

import { createApiClient, createAuthorizationHeader, type ApiClient } from "@/api/client";
import { uploadMedia, type MediaUpload } from "@/api/media-upload";
import { accountKeys } from "@/api/query-keys/account";
import { createSocket, type AppSocket } from "@/api/socket";
import type { Schemas } from "@/api/types";
import type { PhotoFileService } from "@/platform/platform-services";
import { createQueryClient } from "@/state/query-client";
import { persistQueries, restoreQueries } from "@/state/query-persistence";

export type CurrentUser = Schemas["CurrentUser"];

export type UserState = {
  user: CurrentUser;
  /** True from a failed connection attempt until the socket connects again. */
  isServerUnreachable: boolean;
};

/** Everything that belongs to one signed-in user. None of it outlives the session. */
export type UserSession = {
  userId: string;
  api: ApiClient;
  socket: AppSocket;
  storage: MMKV;
  queryClient: QueryClient;
  store: StoreApi<UserState>;
  /** For authenticated requests that bypass `api`, such as a download to disk. */
  authorizationHeader: Record<string, string>;
  uploadMedia: (upload: Omit<MediaUpload, "signal">) => Promise<Schemas["UploadedMedia"]>;
  /** Aborted when the session ends. Nothing may write to `storage` after that. */
  signal: AbortSignal;
};

export function openUserStorage(userId: string): MMKV {
  // By default one failed checksum discards the whole file, with the only copy of the queue.
  return createMMKV({ id: `user-${userId}`, recoveryStrategy: "recover-on-error" });
}

type UserSessionOptions = {
  token: string;
  user: CurrentUser;
  photoFiles: PhotoFileService;
  signal: AbortSignal;
  onUnauthorized: () => void;
};

export function createUserSession(options: UserSessionOptions): UserSession {
  const { token, user, photoFiles, signal, onUnauthorized } = options;
  const credentials = { token, onUnauthorized };
  const storage = openUserStorage(user.id);
  const socket = createSocket(token);
  const store = createStore<UserState>(() => ({ user, isServerUnreachable: false }));
  const queryClient = createQueryClient();

  restoreQueries(queryClient, storage);
  const stopPersisting = persistQueries(queryClient, storage);

  // The store mirrors the query, so the user stays defined while that query is reset or removed.
  const stopMirroring = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== "updated" || event.action.type !== "success") return;
    const cachedUser = queryClient.getQueryData<CurrentUser>(accountKeys.currentUser);
    if (cachedUser && cachedUser !== store.getState().user) store.setState({ user: cachedUser });
  });

  signal.addEventListener("abort", () => {
    socket.disconnect();
    stopMirroring();
    stopPersisting();
    queryClient.clear();
  });

  return {
    userId: user.id,
    api: createApiClient({ credentials }),
    socket,
    storage,
    queryClient,
    store,
    authorizationHeader: createAuthorizationHeader(token),
    uploadMedia: (upload) => uploadMedia(photoFiles, credentials, { ...upload, signal }),
    signal,
  };
}
