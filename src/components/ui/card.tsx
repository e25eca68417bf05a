import { View, type ViewProps } from "react-native";

import { radii, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";

type CardProps = ViewProps & {
  /** False lets photos and rows reach the card's edge. */
  isPadded?: boolean;
};

export function Card({ isPadded = true, style, ...props }: CardProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, isPadded && styles.padded, style]} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    overflow: "hidden",
    borderRadius: radii.card,
    borderCurve: "continuous",
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { padding: 14, gap: spacing.sm },
  divider: { height: 1, backgroundColor: colors.border },
}));
