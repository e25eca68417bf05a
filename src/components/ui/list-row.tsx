import type { ReactNode } from "react";
import { View } from "react-native";

import { cardPadding, disabledOpacity, spacing } from "@/constants/theme";
import { createStyles, useTheme } from "@/hooks/use-theme";

import { FieldError } from "./field-error";
import { Icon, type IconName } from "./icon";
import { Pressable, type PressableProps } from "./pressable";
import { Text } from "./text";

export type ListRowProps = Omit<PressableProps, "children" | "disabled"> & {
  title: string;
  subtitle?: string;
  /** The current value, shown opposite the title. */
  value?: string | null;
  /** Shown in a secondary colour when `value` is empty. */
  placeholder?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Rendered before `value`. Stacks under the title at large text sizes. */
  trailing?: ReactNode;
  /** Rendered at the row's end at every text size, in place of the chevron. */
  accessory?: ReactNode;
  error?: string | null;
  /** Defaults to true for a row with `onPress` that is neither an option nor destructive. */
  hasChevron?: boolean;
  /** Makes the row a radio option with a check mark. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

export function ListRow({
  title,
  subtitle,
  value,
  placeholder,
  icon,
  leading,
  trailing,
  accessory,
  error,
  isSelected,
  isDestructive = false,
  isDisabled = false,
  hasChevron,
  style,
  ...props
}: ListRowProps) {
  const styles = useStyles();
  const isChevronShown = hasChevron ?? (isSelected === undefined && !isDestructive && !accessory);
  const valueText = value || placeholder;
  // Beside a switch, a large subtitle would have room for two words a line.
  const isSubtitleBelow = useTheme().isLargeText && Boolean(accessory);
  const subtitleText = subtitle ? (
    <Text variant="caption" color="textSecondary" style={isSubtitleBelow && styles.subtitleBelow}>
      {subtitle}
    </Text>
  ) : null;
  const rowStyle = [styles.row, isSubtitleBelow && styles.wrappingRow, style];

  const content = (
    <>
      {icon && <Icon name={icon} size={20} color={isDestructive ? "danger" : "accent"} />}
      {leading}
      <View style={styles.body}>
        <View style={valueText ? styles.titlesBesideValue : styles.titles}>
          <Text color={isDestructive ? "danger" : "text"}>{title}</Text>
          {!isSubtitleBelow && subtitleText}
        </View>
        {trailing || valueText ? (
          <View style={styles.values}>
            {trailing}
            {valueText ? (
              <Text
                variant={value ? "headline" : "body"}
                color={value ? "text" : "textSecondary"}
                style={styles.value}
              >
                {valueText}
              </Text>
            ) : null}
          </View>
        ) : null}
      </View>
      {accessory}
      {isSelected && <Icon name="check" size={20} color="accent" />}
      {isChevronShown && props.onPress && (
        <Icon name="chevronRight" size={18} color="textSecondary" />
      )}
      {isSubtitleBelow && subtitleText}
    </>
  );

  return (
    <View>
      {props.onPress ? (
        <Pressable
          feedback="highlight"
          disabled={isDisabled}
          {...(isSelected !== undefined && { role: "radio", "aria-checked": isSelected })}
          {...props}
          style={[rowStyle, isDisabled && styles.disabled]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={rowStyle}>{content}</View>
      )}
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 50,
    paddingHorizontal: cardPadding,
    paddingVertical: 10,
  },
  wrappingRow: { flexWrap: "wrap", rowGap: spacing.xs },
  subtitleBelow: { width: "100%" },
  body: isLargeText
    ? { flex: 1, gap: spacing.xs }
    : { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: isLargeText ? {} : { flex: 1 },
  titlesBesideValue: isLargeText ? {} : { marginRight: "auto", maxWidth: "65%" },
  values: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  value: { flexShrink: 1, textAlign: isLargeText ? "left" : "right" },
  disabled: { opacity: disabledOpacity },
  error: { paddingHorizontal: cardPadding, paddingBottom: spacing.md },
}));
