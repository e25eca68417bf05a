import { useOfflineQueue } from "@/hooks/offline-queue/use-offline-queue";
import { useRecordItems } from "@/hooks/offline-queue/use-queue-items";
import { playHaptic } from "@/utils/haptics";

/** `isFollowing` is the user's latest change while that is queued, and else the server's state. */
export function useFollowToggle(keeper: { id: string; handle: string; isFollowing: boolean }) {
  const { enqueueOperation } = useOfflineQueue();
  const lastItem = useRecordItems(keeper.id, "setFollow").at(-1);
  const isFollowing = lastItem?.operation.payload.isFollowing ?? keeper.isFollowing;

  function toggleFollow() {
    if (!isFollowing) playHaptic("light");
    const payload = { keeperId: keeper.id, handle: keeper.handle, isFollowing: !isFollowing };
    enqueueOperation({ type: "setFollow", payload });
  }

  return { isFollowing, toggleFollow };
}
