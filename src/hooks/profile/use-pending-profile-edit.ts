import { usePendingOperations } from "@/hooks/offline-queue/use-queue-items";
import type { ProfileEdit } from "@/state/offline-queue/operations/profile";

/** The user's queued profile edits merged in order, or undefined when none is queued. */
export function usePendingProfileEdit(): ProfileEdit | undefined {
  return usePendingOperations("updateProfile").reduce<ProfileEdit | undefined>(
    (edit, { operation }) => ({ ...edit, ...operation.payload }),
    undefined,
  );
}
