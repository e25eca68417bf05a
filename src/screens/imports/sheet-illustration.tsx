import { Image } from "expo-image";
import { View } from "react-native";

import { illustrations } from "@/constants/illustrations";
import { radii, shadows, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";

const HEADER_WIDTHS = [30, 22, 26];
const CELL_WIDTHS = [
  [38, 18, 30],
  [28, 24, 36],
  [42, 18, 22],
  [32, 22, 32],
];

/** A spreadsheet whose rows become gecko cards. */
export function SheetIllustration() {
  const styles = useStyles();

  function renderRow(widths: number[], rowIndex: number) {
    const isHeader = rowIndex === 0;
    return (
      <View key={rowIndex} style={[styles.row, isHeader && styles.headerRow]}>
        {widths.map((width, columnIndex) => (
          <View key={columnIndex} style={styles.cell}>
            <View style={[styles.cellText, isHeader && styles.headerText, { width }]} />
          </View>
        ))}
      </View>
    );
  }

  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.sheet}>{[HEADER_WIDTHS, ...CELL_WIDTHS].map(renderRow)}</View>
      <View style={[styles.card, styles.backCard]}>
        <Image
          source={illustrations.yellowDalmatianLeaf}
          accessibilityLabel=""
          style={styles.photo}
        />
      </View>
      <View style={[styles.card, styles.frontCard]}>
        <Image source={illustrations.redHarlequin} accessibilityLabel="" style={styles.photo} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { alignSelf: "center", width: 272, height: 172, marginTop: spacing.lg },
  sheet: {
    width: 180,
    marginTop: spacing.sm,
    overflow: "hidden",
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    transform: [{ rotate: "-4deg" }],
  },
  row: { flexDirection: "row", borderTopWidth: 1, borderColor: colors.border },
  headerRow: { borderTopWidth: 0, backgroundColor: colors.accent },
  cell: { flex: 1, justifyContent: "center", height: 28, paddingLeft: 10 },
  cellText: { height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  headerText: { backgroundColor: colors.onAccent },
  card: {
    position: "absolute",
    padding: 3,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  backCard: { top: 6, right: 0, width: 88, height: 104, transform: [{ rotate: "10deg" }] },
  frontCard: { bottom: 0, right: 28, width: 102, height: 120, transform: [{ rotate: "3deg" }] },
  photo: { flex: 1, borderRadius: radii.card - 3 },
}));
