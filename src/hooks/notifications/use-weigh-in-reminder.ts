import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { usePlatformServices } from "@/platform/platform-context";

import { useNotificationPermission } from "./use-notification-permission";
import { useNotificationPreferences } from "./use-notification-preferences";

const REMINDER_ID = "weigh-in-reminder";

/** Keeps the scheduled reminder in step with the preferences, the permission and the language. */
export function useWeighInReminder(): void {
  const { t } = useTranslation();
  const { notifications, reportError } = usePlatformServices();
  const { permission } = useNotificationPermission();
  const { isReminderEnabled, reminderSchedule } = useNotificationPreferences().preferences;
  const { weekday, hour } = reminderSchedule;
  const title = t("notifications.reminderNotification.title");
  const body = t("notifications.reminderNotification.body");

  useEffect(() => {
    if (!isReminderEnabled) {
      notifications.cancelScheduled(REMINDER_ID).catch(reportError);
    } else if (permission === "granted") {
      const reminder = { id: REMINDER_ID, title, body, path: "/weigh-all" };
      notifications.scheduleWeekly(reminder, { weekday, hour }).catch(reportError);
    }
  }, [notifications, reportError, permission, isReminderEnabled, weekday, hour, title, body]);
}
