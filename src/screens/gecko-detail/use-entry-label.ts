import { useTranslation } from "react-i18next";

import { useFormatters } from "@/hooks/use-formatters";
import type { GrowthPoint } from "@/utils/weights/growth";

/** Returns a function that words an entry for screen readers: its date, weight and any drop. */
export function useEntryLabel() {
  const { t } = useTranslation();
  const { formatDate, formatGrams, formatPercent } = useFormatters();
  return function getEntryLabel({ date, grams, change }: GrowthPoint): string {
    const drop =
      change?.dropPercent &&
      t("growth.drop", { percent: formatPercent(change.dropPercent / 100, 0) });
    return [formatDate(date), formatGrams(grams), drop].filter(Boolean).join(", ");
  };
}
