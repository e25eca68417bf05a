import { Alert, type AlertButton } from "react-native";

import type { Confirmation } from "../platform-services";

export function showConfirmation(confirmation: Confirmation): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel, isDestructive } = confirmation;
  return new Promise((resolve) => {
    const handleCancel = () => resolve(false);
    const confirmButton: AlertButton = {
      text: confirmLabel,
      style: isDestructive ? "destructive" : "default",
      onPress: () => resolve(true),
    };
    const cancelButtons: AlertButton[] =
      cancelLabel === null ? [] : [{ text: cancelLabel, style: "cancel", onPress: handleCancel }];
    Alert.alert(title, message, [...cancelButtons, confirmButton], {
      cancelable: true,
      onDismiss: handleCancel,
    });
  });
}
