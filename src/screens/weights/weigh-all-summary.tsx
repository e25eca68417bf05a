import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { GeckoRow } from "@/components/geckos/gecko-row";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { ScrollScreen } from "@/components/ui/screen";
import { ListSection } from "@/components/ui/section";
import { spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/use-formatters";
import type { WeighingResult } from "@/hooks/weights/use-weigh-all";
import { joinLabels } from "@/utils/join-labels";

type WeighAllSummaryProps = { results: WeighingResult[]; geckoCount: number; onDone: () => void };

export function WeighAllSummary({ results, geckoCount, onDone }: WeighAllSummaryProps) {
  const { t } = useTranslation();
  const { formatGrams, formatPercent } = useFormatters();
  const skippedCount = geckoCount - results.length;
  const drops = results.flatMap(({ dropPercent, ...result }) =>
    dropPercent === null ? [] : [{ ...result, dropPercent }],
  );

  return (
    <ScrollScreen>
      <EmptyState
        icon="checkCircle"
        title={t("growth.weighAll.doneTitle", { count: results.length })}
        message={
          skippedCount > 0 ? t("growth.weighAll.skipped", { count: skippedCount }) : undefined
        }
        style={styles.result}
      />
      {drops.length > 0 && (
        <ListSection title={t("growth.weighAll.drops")}>
          {drops.map(({ gecko, grams, dropPercent }) => (
            <GeckoRow
              key={gecko.id}
              gecko={gecko}
              subtitle={joinLabels([formatGrams(grams), formatPercent(-dropPercent / 100, 0)])}
              trailing={<Icon name="trendDown" size={20} color="danger" />}
              onPress={() => router.push(`/geckos/${gecko.id}?tab=growth`)}
            />
          ))}
        </ListSection>
      )}
      <Button size="large" label={t("common.done")} onPress={() => onDone()} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  result: { paddingVertical: spacing.xl },
});
