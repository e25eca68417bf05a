import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { unwrapResponse } from "@/api/client";
import { blockedUsersKey } from "@/api/query-keys/safety";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useConfirm } from "@/hooks/use-confirm";
import { useErrorMessage } from "@/hooks/use-error-message";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { applyUserVisibility, evictFromCache } from "@/state/cache-eviction";
import type { UserReference } from "@/state/offline-queue/operations/safety";
import { showToast } from "@/state/toast";

export function useBlockedUsers() {
  const { api } = useUserSession();
  return usePagedQuery({
    queryKey: blockedUsersKey,
    fetchPage: ({ cursor, signal }) =>
      unwrapResponse(api.GET("/me/blocks", { params: { query: { cursor } }, signal })),
  });
}

export function useUnblockUser({ id, handle }: UserReference) {
  const { t } = useTranslation();
  const { api } = useUserSession();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();

  const mutation = useMutation({
    mutationFn: (user: UserReference) =>
      unwrapResponse(api.DELETE("/users/{id}/block", { params: { path: { id: user.id } } })),
    onSuccess: (_result, user) => {
      // Removes the row from the blocked list without waiting for the refetch.
      evictFromCache(queryClient, user.id);
      applyUserVisibility(queryClient, user.id, true);
      showToast(t("safety.unblock.done", { handle: user.handle }));
    },
    onError: (error) => showToast(getErrorMessage(error), { tone: "error" }),
  });

  async function unblockUser() {
    const isConfirmed = await confirm({
      title: t("safety.unblock.title", { handle }),
      message: t("safety.unblock.message"),
      confirmLabel: t("safety.unblock.confirm"),
    });
    if (isConfirmed) mutation.mutate({ id, handle });
  }

  return { unblockUser, isUnblocking: mutation.isPending && mutation.variables.id === id };
}
