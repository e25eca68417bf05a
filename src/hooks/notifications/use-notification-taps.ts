import { router } from "expo-router";
import { useEffect } from "react";

import { usePlatformServices } from "@/platform/platform-context";
import { getLinkedRoute } from "@/utils/app-links";

export function useNotificationTaps(): void {
  const { notifications } = usePlatformServices();
  useEffect(
    () =>
      notifications.subscribeToTaps((path) => {
        const route = getLinkedRoute(path);
        if (route) router.navigate(route);
      }),
    [notifications],
  );
}
