import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { radii, spacing, toneColors, type Tone } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

import { Button, type ButtonProps } from "./button";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

type NoticeAction = Pick<ButtonProps, "label" | "onPress" | "isLoading" | "isDisabled">;

type NoticeProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: NoticeAction;
  secondaryAction?: NoticeAction;
  style?: StyleProp<ViewStyle>;
};

/** An inline explanation, warning or form-level error. */
export function Notice(props: NoticeProps) {
  const { message, title, tone = "neutral", icon, action, secondaryAction, style } = props;
  const { colors } = useTheme();
  const { background, foreground } = toneColors[tone];
  const isProblem = tone === "danger" || tone === "warning";

  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      aria-live={tone === "danger" ? "polite" : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon ?? (isProblem ? "warning" : "info")} size={18} color={foreground} />
      <View style={styles.body}>
        {title ? (
          <Text variant="label" weight="semibold" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" color={foreground}>
          {message}
        </Text>
        {action && (
          <View style={styles.actions}>
            <Button {...action} size="small" variant="secondary" style={styles.action} />
            {secondaryAction && (
              <Button {...secondaryAction} size="small" variant="plain" style={styles.action} />
            )}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: 10, padding: spacing.md, borderRadius: radii.medium },
  body: { flex: 1, gap: 2 },
  action: { flexShrink: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginTop: 6 },
});
