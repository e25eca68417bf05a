import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { GeckoCard } from "@/components/geckos/gecko-card";
import { DiscoveredKeeperRow } from "@/components/keepers/discovered-keeper-row";
import { Chip, ChipScroller } from "@/components/ui/chip";
import { SkeletonRows } from "@/components/ui/skeleton";
import { useDiscoverLabels } from "@/hooks/discover/use-discover-labels";
import { useBrowseSections } from "@/hooks/discover/use-discover-results";
import type { DiscoverState } from "@/hooks/discover/use-discover-state";
import { useFormatters } from "@/hooks/use-formatters";
import { useTheme } from "@/hooks/use-theme";

import { BrowseSection, CardScroller } from "./browse-section";
import { MorphTiles } from "./morph-tiles";

/** Sections that are empty or fail to load stay out; the list below them reports errors. */
export function BrowseSections({ discover }: { discover: DiscoverState }) {
  const { t } = useTranslation();
  const { formatCount, formatCountry } = useFormatters();
  const { getGeckoLocationLabel } = useDiscoverLabels();
  const cardWidth = useTheme().isLargeText ? 250 : 172;
  const { data, isLoading } = useBrowseSections(discover.location.origin);
  const { nearbyKeepers = [], breedingGeckos = [], countries = [], hashtags = [] } = data ?? {};

  function createSeeAllAction(section: string, onPress: () => void) {
    const label = t("discover.browse.seeAll");
    return { label, "aria-label": t("discover.browse.seeAllOf", { section }), onPress };
  }

  function showKeepers(country?: string) {
    discover.changeFilters({ country });
    discover.setSort("nearest");
    discover.setSegment("keepers");
  }

  return (
    <>
      <BrowseSection title={t("discover.browse.morphs")}>
        <MorphTiles onSelect={(morph) => discover.changeFilters({ morph })} />
      </BrowseSection>
      {isLoading && <SkeletonRows count={4} />}
      {breedingGeckos.length > 0 && (
        <BrowseSection
          title={t("discover.browse.breeding")}
          action={createSeeAllAction(t("discover.browse.breeding"), () =>
            discover.changeFilters({ forBreeding: true }),
          )}
        >
          <CardScroller>
            {breedingGeckos.map((gecko) => (
              <GeckoCard
                key={gecko.id}
                gecko={gecko}
                caption={getGeckoLocationLabel(gecko)}
                style={{ width: cardWidth }}
              />
            ))}
          </CardScroller>
        </BrowseSection>
      )}
      {nearbyKeepers.length > 0 && (
        <BrowseSection
          title={t("discover.browse.nearbyKeepers")}
          action={createSeeAllAction(t("discover.browse.nearbyKeepers"), () => showKeepers())}
        >
          {nearbyKeepers.map((keeper) => (
            <DiscoveredKeeperRow key={keeper.id} keeper={keeper} />
          ))}
        </BrowseSection>
      )}
      {countries.length > 0 && (
        <BrowseSection title={t("discover.browse.countries")}>
          <ChipScroller>
            {countries.map(({ country, keeperCount }) => (
              <Chip
                key={country}
                label={formatCountry(country)}
                detail={formatCount(keeperCount)}
                onPress={() => showKeepers(country)}
              />
            ))}
          </ChipScroller>
        </BrowseSection>
      )}
      {hashtags.length > 0 && (
        <BrowseSection title={t("discover.browse.hashtags")}>
          <ChipScroller>
            {hashtags.map((tag) => (
              <Chip
                key={tag}
                variant="tonal"
                label={`#${tag}`}
                onPress={() => router.push({ pathname: "/hashtags/[tag]", params: { tag } })}
              />
            ))}
          </ChipScroller>
        </BrowseSection>
      )}
      <BrowseSection title={t("discover.browse.allGeckos")} />
    </>
  );
}
