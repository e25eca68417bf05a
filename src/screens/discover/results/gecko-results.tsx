import type { ReactNode } from "react";

import {
  GeckoGridCell,
  GeckoGridSkeleton,
  useGeckoColumnCount,
} from "@/components/keepers/gecko-grid-cell";
import { useGeckoResults } from "@/hooks/discover/use-discover-results";
import type { DiscoverState } from "@/hooks/discover/use-discover-state";

import { BrowseSections } from "../browse/browse-sections";
import { NoResults } from "./no-results";
import { OwnerLink } from "./owner-link";
import { ResultsList } from "./results-list";
import { ResultsSummary } from "./results-summary";

export function GeckoResults({ discover, header }: { discover: DiscoverState; header: ReactNode }) {
  const results = useGeckoResults({ ...discover.search, sort: discover.sort });

  return (
    <ResultsList
      discover={discover}
      results={results}
      numColumns={useGeckoColumnCount()}
      renderItem={({ item, index }) => (
        <GeckoGridCell gecko={item} index={index} footer={<OwnerLink gecko={item} />} />
      )}
      ListHeaderComponent={
        <>
          {header}
          {discover.isBrowsing && <BrowseSections discover={discover} />}
          <ResultsSummary discover={discover} segment="geckos" results={results} />
        </>
      }
      skeleton={<GeckoGridSkeleton />}
      empty={<NoResults discover={discover} segment="geckos" />}
    />
  );
}
