import { useMutation } from "@tanstack/react-query";

import { postKeys } from "@/api/query-keys/posts";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useErrorMessage } from "@/hooks/use-error-message";
import { showToast } from "@/state/toast";
import { playHaptic } from "@/utils/haptics";

type Toggle = {
  /** Names the switch, such as one post's like. */
  id: string;
  isOn: boolean;
  /** Writes a state to the cache. It must be idempotent. */
  writeState: (isOn: boolean) => void;
  sendState: (isOn: boolean) => Promise<unknown>;
};

/** Shows a like or save at once. Requests run in order, so fast taps end in the last intent. */
export function useOptimisticToggle(): (toggle: Toggle) => void {
  const { queryClient } = useUserSession();
  const getErrorMessage = useErrorMessage();

  function isLastIntent(toggle: Toggle) {
    const pendingToggles = queryClient
      .getMutationCache()
      .findAll({ mutationKey: postKeys.toggleMutation, status: "pending" })
      .filter((mutation) => mutation.state.context === toggle.id);
    return pendingToggles.length === 1;
  }

  const { mutate } = useMutation({
    mutationKey: postKeys.toggleMutation,
    scope: { id: "post-toggle" },
    mutationFn: ({ isOn, sendState }: Toggle) => sendState(isOn),
    onMutate({ id, isOn, writeState }) {
      if (isOn) playHaptic("light");
      writeState(isOn);
      return id;
    },
    onSettled(_response, error, toggle) {
      // Written again on success: a refresh may have brought the earlier state in the meantime.
      if (isLastIntent(toggle)) toggle.writeState(error ? !toggle.isOn : toggle.isOn);
      if (error) showToast(getErrorMessage(error), { tone: "error" });
    },
  });
  return mutate;
}
