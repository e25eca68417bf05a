import { createShareUrl } from "@/api/share-url";
import { useShareSheet } from "@/hooks/use-share-sheet";

export function useShareProfile() {
  const shareLink = useShareSheet();
  return ({ id, displayName }: { id: string; displayName: string }) =>
    shareLink({ url: createShareUrl(`/keepers/${id}`), title: displayName });
}
