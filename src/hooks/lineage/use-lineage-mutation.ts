import { useMutation } from "@tanstack/react-query";

import { geckoKeys } from "@/api/query-keys/geckos";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useErrorMessage } from "@/hooks/use-error-message";
import { showToast } from "@/state/toast";
import { playHaptic } from "@/utils/haptics";

type LineageAction = { send: () => Promise<unknown>; successMessage: string };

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
  const { mutateAsync, isPending } = useLineageMutation(({ send }: LineageAction) => send());

  async function runAction(action: LineageAction): Promise<boolean> {
    try {
      await mutateAsync(action);
    } catch (error) {
      showToast(getErrorMessage(error), { tone: "error" });
      return false;
    }
    playHaptic("success");
    showToast(action.successMessage, { tone: "success" });
    return true;
  }

  return { runAction, isPending };
}
