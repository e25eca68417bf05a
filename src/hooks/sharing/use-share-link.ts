import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { unwrapResponse } from "@/api/client";
import { sharingKeys } from "@/api/query-keys/sharing";
import { useOfflineQueue } from "@/hooks/offline-queue/use-offline-queue";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useConfirm } from "@/hooks/use-confirm";
import type { OwnGecko } from "@/state/collection/own-gecko";

export function useShareLink({ id, name, visibility }: OwnGecko) {
  const { t } = useTranslation();
  const { api, queryClient } = useUserSession();
  const { enqueueAndWait } = useOfflineQueue();
  const confirm = useConfirm();
  const queryKey = sharingKeys.link(id);
  const request = { params: { path: { id } } };

  const query = useQuery({
    queryKey,
    queryFn: () => unwrapResponse(api.GET("/geckos/{id}/share-link", request)),
    staleTime: 0,
  });

  async function createLink() {
    if (visibility === "private") {
      const result = await enqueueAndWait({
        type: "updateGecko",
        payload: { geckoId: id, name, changes: { visibility: "public" } },
      });
      if (result.status === "rejected") throw result.error;
    }
    return unwrapResponse(api.PUT("/geckos/{id}/share-link", request));
  }

  async function deleteLink() {
    await unwrapResponse(api.DELETE("/geckos/{id}/share-link", request));
    return { url: null };
  }

  const change = useMutation({
    mutationFn: (isOn: boolean) => (isOn ? createLink() : deleteLink()),
    async onSuccess(link) {
      // A refetch that started before the change must not overwrite its result.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, link);
    },
  });

  async function turnOffLink() {
    const isConfirmed = await confirm({
      title: t("sharing.turnOff.title"),
      message: t("sharing.turnOff.message"),
      confirmLabel: t("sharing.turnOff.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) change.mutate(false);
  }

  return {
    query,
    isChanging: change.isPending,
    changeError: change.error,
    turnOnLink: () => change.mutate(true),
    turnOffLink,
  };
}
