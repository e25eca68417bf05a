import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { illustrations } from "@/constants/illustrations";
import { radii, shadows, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";

import { Button, type ButtonProps } from "./button";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

function IllustrationFan() {
  const styles = useStyles();
  const cards = [
    { source: illustrations.yellowDalmatianLeaf, style: styles.leftCard },
    { source: illustrations.extremeHarlequinLeaf, style: styles.rightCard },
    { source: illustrations.redHarlequin, style: styles.centerCard },
  ];

  return (
    <View aria-hidden style={styles.fan}>
      {cards.map(({ source, style }, index) => (
        <View key={index} style={[styles.fanCard, style]}>
          <Image source={source} accessibilityLabel="" style={styles.fanImage} />
        </View>
      ))}
    </View>
  );
}

type EmptyStateAction = Pick<ButtonProps, "label" | "icon" | "onPress" | "isLoading">;

export type EmptyStateProps = {
  title: string;
  message?: string;
  /** A compact state with this icon. Without it, the state shows the fan of illustrations. */
  icon?: IconName;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function EmptyState({
  title,
  message,
  icon,
  action,
  secondaryAction,
  children,
  style,
}: EmptyStateProps) {
  const styles = useStyles();

  return (
    <View style={[styles.container, style]}>
      {icon ? (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={32} color="accent" />
        </View>
      ) : (
        <IllustrationFan />
      )}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && (
        <Button
          {...action}
          size={icon ? "medium" : "large"}
          style={[styles.action, !icon && styles.wideAction]}
        />
      )}
      {secondaryAction && <Button {...secondaryAction} variant="plain" />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: isLargeText ? spacing.lg : spacing.xl,
    paddingVertical: isLargeText ? spacing.xl : spacing.xxxl,
  },
  iconCircle: {
    alignItems: "center",
    justifyContent: "center",
    width: 76,
    height: 76,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accentSurface,
  },
  message: { maxWidth: 330 },
  action: { marginTop: spacing.lg, paddingHorizontal: spacing.xl },
  wideAction: { width: "100%", maxWidth: 322 },
  fan: { width: 264, height: 176, marginTop: spacing.xl, marginBottom: spacing.lg },
  fanCard: {
    position: "absolute",
    padding: 4,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  fanImage: { flex: 1, borderRadius: radii.card - 4 },
  leftCard: { left: 4, top: 26, width: 112, height: 138, transform: [{ rotate: "-11deg" }] },
  rightCard: { right: 4, top: 26, width: 112, height: 138, transform: [{ rotate: "11deg" }] },
  centerCard: { left: 65, top: 0, width: 134, height: 162, boxShadow: shadows.floating },
}));
