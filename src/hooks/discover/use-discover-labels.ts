import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { useCatalog } from "@/hooks/geckos/use-catalog";
import { useFormatters } from "@/hooks/use-formatters";
import type { ActiveFilter } from "@/utils/discover/filters";
import { joinLabels } from "@/utils/join-labels";

/** Further away, the country says more than the distance. */
const MAX_SHOWN_DISTANCE_KM = 500;

export function useDiscoverLabels() {
  const { t } = useTranslation();
  const { getTraitName } = useCatalog();
  const { formatCountry, formatNumber } = useFormatters();

  function getFilterLabel(filter: ActiveFilter): string {
    switch (filter.key) {
      case "morph":
      case "traits":
        return getTraitName(filter.value);
      case "country":
        return formatCountry(filter.value);
      case "sex":
        return t(`geckos.sexes.${filter.value}`);
      case "distanceKm":
        return t("discover.filters.withinDistance", { distance: formatNumber(filter.value) });
      case "forBreeding":
        return t("geckos.statuses.forBreeding");
      case "verified":
        return t("geckos.verifiedBloodline");
    }
  }

  /** "96 geckos" or "1,000+ keepers". */
  function getCountLabel(
    segment: "geckos" | "keepers",
    { count, isCapped }: Schemas["ResultCount"],
  ): string {
    const total = `${formatNumber(count)}${isCapped ? "+" : ""}`;
    return t(`discover.counts.${segment}`, { count, total });
  }

  function getLocationLabel(distanceKm: number | null, country: string | null): string | null {
    if (country && (distanceKm === null || distanceKm > MAX_SHOWN_DISTANCE_KM)) {
      return formatCountry(country);
    }
    if (distanceKm === null) return null;
    if (distanceKm === 0) return t("keepers.nearby");
    return t("keepers.distance", { distance: formatNumber(distanceKm) });
  }

  function getGeckoLocationLabel({ distanceKm, owner }: Schemas["DiscoveredGecko"]) {
    return getLocationLabel(distanceKm, owner.country) ?? undefined;
  }

  /** "14 geckos · Tiger, Flame", or undefined for a keeper without public geckos. */
  function getCollectionLabel({ geckoCount, topMorphs }: Schemas["DiscoveredKeeper"]) {
    if (geckoCount === 0) return undefined;
    const morphs = topMorphs.map(getTraitName).join(", ");
    return joinLabels([t("keepers.geckoCount", { count: geckoCount }), morphs]);
  }

  return {
    getFilterLabel,
    getCountLabel,
    getLocationLabel,
    getGeckoLocationLabel,
    getCollectionLabel,
  };
}
