import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { Badge } from "@/components/ui/badge";
import { spacing } from "@/constants/theme";

export const RATING_TONES = { ok: "accent", caution: "warning", highRisk: "danger" } as const;

type RatingBadgesProps = { rating: Schemas["InbreedingRating"]; isIncomplete: boolean };

/** "Incomplete pedigree" stands beside the rating, so missing records never read as reassurance. */
export function RatingBadges({ rating, isIncomplete }: RatingBadgesProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.badges}>
      <Badge
        tone={RATING_TONES[rating]}
        icon={rating === "ok" ? "check" : "warning"}
        label={t(`lineage.ratings.${rating}`)}
      />
      {isIncomplete && <Badge tone="warning" label={t("lineage.incomplete")} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
});
