import type { WeeklySchedule } from "@/platform/platform-services";

export const NOTIFICATION_PREFERENCES_KEY = "notification-preferences";

export const NOTIFICATION_KINDS = ["messages", "comments", "follows", "requests"] as const;

export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export type NotificationPreferences = Record<NotificationKind, boolean> & {
  isReminderEnabled: boolean;
  reminderSchedule: WeeklySchedule;
};

export const DEFAULT_NOTIFICATION_PREFERENCES: NotificationPreferences = {
  messages: false,
  comments: false,
  follows: false,
  requests: false,
  isReminderEnabled: false,
  // Crested geckos wake at dusk.
  reminderSchedule: { weekday: 1, hour: 19 },
};
