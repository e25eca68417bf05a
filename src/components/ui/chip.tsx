import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View, type StyleProp, type ViewStyle } from "react-native";

import { disabledOpacity, radii, screenPadding, spacing, type ColorName } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";

import { Icon, type IconName } from "./icon";
import { Pressable, type PressableProps } from "./pressable";
import { Text } from "./text";

const LABEL_COLORS = {
  outline: "text",
  tonal: "accent",
  filled: "onAccent",
} satisfies Record<string, ColorName>;

type ChipProps = Omit<PressableProps, "children" | "disabled"> & {
  label: string;
  /** Secondary text after the label. */
  detail?: string;
  icon?: IconName;
  leading?: ReactNode;
  variant?: keyof typeof LABEL_COLORS;
  /** Makes the chip a checkbox, filled while selected. */
  isSelected?: boolean;
  /** Adds a cross and makes the whole chip a Remove button, in place of `onPress`. */
  onRemove?: () => void;
  isDisabled?: boolean;
};

export function Chip({
  label,
  detail,
  icon,
  leading,
  isSelected,
  variant = isSelected ? "filled" : "outline",
  onRemove,
  isDisabled = false,
  style,
  ...props
}: ChipProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  const chipStyle = [styles.chip, styles[variant], leading ? styles.withLeading : null, style];

  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
        {detail ? (
          <Text weight="regular" color={variant === "outline" ? "textSecondary" : color}>
            {` ${detail}`}
          </Text>
        ) : null}
      </Text>
      {onRemove && <Icon name="close" size={15} color={color} />}
    </>
  );

  if (!onRemove && !props.onPress) return <View style={chipStyle}>{content}</View>;

  const isCheckbox = isSelected !== undefined && !onRemove;
  return (
    <Pressable
      hitSlop={{ top: 5, bottom: 5 }}
      disabled={isDisabled}
      {...(isCheckbox && { role: "checkbox", "aria-checked": isSelected })}
      {...props}
      {...(onRemove && {
        onPress: onRemove,
        "aria-label": t("common.removeItem", { name: label }),
      })}
      style={[chipStyle, isDisabled && styles.disabled]}
    >
      {content}
    </Pressable>
  );
}

type ChipGroupProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** Chips that wrap onto further lines. */
export function ChipGroup({ children, style }: ChipGroupProps) {
  return <View style={[useStyles().group, style]}>{children}</View>;
}

/** One horizontally scrolling line of chips, with the screen's side padding inside it. */
export function ChipScroller({ children, style }: ChipGroupProps) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 34,
    minWidth: 44,
    maxWidth: "100%",
    paddingHorizontal: 13,
    paddingVertical: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  withLeading: { paddingLeft: spacing.xs },
  outline: { borderColor: colors.border, backgroundColor: colors.surface },
  tonal: { borderColor: colors.accentSurface, backgroundColor: colors.accentSurface },
  filled: { borderColor: colors.accent, backgroundColor: colors.accent },
  disabled: { opacity: disabledOpacity },
  label: { flexShrink: 1 },
  group: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  scroller: { flexGrow: 0, flexShrink: 0 },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: screenPadding, paddingVertical: 5 },
}));
