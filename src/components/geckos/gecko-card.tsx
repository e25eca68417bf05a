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
  const formatters = useFormatters();
  const morphLabel = useCatalog().getMorphLabel(gecko);
  const model = createGeckoCardModel(gecko, { t, formatters, morphLabel, caption });
  const [morph, suffix] = model.details;
  const color = gecko.coverPhoto ? "onPhoto" : "text";
  const openGecko = () => router.push(`/geckos/${gecko.id}`);

  return (
    <Pressable
      feedback="subtle"
      aria-label={model.spokenLabel}
      onPress={onPress ?? openGecko}
      style={style}
    >
      <Photo photo={gecko.coverPhoto} style={[styles.photo, { aspectRatio }]}>
        {gecko.coverPhoto && <PhotoScrim />}
        <View style={styles.caption}>
          <View style={styles.nameRow}>
            <Text variant="cardTitle" color={color} numberOfLines={1} style={styles.shrinking}>
              {gecko.name}
            </Text>
            <SexIcon sex={gecko.sex} color={color} />
            {gecko.hasVerifiedBloodline && <Icon name="verified" size={15} color={color} />}
          </View>
          <View style={styles.detailRow}>
            <Text variant="footnote" color={color} numberOfLines={1} style={styles.shrinking}>
              {morph}
            </Text>
            {suffix ? (
              <Text variant="footnote" color={color} numberOfLines={1} style={styles.suffix}>
                {`\u00a0· ${suffix}`}
              </Text>
            ) : null}
          </View>
        </View>
        <View style={styles.badges}>
          {model.badges.slice(0, MAX_BADGE_COUNT).map(({ label, icon }) => (
            <Badge key={label} tone="overlay" label={label} icon={icon} />
          ))}
        </View>
      </Photo>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radii.card },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs, padding: 10 },
  caption: { position: "absolute", left: spacing.md, right: 10, bottom: spacing.md, gap: 2 },
  nameRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  detailRow: { flexDirection: "row" },
  shrinking: { flexShrink: 1 },
  suffix: { flexShrink: 0, maxWidth: "60%" },
});
