import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { i18n } from "@/i18n";

import type { LocalNotification, NotificationService } from "../platform-services";
import { toPermissionState } from "./permission-state";

const CHANNEL_ID = "default";

export function enableForegroundNotifications(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

/** Android 13 shows its permission prompt only after a channel exists. */
async function createChannel() {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t("notifications.channelName"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function scheduleNotification(
  { id, title, body, path }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
) {
  await createChannel();
  const content = { title, body, data: { path } };
  await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
}

export const nativeNotifications: NotificationService = {
  getPermission: async () => toPermissionState(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return toPermissionState(await Notifications.requestPermissionsAsync());
  },

  showNotification: (notification) => scheduleNotification(notification, { channelId: CHANNEL_ID }),

  scheduleWeekly: (notification, { weekday, hour }) =>
    scheduleNotification(notification, {
      type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
      channelId: CHANNEL_ID,
      weekday,
      hour,
      minute: 0,
    }),

  cancelScheduled: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async clearNotifications() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null) {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== "string") return;
      Notifications.clearLastNotificationResponse();
      listener(path);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
