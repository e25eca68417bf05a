import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { StatCard } from "@/components/ui/stat-card";
import { useFormatters } from "@/hooks/use-formatters";

export function LatestWeightCard({ latestWeight }: Pick<Schemas["Gecko"], "latestWeight">) {
  const { t } = useTranslation();
  const { formatGrams, formatDaysAgo } = useFormatters();
  return (
    <StatCard
      label={t("growth.weight")}
      value={latestWeight ? formatGrams(latestWeight.grams) : "—"}
      caption={latestWeight ? formatDaysAgo(latestWeight.date) : t("growth.notWeighed")}
    />
  );
}
