import { View } from "react-native";

import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { screenPadding, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";
import type { TraitOption } from "@/utils/geckos/trait-options";

import { SelectionMark } from "./selection-mark";

type TraitOptionRowProps = {
  option: TraitOption;
  role: "radio" | "checkbox";
  isSelected: boolean;
  onPress: () => void;
};

export function TraitOptionRow({ option, isSelected, ...props }: TraitOptionRowProps) {
  const styles = useStyles();
  const { name, description } = option;
  return (
    <Pressable
      {...props}
      feedback="highlight"
      aria-checked={isSelected}
      aria-label={name}
      accessibilityHint={description}
      style={styles.row}
    >
      <View style={styles.heading}>
        <Text weight="semibold" color={isSelected ? "accent" : "text"} style={styles.name}>
          {name}
        </Text>
        <SelectionMark isSelected={isSelected} />
      </View>
      {description ? (
        <Text variant="caption" color="textSecondary" style={styles.description}>
          {description}
        </Text>
      ) : null}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  row: {
    paddingHorizontal: screenPadding,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  name: { flex: 1 },
  description: { paddingRight: isLargeText ? 0 : spacing.xxl },
}));
