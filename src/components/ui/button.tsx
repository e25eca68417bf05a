import { Children, createContext, use, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { disabledOpacity, minTouchTarget, radii, spacing, type ColorName } from "@/constants/theme";
import type { TextVariant } from "@/constants/typography";
import { useTheme } from "@/hooks/use-theme";

import { Icon, type IconName } from "./icon";
import { Pressable, type PressableProps } from "./pressable";
import { Spinner } from "./spinner";
import { Text } from "./text";

type VariantColors = { foreground: ColorName; background?: ColorName; border?: ColorName };

const VARIANTS = {
  primary: { foreground: "onAccent", background: "accent" },
  secondary: { foreground: "text", background: "surface", border: "border" },
  tonal: { foreground: "accent", background: "accentSurface" },
  danger: { foreground: "danger", background: "dangerSurface" },
  plain: { foreground: "accent" },
} satisfies Record<string, VariantColors>;

const HEIGHTS = { small: 36, medium: minTouchTarget, large: 52 };

const IsInButtonRowContext = createContext(false);

export type ButtonProps = Omit<PressableProps, "children" | "disabled"> & {
  label: string;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof HEIGHTS;
  icon?: IconName;
  trailingIcon?: IconName;
  labelVariant?: TextVariant;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
};

export function Button({
  label,
  variant = "primary",
  size = "medium",
  icon,
  trailingIcon,
  labelVariant,
  isDisabled = false,
  isLoading = false,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const isInRow = use(IsInButtonRowContext);
  const { foreground, background, border }: VariantColors = VARIANTS[variant];

  return (
    <Pressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={Math.max(0, (minTouchTarget - HEIGHTS[size]) / 2)}
      {...props}
      style={[
        styles.button,
        { minHeight: HEIGHTS[size] },
        background ? { backgroundColor: colors[background] } : styles.plain,
        border && { borderWidth: 1, borderColor: colors[border] },
        isInRow && styles.stretched,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <Spinner color={foreground} />
      ) : (
        icon && <Icon name={icon} size={18} color={foreground} />
      )}
      <Text
        variant={labelVariant ?? (size === "small" ? "label" : "headline")}
        weight="semibold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={foreground} />}
    </Pressable>
  );
}

/** Buttons of equal size side by side, stacked at large text sizes. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const { isLargeText } = useTheme();
  return (
    <View style={[styles.row, isLargeText && styles.stackedRow]}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={!isLargeText && styles.rowItem}>
          <IsInButtonRowContext value>{child}</IsInButtonRowContext>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minWidth: minTouchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    borderRadius: radii.sheet,
  },
  stretched: { flexGrow: 1 },
  plain: { paddingHorizontal: spacing.xs },
  disabled: { opacity: disabledOpacity },
  label: { flexShrink: 1 },
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  stackedRow: { flexDirection: "column", flexWrap: "nowrap" },
  rowItem: { flexGrow: 1, flexBasis: 0, minWidth: 96 },
});
