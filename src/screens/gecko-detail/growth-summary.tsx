import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { StatCard, StatCardRow } from "@/components/ui/stat-card";
import { spacing } from "@/constants/theme";
import type { DisplayedGecko } from "@/hooks/geckos/use-gecko";
import { useFormatters } from "@/hooks/use-formatters";
import { getGrowthPoints, getGrowthTrend, type Weighing } from "@/utils/weights/growth";

import { GrowthChart } from "./growth-chart";
import { LatestWeightCard } from "./latest-weight-card";

function TrendCard({ weights }: { weights: Weighing[] }) {
  const { t } = useTranslation();
  const { formatSignedGrams, formatShortDate } = useFormatters();
  const trend = getGrowthTrend(weights);
  const label = t("growth.change");
  if (!trend) return <StatCard label={label} value="—" caption={t("growth.needsSecondEntry")} />;
  return (
    <StatCard
      label={label}
      value={`${formatSignedGrams(trend.changeGrams)} g`}
      caption={t("growth.since", { date: formatShortDate(trend.sinceDate) })}
      color={trend.isLosing ? "danger" : "accent"}
    />
  );
}

type GrowthSummaryProps = { gecko: DisplayedGecko; isOwn: boolean; canEdit: boolean };

/** The part of the Growth tab above the list of entries. */
export function GrowthSummary({ gecko, isOwn, canEdit }: GrowthSummaryProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { weights, latestWeight } = gecko;
  const dropPercent = isOwn ? latestWeight?.dropPercent : null;

  if (weights.length === 0) {
    const logWeight = () => router.push(`/geckos/${gecko.id}/weight`);
    return (
      <EmptyState
        icon="chart"
        title={t("growth.emptyTitle")}
        message={t(isOwn ? "growth.emptyMessage" : "growth.emptyOtherMessage")}
        action={canEdit ? { label: t("growth.logFirst"), onPress: logWeight } : undefined}
        style={styles.empty}
      />
    );
  }
  return (
    <>
      <StatCardRow>
        <LatestWeightCard latestWeight={latestWeight} />
        <TrendCard weights={weights} />
      </StatCardRow>
      <GrowthChart entries={getGrowthPoints(weights)} />
      {dropPercent ? (
        <Notice
          tone="warning"
          icon="trendDown"
          message={t(gecko.sex === "female" ? "growth.femaleDropNotice" : "growth.dropNotice", {
            percent: formatPercent(dropPercent / 100, 0),
          })}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: spacing.xl },
});
