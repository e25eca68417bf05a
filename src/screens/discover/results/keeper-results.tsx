import type { ReactNode } from "react";

import { DiscoveredKeeperRow } from "@/components/keepers/discovered-keeper-row";
import { useKeeperResults } from "@/hooks/discover/use-discover-results";
import type { DiscoverState } from "@/hooks/discover/use-discover-state";

import { NoResults } from "./no-results";
import { ResultsList } from "./results-list";
import { ResultsSummary } from "./results-summary";

export function KeeperResults({
  discover,
  header,
}: {
  discover: DiscoverState;
  header: ReactNode;
}) {
  const results = useKeeperResults({ ...discover.search, sort: discover.sort });

  return (
    <ResultsList
      discover={discover}
      results={results}
      renderItem={({ item }) => <DiscoveredKeeperRow keeper={item} />}
      ListHeaderComponent={
        <>
          {header}
          <ResultsSummary discover={discover} segment="keepers" results={results} />
        </>
      }
      empty={<NoResults discover={discover} segment="keepers" />}
    />
  );
}
