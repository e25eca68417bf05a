import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { radii } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import { createStyles, useTheme } from "@/hooks/use-theme";

const MIN_DIAMETER = 34;
const MAX_DIAMETER = 52;
const DIAMETER_PER_DIGIT = 6;

type ClusterMarkerProps = { keeperCount: number; isSelected: boolean };

export function ClusterMarker({ keeperCount, isSelected }: ClusterMarkerProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatCount } = useFormatters();
  const color = isSelected ? colors.highlightText : colors.accent;
  const diameter = Math.min(
    MIN_DIAMETER + Math.round(Math.log10(keeperCount) * DIAMETER_PER_DIGIT),
    MAX_DIAMETER,
  );

  return (
    <View style={[styles.halo, { backgroundColor: `${color}${isSelected ? "55" : "2E"}` }]}>
      <View style={[styles.disc, { width: diameter, height: diameter, backgroundColor: color }]}>
        <Text variant="numeric" color="onAccent" allowFontScaling={false} style={styles.count}>
          {formatCount(keeperCount)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  halo: { padding: 5, borderRadius: radii.pill },
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  count: { fontSize: 13, lineHeight: 18 },
}));
