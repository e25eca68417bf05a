import { usePathname } from "expo-router";
import { useTranslation } from "react-i18next";

import { getMessagePreview } from "@/hooks/messages/message-preview";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useSocketEvent } from "@/hooks/use-socket-event";
import { usePlatformServices } from "@/platform/platform-context";
import type { LocalNotification } from "@/platform/platform-services";
import type { NotificationKind } from "@/state/notification-preferences";

import { createActivityNotification } from "./activity-notification";
import { useNotificationPermission } from "./use-notification-permission";
import { useNotificationPreferences } from "./use-notification-preferences";

/** Raises local notifications from socket events, except for the screen that is already open. */
export function useEventNotifications(): void {
  const { t } = useTranslation();
  const { userId } = useUserSession();
  const { notifications, reportError } = usePlatformServices();
  const { permission } = useNotificationPermission();
  const { preferences } = useNotificationPreferences();
  const pathname = usePathname();

  function showNotification(kind: NotificationKind, notification: LocalNotification) {
    const isTargetOpen = notification.path.split("?")[0] === pathname;
    if (permission !== "granted" || !preferences[kind] || isTargetOpen) return;
    notifications.showNotification(notification).catch(reportError);
  }

  useSocketEvent("message:new", ({ message, peer }) => {
    if (message.senderId === userId) return;
    showNotification("messages", {
      // One notification for each conversation, showing its latest message.
      id: `chat-${peer.id}`,
      title: peer.displayName,
      body: getMessagePreview(t, message, false),
      path: `/chat/${peer.id}`,
    });
  });

  useSocketEvent("activity:new", (event) => {
    const result = createActivityNotification(t, event);
    if (result) showNotification(result.kind, result.notification);
  });
}
