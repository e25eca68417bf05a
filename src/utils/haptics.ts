import * as Haptics from "expo-haptics";

const hapticEffects = {
  selection: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(effect: keyof typeof hapticEffects) {
  // The call rejects on a device without a vibration motor, where no feedback is the right result.
  hapticEffects[effect]().catch(() => undefined);
}
