import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { radii, shadows } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";
import { playHaptic } from "@/utils/haptics";

import { ListRow, type ListRowProps } from "./list-row";

const THUMB_TRAVEL = 20;

function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbPosition]} />
    </View>
  );
}

type SwitchRowProps = Pick<ListRowProps, "title" | "subtitle" | "icon" | "error" | "isDisabled"> & {
  value: boolean;
  onValueChange: (value: boolean) => void;
};

/** The whole row is the switch: one touch target and one screen reader element. */
export function SwitchRow({ value, onValueChange, ...props }: SwitchRowProps) {
  return (
    <ListRow
      {...props}
      role="switch"
      aria-label={props.title}
      accessibilityHint={props.subtitle}
      aria-checked={value}
      accessory={<SwitchIndicator isOn={value} />}
      onPress={() => {
        playHaptic("selection");
        onValueChange(!value);
      }}
    />
  );
}

const useStyles = createStyles(({ colors, colorScheme }) => ({
  track: { width: 50, padding: 2, borderRadius: radii.pill, backgroundColor: colors.border },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    backgroundColor: colorScheme === "dark" ? colors.textSecondary : colors.surface,
    boxShadow: shadows.control,
  },
  activeThumb: { backgroundColor: colors.onAccent },
}));
