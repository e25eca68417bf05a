import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { PhotoScrim } from "@/components/ui/photo";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { illustrations } from "@/constants/illustrations";
import { radii, spacing } from "@/constants/theme";
import { useCatalog } from "@/hooks/geckos/use-catalog";
import { createStyles } from "@/hooks/use-theme";

import { CardScroller } from "./browse-section";

const MORPH_TILES = [
  { morph: "lilly-white", illustration: illustrations.lillyWhite },
  { morph: "dalmatian", illustration: illustrations.yellowDalmatian },
  { morph: "harlequin", illustration: illustrations.redHarlequin },
  { morph: "axanthic", illustration: illustrations.axanthic },
  { morph: "tiger", illustration: illustrations.orangeTiger },
  { morph: "pinstripe", illustration: illustrations.lavenderPinstripe },
  { morph: "cappuccino", illustration: illustrations.cappuccino },
  { morph: "flame", illustration: illustrations.oliveFlame },
  { morph: "tricolor", illustration: illustrations.tricolorPinstripe },
  { morph: "halloween", illustration: illustrations.halloweenHarlequin },
];

export function MorphTiles({ onSelect }: { onSelect: (morph: string) => void }) {
  const styles = useStyles();
  const { getTraitName } = useCatalog();

  return (
    <CardScroller>
      {MORPH_TILES.map(({ morph, illustration }) => (
        <Pressable key={morph} feedback="subtle" onPress={() => onSelect(morph)}>
          <View style={styles.tile}>
            <Image source={illustration} accessibilityLabel="" style={StyleSheet.absoluteFill} />
            <PhotoScrim />
            <Text variant="label" weight="semibold" color="onPhoto">
              {getTraitName(morph)}
            </Text>
          </View>
        </Pressable>
      ))}
    </CardScroller>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  tile: {
    justifyContent: "flex-end",
    minWidth: isLargeText ? 160 : 104,
    height: isLargeText ? 160 : 104,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    overflow: "hidden",
    borderRadius: radii.medium + 2,
    borderCurve: "continuous",
    backgroundColor: colors.photoBackdrop,
  },
}));
