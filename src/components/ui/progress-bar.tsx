import { View, type StyleProp, type ViewStyle } from "react-native";

import { radii } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";

const BAR_HEIGHT = 8;

type ProgressBarProps = {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({ fraction, label, style }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.border },
  fill: {
    minWidth: BAR_HEIGHT,
    height: BAR_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
