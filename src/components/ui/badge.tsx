import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { radii, spacing, toneColors, type Tone } from "@/constants/theme";
import { textVariants } from "@/constants/typography";
import { useTheme } from "@/hooks/use-theme";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

type BadgeProps = {
  label: string;
  /** `overlay` is for use on a photo. */
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
};

export function Badge({ label, tone = "accent", icon, style }: BadgeProps) {
  const { colors } = useTheme();
  const { background, foreground } = toneColors[tone];

  // The outer row keeps the badge at its own width in a column, and centred in a row.
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <Text variant="footnote" weight="semibold" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const MAX_SHOWN_COUNT = 99;
const COUNT_SIZE = 20;

/** An unread count. Its row or button must include the count in its accessibility label. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  const { colors, fontScale } = useTheme();
  if (count <= 0) return null;
  const size = COUNT_SIZE * Math.min(fontScale, textVariants.footnote.maxFontScale);
  return (
    <View
      aria-hidden
      style={[
        styles.count,
        { minWidth: size, minHeight: size, backgroundColor: colors.accent },
        style,
      ]}
    >
      <Text variant="footnote" weight="semibold" color="onAccent">
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", maxWidth: "100%" },
  badge: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
  count: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: radii.pill,
  },
});
