import { useQuery } from "@tanstack/react-query";

import { accountKeys } from "@/api/query-keys/account";
import { usePlatformServices } from "@/platform/platform-context";

/** Read when the caller mounts and on each return to the foreground; false until it is known. */
export function useIsScreenReaderEnabled(): boolean {
  const { isScreenReaderEnabled } = usePlatformServices();
  const { data } = useQuery({
    queryKey: accountKeys.screenReader,
    queryFn: isScreenReaderEnabled,
    networkMode: "always",
    staleTime: 0,
  });
  return data ?? false;
}
