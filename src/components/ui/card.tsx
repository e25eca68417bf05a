import { View, type ViewProps } from "react-native";

import { cardPadding, radii, screenPadding, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";

type CardProps = ViewProps & {
  /** False lets photos and rows reach the card's edge. */
  isPadded?: boolean;
};

export function Card({ isPadded = true, style, ...props }: CardProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, isPadded && styles.padded, style]} />;
}

type CardRowProps = ViewProps & { isFirst: boolean; isLast: boolean };

/** A cell of a virtualized list. Consecutive cells look like one card with dividers. */
export function CardRow({ isFirst, isLast, style, ...props }: CardRowProps) {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow, style]}
    />
  );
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
  padded: { padding: cardPadding, gap: spacing.sm },
  row: {
    overflow: "hidden",
    marginHorizontal: screenPadding,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  divider: { height: 1, backgroundColor: colors.border },
}));
