import { Stack } from "expo-router/stack";
import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { ScrollScreen } from "@/components/ui/screen";
import { ListSection } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/switch-row";
import { useNotificationPermission } from "@/hooks/notifications/use-notification-permission";
import { useNotificationPreferences } from "@/hooks/notifications/use-notification-preferences";
import { usePlatformServices } from "@/platform/platform-context";
import { NOTIFICATION_KINDS, type NotificationKind } from "@/state/notification-preferences";

import { ReminderScheduleRows } from "./reminder-schedule-rows";

const ICONS: Record<NotificationKind, IconName> = {
  messages: "message",
  comments: "mention",
  follows: "personAdd",
  requests: "lineage",
};

export function NotificationsScreen() {
  const { t } = useTranslation();
  const { openSystemSettings } = usePlatformServices();
  const { permission, requestPermission } = useNotificationPermission();
  const { preferences, updatePreferences } = useNotificationPreferences();
  const isGranted = permission === "granted";

  function getSwitchProps(name: NotificationKind | "isReminderEnabled") {
    return {
      value: isGranted && preferences[name],
      async onValueChange(isOn: boolean) {
        updatePreferences({ [name]: isOn });
        if (isOn && !isGranted) await requestPermission();
      },
    };
  }

  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: t("notifications.title") }} />
      {/* Android 13 reports "denied" before its first prompt, which a switch can still show. */}
      {permission === "blocked" && (
        <Notice
          tone="warning"
          icon="bellOff"
          message={t("notifications.blocked")}
          action={{ label: t("common.openSettings"), onPress: openSystemSettings }}
        />
      )}
      <ListSection title={t("notifications.liveTitle")} footer={t("notifications.liveHint")}>
        {NOTIFICATION_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            icon={ICONS[kind]}
            title={t(`notifications.kinds.${kind}`)}
            {...getSwitchProps(kind)}
          />
        ))}
      </ListSection>
      <ListSection
        title={t("notifications.reminderTitle")}
        footer={t("notifications.reminderHint")}
      >
        <SwitchRow
          icon="scale"
          title={t("notifications.reminder")}
          {...getSwitchProps("isReminderEnabled")}
        />
        {isGranted && preferences.isReminderEnabled && (
          <ReminderScheduleRows
            schedule={preferences.reminderSchedule}
            onChange={(reminderSchedule) => updatePreferences({ reminderSchedule })}
          />
        )}
      </ListSection>
    </ScrollScreen>
  );
}
