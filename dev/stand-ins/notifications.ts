import type { NotificationService, PermissionState } from "@/platform/platform-services";

const tapListeners = new Set<(path: string) => void>();

function toPermissionState(permission: NotificationPermission): PermissionState {
  if (permission === "default") return "undetermined";
  return permission === "granted" ? "granted" : "blocked";
}

/** A closed page cannot raise a notification, so the scheduling calls do nothing. */
export const previewNotifications: NotificationService = {
  getPermission: async () => toPermissionState(Notification.permission),
  requestPermission: async () => toPermissionState(await Notification.requestPermission()),
  async showNotification({ id, title, body, path }) {
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => tapListeners.forEach((listener) => listener(path));
  },
  scheduleWeekly: async () => undefined,
  cancelScheduled: async () => undefined,
  clearNotifications: async () => undefined,
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
