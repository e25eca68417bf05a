import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { RATING_TONES, RatingBadges } from "@/components/lineage/rating-badges";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { radii, spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import { createStyles, useTheme } from "@/hooks/use-theme";
import { joinLabels } from "@/utils/join-labels";
import { PEDIGREE_SLOT_COUNT } from "@/utils/lineage/relatives";

/** The scale ends at the coefficient of full siblings, and each band has its share of it. */
const SCALE_MAX_COEFFICIENT = 0.25;
const BANDS = [
  { rating: "ok", flex: 1 },
  { rating: "caution", flex: 1 },
  { rating: "highRisk", flex: 2 },
] as const;
const MARKER_SIZE = 20;

type Check = Schemas["PairingCheck"];

function RatingScale({ coefficient, rating }: Pick<Check, "coefficient" | "rating">) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isLargeText } = useTheme();
  const position = Math.min(coefficient / SCALE_MAX_COEFFICIENT, 1);

  return (
    <View aria-hidden style={styles.scale}>
      {BANDS.map((band) => (
        <View key={band.rating} style={[styles.band, { flex: band.flex }]}>
          <View style={[styles.bar, { backgroundColor: colors[RATING_TONES[band.rating]] }]} />
          {!isLargeText && (
            <Text variant="footnote" color="textSecondary" numberOfLines={1}>
              {t(`lineage.ratings.${band.rating}`)}
            </Text>
          )}
        </View>
      ))}
      <View
        style={[
          styles.marker,
          {
            left: `${position * 100}%`,
            marginLeft: -position * MARKER_SIZE,
            borderColor: colors[RATING_TONES[rating]],
          },
        ]}
      />
    </View>
  );
}

/** Older generations can only raise the coefficient, so a different rating is a worse one. */
function FullDepthNotice({ rating, fullDepthRating, fullDepthCoefficient }: Check) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  if (fullDepthRating === null || fullDepthCoefficient === null || fullDepthRating === rating) {
    return null;
  }
  return (
    <Notice
      tone={RATING_TONES[fullDepthRating]}
      title={t("pairing.fullDepthTitle", { rating: t(`lineage.ratings.${fullDepthRating}`) })}
      message={t("pairing.fullDepthMessage", { percent: formatPercent(fullDepthCoefficient) })}
    />
  );
}

export function CoefficientCard({ check }: { check: Check }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPercent } = useFormatters();
  const { coefficient, rating, isIncomplete, knownSlotCount, hasPendingLinks } = check;
  const notes = [
    t("pairing.knownSlots", { known: knownSlotCount, total: PEDIGREE_SLOT_COUNT }),
    isIncomplete && t("pairing.incompleteNote"),
    hasPendingLinks && t("pairing.pendingNote"),
  ];

  return (
    <Card>
      <View>
        <Text role="heading" variant="overline" color="textSecondary">
          {t("pairing.coefficientLabel")}
        </Text>
        <View style={styles.figureRow}>
          <Text variant="numericDisplay">{formatPercent(coefficient)}</Text>
          <RatingBadges rating={rating} isIncomplete={isIncomplete} />
        </View>
      </View>
      <RatingScale coefficient={coefficient} rating={rating} />
      <Text variant="caption">{joinLabels(notes, " ")}</Text>
      <FullDepthNotice {...check} />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  figureRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  scale: { flexDirection: "row", gap: 3, paddingVertical: 6 },
  band: { gap: spacing.sm },
  bar: { height: 8, borderRadius: radii.pill, opacity: 0.75 },
  marker: {
    position: "absolute",
    top: 0,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    borderWidth: 4,
    backgroundColor: colors.surface,
  },
}));
