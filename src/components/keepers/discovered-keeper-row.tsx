import { memo } from "react";

import type { Schemas } from "@/api/types";
import { useDiscoverLabels } from "@/hooks/discover/use-discover-labels";
import { joinLabels } from "@/utils/join-labels";

import { KeeperRow } from "./keeper-row";

type DiscoveredKeeperRowProps = { keeper: Schemas["DiscoveredKeeper"] };

/** A `KeeperRow` that says where the keeper is and what they keep. */
export const DiscoveredKeeperRow = memo(function DiscoveredKeeperRow({
  keeper,
}: DiscoveredKeeperRowProps) {
  const { getCollectionLabel, getLocationLabel } = useDiscoverLabels();
  const location = getLocationLabel(keeper.distanceKm, keeper.country);
  return (
    <KeeperRow
      keeper={keeper}
      subtitle={joinLabels([`@${keeper.handle}`, location])}
      detail={getCollectionLabel(keeper)}
    />
  );
});
