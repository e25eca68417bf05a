import { useTranslation } from "react-i18next";

import type { DisplayedGecko } from "@/hooks/geckos/use-gecko";
import { useFormatters } from "@/hooks/use-formatters";

/** Undefined without a hatch date, and for a deceased gecko, whose age no longer counts up. */
export function useAgeLabel({ hatchDate, hatchApprox, status }: DisplayedGecko) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  if (hatchDate === null || status === "deceased") return undefined;
  const age = formatAge(hatchDate);
  return hatchApprox ? t("geckos.detail.aboutAge", { age }) : age;
}
