import { usePendingOperations } from "@/hooks/offline-queue/use-queue-items";

/** True while the gecko's creation is in the offline queue, so the server does not know its id. */
export function useIsGeckoUnsent(geckoId: string): boolean {
  return usePendingOperations("createGecko").some(
    ({ operation }) => operation.payload.geckoId === geckoId,
  );
}
