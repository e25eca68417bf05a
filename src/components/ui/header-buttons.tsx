import type { ReactNode } from "react";
import { View } from "react-native";

import { radii, shadows } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";
import { hasLiquidGlass } from "@/platform/system-appearance";

import { Button, type ButtonProps } from "./button";
import { IconButton, type IconButtonProps } from "./icon-button";

/** The capsule around one or more `HeaderButton`s, for `headerLeft` and `headerRight`. */
export function HeaderButtons({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={[styles.row, !hasLiquidGlass && styles.capsule]}>{children}</View>;
}

type HeaderButtonProps = Pick<IconButtonProps, "icon" | "label" | "onPress" | "isDisabled"> & {
  /** Shows an unread dot. `label` must say the same for screen readers. */
  hasBadge?: boolean;
};

export function HeaderButton({ hasBadge = false, ...props }: HeaderButtonProps) {
  const styles = useStyles();
  return (
    <View>
      <IconButton {...props} size={hasLiquidGlass ? 36 : undefined} iconSize={22} />
      {hasBadge && <View style={styles.badge} />}
    </View>
  );
}

/** A form's primary action in the header, such as Save or Share. */
export function HeaderAction(props: Omit<ButtonProps, "variant" | "size">) {
  return (
    <Button
      {...props}
      size="small"
      labelVariant="headerLabel"
      variant={hasLiquidGlass ? "plain" : "primary"}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center" },
  capsule: {
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  badge: {
    position: "absolute",
    top: "20%",
    right: "22%",
    width: 11,
    height: 11,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.highlight,
    pointerEvents: "none",
  },
}));
