import { useQuery, useQueryClient, type QueryKey } from "@tanstack/react-query";

import type { PermissionService, PermissionState } from "@/platform/platform-services";

/** Reads the permission again on every return to the foreground, since Settings can change it. */
export function usePermission(queryKey: QueryKey, service: PermissionService) {
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey,
    queryFn: () => service.getPermission(),
    networkMode: "always",
    staleTime: 0,
  });

  async function requestPermission(): Promise<PermissionState> {
    const result = await service.requestPermission();
    queryClient.setQueryData(queryKey, result);
    return result;
  }

  return { permission, requestPermission };
}
