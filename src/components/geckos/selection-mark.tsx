import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { radii } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";

export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selected]}>
      {isSelected && <Icon name="check" size={16} color="onAccent" />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  mark: {
    alignItems: "center",
    justifyContent: "center",
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
