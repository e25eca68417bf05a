import { Stack } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CollectionFallback } from "@/components/geckos/collection-fallback";
import { GeckoRow } from "@/components/geckos/gecko-row";
import { Button, ButtonRow } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { ProgressBar } from "@/components/ui/progress-bar";
import { ReadOnlyNotice } from "@/components/ui/read-only-notice";
import { FormScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/theme";
import { useFilteredCollection } from "@/hooks/geckos/use-filtered-collection";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { useFormatters } from "@/hooks/use-formatters";
import { useWeighAll } from "@/hooks/weights/use-weigh-all";
import type { OwnGecko } from "@/state/collection/own-gecko";
import { isInKeepersCare, type CollectionFilter } from "@/utils/geckos/collection-filter";

import { GramsField } from "./grams-field";
import { WeighAllSummary } from "./weigh-all-summary";

function Progress({ index, total }: { index: number; total: number }) {
  const { t } = useTranslation();
  const label = t("growth.weighAll.progress", { position: index + 1, total });
  return (
    <View style={styles.progress}>
      <ProgressBar fraction={(index + 1) / total} label={label} style={styles.progressBar} />
      <Text aria-hidden variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

function WeighingSteps({ geckos }: { geckos: OwnGecko[] }) {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const { formatGrams } = useFormatters();
  const steps = useWeighAll(geckos);
  const { gecko, index, geckoCount, todayEntry } = steps;

  if (!gecko) {
    return (
      <WeighAllSummary results={steps.results} geckoCount={geckoCount} onDone={steps.closeScreen} />
    );
  }
  return (
    <FormScreen contentContainerStyle={styles.content}>
      <ReadOnlyNotice />
      <Progress index={index} total={geckoCount} />
      <View accessible aria-live="polite">
        <GeckoRow gecko={gecko} style={styles.gecko} />
      </View>
      {/* One input serves every gecko, so the keyboard stays open between them. */}
      <GramsField
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        blurOnSubmit={false}
        value={steps.gramsText}
        onChangeText={steps.changeText}
        onSubmitEditing={steps.saveWeight}
        previous={steps.previousEntry}
        error={steps.errorMessage}
      />
      {todayEntry && (
        <Notice
          message={t("growth.weighAll.weighedToday", { grams: formatGrams(todayEntry.grams) })}
        />
      )}
      <Button
        label={t(index === geckoCount - 1 ? "growth.weighAll.finish" : "growth.weighAll.next")}
        isDisabled={isReadOnly}
        onPress={steps.saveWeight}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t("growth.weighAll.previous")}
          isDisabled={index === 0}
          onPress={() => steps.goToIndex(index - 1)}
        />
        <Button
          variant="secondary"
          label={t("growth.weighAll.skip")}
          onPress={() => steps.goToIndex(index + 1)}
        />
      </ButtonRow>
    </FormScreen>
  );
}

function WeighAllContent({ filter }: { filter: CollectionFilter }) {
  const { t } = useTranslation();
  const { collection, shownGeckos } = useFilteredCollection(filter);
  const geckos = filter.status === "all" ? shownGeckos.filter(isInKeepersCare) : shownGeckos;

  if (geckos.length > 0) return <WeighingSteps geckos={geckos} />;
  if (collection.isPending || collection.error) {
    return <CollectionFallback collection={collection} />;
  }
  return (
    <EmptyState
      icon="scale"
      title={t("growth.weighAll.emptyTitle")}
      message={t("growth.weighAll.emptyMessage")}
    />
  );
}

export function WeighAllScreen({ filter }: { filter: CollectionFilter }) {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t("growth.weighAll.title") }} />
      <WeighAllContent filter={filter} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  gecko: { paddingHorizontal: 0, paddingVertical: 0 },
  progress: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  progressBar: { flex: 1 },
});
