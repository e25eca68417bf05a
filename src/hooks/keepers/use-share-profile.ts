import { createShareUrl } from "@/api/share-url";
import { useErrorMessage } from "@/hooks/use-error-message";
import { usePlatformServices } from "@/platform/platform-context";
import { showToast } from "@/state/toast";

export function useShareProfile() {
  const { sharing } = usePlatformServices();
  const getErrorMessage = useErrorMessage();

  return ({ id, displayName }: { id: string; displayName: string }) => {
    sharing
      .shareLink({ url: createShareUrl(`/keepers/${id}`), title: displayName })
      .catch((error: unknown) => showToast(getErrorMessage(error), { tone: "error" }));
  };
}
