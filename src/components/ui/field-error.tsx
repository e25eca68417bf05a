import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Icon } from "./icon";
import { Text } from "./text";

type FieldErrorProps = { message?: string | null; style?: StyleProp<ViewStyle> };

/** Renders nothing without a `message`. */
export function FieldError({ message, style }: FieldErrorProps) {
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={[styles.error, style]}>
      <Icon name="error" size={16} color="danger" />
      <Text variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: "row", alignItems: "center", gap: 6 },
  message: { flexShrink: 1 },
});
