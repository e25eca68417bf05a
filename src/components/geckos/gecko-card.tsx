import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { Photo, PhotoScrim } from "@/components/ui/photo";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { radii, spacing } from "@/constants/theme";
import { useCatalog } from "@/hooks/geckos/use-catalog";
import { useFormatters } from "@/hooks/use-formatters";
import { createStyles } from "@/hooks/use-theme";

import { createGeckoCardModel, type CardGecko } from "./gecko-card-model";
import { SexIcon } from "./sex-icon";

export const GECKO_CARD_ASPECT_RATIO = 0.8;
const MAX_BADGE_COUNT = 2;

type GeckoCardProps = {
  gecko: CardGecko;
  /** Follows the morph, in place of the weight. */
  caption?: string;
  /** Defaults to opening the gecko. */
  onPress?: () => void;
  aspectRatio?: number;
  style?: StyleProp<ViewStyle>;
};

/** Fills the width of its parent. */
export function GeckoCard({
  gecko,
  caption,
  onPress,
  aspectRatio = GECKO_CARD_ASPECT_RATIO,
  style,
}: GeckoCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  const morphLabel = useCatalog().getMorphLabel(gecko);
  const model = createGeckoCardModel(gecko, { t, formatters, morphLabel, caption });
  const color = gecko.coverPhoto ? "onPhoto" : "text";
  const openGecko = () => router.push(`/geckos/${gecko.id}`);

  return (
    <Pressable
      feedback="subtle"
      aria-label={model.spokenLabel}
      onPress={onPress ?? openGecko}
      style={style}
    >
      <View style={[styles.card, { aspectRatio }]}>
        <Photo photo={gecko.coverPhoto} style={gecko.coverPhoto ? styles.photo : styles.silhouette}>
          {gecko.coverPhoto && <PhotoScrim />}
        </Photo>
        <View style={styles.caption}>
          <View style={styles.nameRow}>
            <Text variant="cardTitle" color={color} numberOfLines={1} style={styles.shrinking}>
              {gecko.name}
            </Text>
            <SexIcon sex={gecko.sex} color={color} />
            {gecko.hasVerifiedBloodline && <Icon name="verified" size={15} color={color} />}
          </View>
          <Text variant="footnote" color={color} numberOfLines={2}>
            {model.details}
          </Text>
        </View>
        <View style={styles.badges}>
          {model.badges.slice(0, MAX_BADGE_COUNT).map(({ label, icon }) => (
            <Badge key={label} tone="overlay" label={label} icon={icon} />
          ))}
        </View>
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    overflow: "hidden",
    borderRadius: radii.card,
    borderCurve: "continuous",
    backgroundColor: colors.accentSurface,
  },
  photo: StyleSheet.absoluteFill,
  // Stays clear of the badges and the caption.
  silhouette: { ...StyleSheet.absoluteFill, top: "12%", bottom: "26%" },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, padding: 10 },
  caption: { position: "absolute", left: spacing.md, right: 10, bottom: spacing.md, gap: 2 },
  nameRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  shrinking: { flexShrink: 1 },
}));
