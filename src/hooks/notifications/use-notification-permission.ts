import { accountKeys } from "@/api/query-keys/account";
import { usePermission } from "@/hooks/use-permission";
import { usePlatformServices } from "@/platform/platform-context";

export function useNotificationPermission() {
  return usePermission(accountKeys.notificationPermission, usePlatformServices().notifications);
}
