import { onlineManager, queryOptions, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useMMKVString } from "react-native-mmkv";

import { geckoKeys } from "@/api/query-keys/geckos";
import { usePendingOperations } from "@/hooks/offline-queue/use-queue-items";
import { useUserSession } from "@/hooks/session/use-user-session";
import { usePlatformServices } from "@/platform/platform-context";
import { loadGeckos, loadWeights, PHOTO_QUERY_KEY } from "@/state/collection/collection-storage";
import { toOwnGecko } from "@/state/collection/own-gecko";
import { applyPendingChanges } from "@/state/collection/pending-changes";
import { syncCollection } from "@/state/collection/sync-collection";
import type { UserSession } from "@/state/session/user-session";

export function createCollectionQueryOptions({ api, queryClient, storage }: UserSession) {
  return queryOptions({
    queryKey: geckoKeys.collection,
    queryFn: ({ signal }) => syncCollection({ api, queryClient, storage, signal }),
    initialData: () => loadGeckos(storage),
    initialDataUpdatedAt: 0,
    gcTime: Infinity,
    // The cache already keeps unchanged records, and a deep comparison would walk all of them.
    structuralSharing: false,
  });
}

/** The whole collection in no particular order, with queued changes applied. It works offline. */
export function useOwnGeckos() {
  const session = useUserSession();
  const { photoFiles } = usePlatformServices();
  const { data, error, isPending, isPaused, isFetched, refetch } = useQuery(
    createCollectionQueryOptions(session),
  );
  const [photoQuery = ""] = useMMKVString(PHOTO_QUERY_KEY, session.storage);
  const geckoItems = usePendingOperations("createGecko", "updateGecko", "deleteGecko");
  const weightItems = usePendingOperations("createWeight", "updateWeight", "deleteWeight");
  const [isRefreshing, setIsRefreshing] = useState(false);

  const savedGeckos = (data ?? []).map((gecko) => toOwnGecko(gecko, photoQuery));
  const geckos = applyPendingChanges(savedGeckos, geckoItems, weightItems, {
    userId: session.userId,
    getFileUri: photoFiles.getFileUri,
    getWeights: (geckoId) => loadWeights(session.storage, geckoId),
  });

  async function refreshList() {
    if (!onlineManager.isOnline()) return;
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return {
    geckos,
    isPending,
    isPaused,
    /** True once a sync has ended. `isPending` is true again while a failed first sync is retried. */
    isFetched,
    /** Null whenever there is a stored collection to show. */
    error: data ? null : error,
    /** True when the stored collection is shown although the last sync failed. */
    hasSyncFailed: data !== undefined && error !== null,
    isRefreshing,
    refreshList,
    retry: () => void refetch(),
  };
}
