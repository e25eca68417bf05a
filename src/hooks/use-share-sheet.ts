import { usePlatformServices } from "@/platform/platform-context";
import { showToast } from "@/state/toast";

import { useErrorMessage } from "./use-error-message";

/** Returns a function that opens the system share sheet for a link, and reports its failure. */
export function useShareSheet() {
  const { sharing } = usePlatformServices();
  const getErrorMessage = useErrorMessage();

  return function shareLink(link: { url: string; title?: string }): void {
    sharing
      .shareLink(link)
      .catch((error: unknown) => showToast(getErrorMessage(error), { tone: "error" }));
  };
}
