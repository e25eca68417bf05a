import { useMMKVObject } from "react-native-mmkv";

import { useUserSession } from "@/hooks/session/use-user-session";
import {
  DEFAULT_NOTIFICATION_PREFERENCES,
  NOTIFICATION_PREFERENCES_KEY,
  type NotificationPreferences,
} from "@/state/notification-preferences";

/** Stored for each user on this device. */
export function useNotificationPreferences() {
  const { storage } = useUserSession();
  const [storedPreferences, setStoredPreferences] = useMMKVObject<Partial<NotificationPreferences>>(
    NOTIFICATION_PREFERENCES_KEY,
    storage,
  );

  return {
    preferences: { ...DEFAULT_NOTIFICATION_PREFERENCES, ...storedPreferences },
    updatePreferences: (changes: Partial<NotificationPreferences>) =>
      setStoredPreferences((current) => ({ ...current, ...changes })),
  };
}
