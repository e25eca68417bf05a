import { disabledOpacity, minTouchTarget, radii, shadows, type ColorName } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";

import { Icon, type IconName } from "./icon";
import { Pressable, type PressableProps } from "./pressable";

const ICON_COLORS = {
  plain: "text",
  floating: "text",
  primary: "onAccent",
  overlay: "onPhoto",
} satisfies Record<string, ColorName>;

export type IconButtonProps = Omit<PressableProps, "children" | "disabled"> & {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  /** The visible diameter. The touch target stays at least 44 points. */
  size?: number;
  iconSize?: number;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  variant = "plain",
  color,
  size = minTouchTarget,
  iconSize,
  isDisabled = false,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();

  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={Math.max(0, (minTouchTarget - size) / 2)}
      {...props}
      style={[
        styles.button,
        variant !== "plain" && styles[variant],
        { width: size, height: size },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon
        name={icon}
        size={iconSize ?? Math.max(16, size / 2)}
        color={color ?? ICON_COLORS[variant]}
      />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  primary: { backgroundColor: colors.accent },
  overlay: { backgroundColor: colors.photoOverlay },
  disabled: { opacity: disabledOpacity },
}));
