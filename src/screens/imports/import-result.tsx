import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { ScrollScreen } from "@/components/ui/screen";
import { ListSection } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";

const COUNT_NAMES = [
  "createdCount",
  "updatedCount",
  "unchangedCount",
  "weightCount",
  "externalAncestorCount",
  "skippedCount",
] as const;

type ImportResultProps = { summary: Schemas["ImportSummary"]; onPickFile: () => void };

export function ImportResult({ summary, onPickFile }: ImportResultProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const count = summary.createdCount + summary.updatedCount;

  return (
    <ScrollScreen>
      <EmptyState
        icon="checkCircle"
        title={t("imports.result.title", { count })}
        message={t("imports.result.message")}
      />
      <ListSection>
        {COUNT_NAMES.filter((name) => summary[name] > 0).map((name) => (
          <ListRow
            key={name}
            title={t(`imports.result.${name}`)}
            trailing={<Text variant="numeric">{formatNumber(summary[name])}</Text>}
          />
        ))}
      </ListSection>
      <Button
        size="large"
        label={t("imports.result.viewGeckos")}
        onPress={() => router.dismissTo("/geckos")}
      />
      <Button variant="plain" label={t("imports.result.importAnother")} onPress={onPickFile} />
    </ScrollScreen>
  );
}
