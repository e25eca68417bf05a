import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { unwrapResponse } from "@/api/client";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useConfirm } from "@/hooks/use-confirm";
import { useErrorMessage } from "@/hooks/use-error-message";
import { applyUserVisibility } from "@/state/cache-eviction";
import { showToast } from "@/state/toast";

export type BlockableUser = { id: string; handle: string };

/** Returns a function that asks, then blocks, and resolves to whether the user was blocked. */
export function useBlockUser(): (user: BlockableUser) => Promise<boolean> {
  const { t } = useTranslation();
  const { api } = useUserSession();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();

  const { mutateAsync } = useMutation({
    mutationFn: ({ id }: BlockableUser) =>
      unwrapResponse(api.PUT("/users/{id}/block", { params: { path: { id } } })),
    onSuccess: (_result, { id, handle }) => {
      applyUserVisibility(queryClient, id, false);
      showToast(t("safety.block.done", { handle }), { tone: "success" });
    },
    onError: (error) => showToast(getErrorMessage(error), { tone: "error" }),
  });

  return async (user) => {
    const isConfirmed = await confirm({
      title: t("safety.block.title", { handle: user.handle }),
      message: t("safety.block.message"),
      confirmLabel: t("safety.block.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    return mutateAsync(user).then(
      () => true,
      () => false,
    );
  };
}
