import { useRef } from "react";

/** Returns `action`, guarded so that a second tap does nothing until the first has finished. */
export function useSingleFlight(action: () => Promise<void>): () => Promise<void> {
  const isRunningRef = useRef(false);
  return async () => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    await action().finally(() => {
      isRunningRef.current = false;
    });
  };
}
