import type { StyleProp, ViewStyle } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { radii, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";

type AddPhotosTileProps = { label: string; style: StyleProp<ViewStyle>; onPress: () => void };

export function AddPhotosTile({ label, style, onPress }: AddPhotosTileProps) {
  const styles = useStyles();
  return (
    <Pressable aria-label={label} style={[styles.tile, style]} onPress={onPress}>
      <Icon name="addPhoto" size={28} color="accent" />
      <Text variant="headline" color="accent" align="center">
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.medium,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
}));
