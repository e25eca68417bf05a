import { useMutation } from "@tanstack/react-query";

import { geckoKeys } from "@/api/query-keys/geckos";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useErrorMessage } from "@/hooks/use-error-message";
import { showToast, type Toast } from "@/state/toast";
import { playHaptic } from "@/utils/haptics";

type LineageAction<Result> = {
  send: () => Promise<Result>;
  successMessage: string;
  getToastAction?: (result: Result) => Toast["action"];
};

/**
 * A write to links or ownership. These need the other keeper's current state, so they go straight
 * to the server instead of through the offline queue.
 */
export function useLineageMutation<Result, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  const { queryClient } = useUserSession();
  return useMutation({
    mutationFn,
    // A refusal usually means that the cached state is out of date, so it refreshes too.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: geckoKeys.all }),
  });
}

/** Runs a one-tap write and reports its outcome in a toast. */
export function useLineageAction() {
  const getErrorMessage = useErrorMessage();
  const { mutateAsync, isPending } = useLineageMutation((run: () => Promise<void>) => run());

  async function runAction<Result>(action: LineageAction<Result>): Promise<boolean> {
    const { send, successMessage, getToastAction } = action;
    async function sendAndReport() {
      const result = await send();
      playHaptic("success");
      showToast(successMessage, { tone: "success", action: getToastAction?.(result) });
    }

    try {
      await mutateAsync(sendAndReport);
      return true;
    } catch (error) {
      showToast(getErrorMessage(error), { tone: "error" });
      return false;
    }
  }

  return { runAction, isPending };
}
