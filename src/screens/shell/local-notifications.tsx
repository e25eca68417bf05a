import { useEventNotifications } from "@/hooks/notifications/use-event-notifications";
import { useNotificationTaps } from "@/hooks/notifications/use-notification-taps";
import { useWeighInReminder } from "@/hooks/notifications/use-weigh-in-reminder";

export function LocalNotifications() {
  useEventNotifications();
  useWeighInReminder();
  useNotificationTaps();
  return null;
}
