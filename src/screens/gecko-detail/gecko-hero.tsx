import { LinearGradient } from "expo-linear-gradient";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { DetailLine } from "@/components/geckos/detail-line";
import { SexIcon } from "@/components/geckos/sex-icon";
import { ModerationBadge } from "@/components/safety/moderation-badge";
import { Badge } from "@/components/ui/badge";
import { IconButton } from "@/components/ui/icon-button";
import { Photo, PhotoFade } from "@/components/ui/photo";
import { PhotoCarousel } from "@/components/ui/photo-carousel";
import { Text } from "@/components/ui/text";
import { screenPadding, spacing } from "@/constants/theme";
import { useCatalog } from "@/hooks/geckos/use-catalog";
import type { DisplayedGecko } from "@/hooks/geckos/use-gecko";
import { useTheme } from "@/hooks/use-theme";

import { useAgeLabel } from "./use-age-label";

const MAX_HERO_HEIGHT = 420;
const NO_PHOTO_HERO_HEIGHT = 250;
const TITLE_OVERLAP = 28;
const SCRIM_COLORS = ["rgba(12, 16, 11, 0.55)", "rgba(12, 16, 11, 0)"] as const;

export function useHeroHeight(hasPhoto: boolean): number {
  const { width } = useWindowDimensions();
  return hasPhoto ? Math.min(width * 0.88, MAX_HERO_HEIGHT) : NO_PHOTO_HERO_HEIGHT;
}

/** Keeps the light status bar readable over a bright photo. */
function StatusBarScrim() {
  const height = useSafeAreaInsets().top + spacing.xl;
  return <LinearGradient colors={SCRIM_COLORS} style={[styles.statusBarScrim, { height }]} />;
}

function GeckoTitles({ gecko }: { gecko: DisplayedGecko }) {
  const { t } = useTranslation();
  const { name, sex, status } = gecko;
  const morphLabel = useCatalog().getMorphLabel(gecko);
  const ageLabel = useAgeLabel(gecko);
  const idCode = <Text variant="numeric">{gecko.idCode}</Text>;

  return (
    <View style={styles.titles}>
      <View style={styles.nameRow}>
        <Text role="heading" variant="largeTitle" style={styles.name}>
          {name}
        </Text>
        <SexIcon sex={sex} size={22} />
      </View>
      <DetailLine variant="label" weight="regular" parts={[morphLabel, idCode, ageLabel]} />
      <View style={styles.badges}>
        {status !== "active" && (
          <Badge
            tone={status === "forBreeding" ? "accent" : "neutral"}
            label={t(`geckos.statuses.${status}`)}
            style={styles.badge}
          />
        )}
        {gecko.hasVerifiedBloodline && (
          <Badge icon="verified" label={t("geckos.verifiedBloodline")} style={styles.badge} />
        )}
        {gecko.visibility === "private" && (
          <Badge tone="neutral" icon="lock" label={t("geckos.private")} style={styles.badge} />
        )}
        <ModerationBadge state={gecko} style={styles.badge} />
      </View>
    </View>
  );
}

export function GeckoHero({ gecko, canEdit }: { gecko: DisplayedGecko; canEdit: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const { photos } = gecko;
  const height = useHeroHeight(photos.length > 0);

  return (
    <View>
      <View>
        {photos.length > 0 ? (
          <PhotoCarousel
            photos={photos}
            aspectRatio={width / height}
            counterStyle={styles.counter}
          />
        ) : (
          <View style={[styles.placeholder, { height, backgroundColor: colors.accentSurface }]}>
            <Photo photo={null} style={styles.silhouette} />
          </View>
        )}
        {photos.length > 0 && <StatusBarScrim />}
        <PhotoFade />
        {canEdit && photos.length === 0 && (
          <IconButton
            variant="floating"
            icon="camera"
            label={t("geckos.actions.addPhotos")}
            style={styles.addPhotos}
            onPress={() => router.push(`/gecko-editor?id=${gecko.id}`)}
          />
        )}
      </View>
      <GeckoTitles gecko={gecko} />
    </View>
  );
}

const styles = StyleSheet.create({
  statusBarScrim: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
  placeholder: { justifyContent: "flex-end" },
  // Leaves the top of the hero to the header buttons.
  silhouette: { height: "70%" },
  addPhotos: { position: "absolute", right: screenPadding, bottom: TITLE_OVERLAP + spacing.lg },
  counter: { top: "52%", right: screenPadding },
  titles: { marginTop: -TITLE_OVERLAP, paddingHorizontal: screenPadding },
  nameRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm, marginBottom: 2 },
  name: { flexShrink: 1 },
  badges: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
  badge: { marginTop: spacing.sm },
});
