import { View, type StyleProp, type ViewStyle } from "react-native";

import { radii, shadows, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";
import { playHaptic } from "@/utils/haptics";

import { Pressable } from "./pressable";
import { Text } from "./text";

/** With more options, equal segments are too narrow for a long label on a 320-point screen. */
const MAX_EQUAL_SEGMENT_COUNT = 3;

type SegmentedControlProps<Value> = {
  /** The accessibility label of the group. */
  label?: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 6, bottom: 6 }}
            style={[
              styles.segment,
              options.length > MAX_EQUAL_SEGMENT_COUNT && styles.fittedSegment,
              isSelected && styles.selectedSegment,
            ]}
            onPress={() => {
              playHaptic("selection");
              onChange(option.value);
            }}
          >
            <Text
              variant="label"
              align="center"
              weight={isSelected ? "semibold" : "medium"}
              color={isSelected ? "text" : "textSecondary"}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, colorScheme, fontScale }) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 3,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    // Enlarged labels size their own segments, which then wrap onto further lines.
    flexBasis: fontScale > 1 ? "auto" : 0,
    justifyContent: "center",
    minHeight: 34,
    paddingHorizontal: fontScale > 1 ? spacing.md : 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.card - 3,
  },
  fittedSegment: { flexBasis: "auto" },
  selectedSegment: {
    backgroundColor: colorScheme === "dark" ? colors.border : colors.surface,
    boxShadow: shadows.control,
  },
}));
