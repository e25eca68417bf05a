import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";
import Svg from "react-native-svg";

import type { Schemas } from "@/api/types";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import { createStyles } from "@/hooks/use-theme";
import { PEDIGREE_SLOT_COUNT } from "@/utils/lineage/relatives";

import { RatingBadges } from "./rating-badges";
import { TreeEdge } from "./tree-diagram";

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <View accessible>
      <Text variant="overline" color="textSecondary">
        {label}
      </Text>
      <Text variant="numericTitle">{value}</Text>
    </View>
  );
}

function Legend() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      {(["verified", "pending", "stated", "repeated"] as const).map((kind) => (
        <View key={kind} style={styles.legendItem}>
          {kind === "repeated" ? (
            <View style={styles.repeatedSwatch} />
          ) : (
            <Svg width={16} height={12}>
              <TreeEdge kind={kind} path="M0 6H16" />
            </Svg>
          )}
          <Text variant="footnote" color="textSecondary">
            {t(`lineage.legend.${kind}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

type LineageSummaryProps = {
  lineage: Schemas["Lineage"];
  hasLegend?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The gecko's own coefficient and how much of its pedigree is known. */
export function LineageSummary({ lineage, hasLegend = false, style }: LineageSummaryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPercent } = useFormatters();

  return (
    <Card style={style}>
      <View style={styles.figures}>
        <Figure label={t("lineage.inbreeding")} value={formatPercent(lineage.coefficient)} />
        <Figure
          label={t("lineage.known")}
          value={`${lineage.knownSlotCount} / ${PEDIGREE_SLOT_COUNT}`}
        />
      </View>
      <View style={styles.badges}>
        <RatingBadges rating={lineage.rating} isIncomplete={lineage.isIncomplete} />
        {lineage.hasPendingLinks && !hasLegend && (
          <Badge tone="warning" label={t("lineage.pendingLinks")} />
        )}
        {lineage.hasVerifiedBloodline && (
          <Badge icon="verified" label={t("geckos.verifiedBloodline")} />
        )}
      </View>
      {hasLegend && <Legend />}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  figures: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xxl, rowGap: spacing.sm },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md, rowGap: spacing.xs },
  legendItem: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  repeatedSwatch: {
    width: 12,
    height: 12,
    borderRadius: 4,
    borderWidth: 2,
    borderColor: colors.highlight,
    backgroundColor: colors.highlightSurface,
  },
}));
