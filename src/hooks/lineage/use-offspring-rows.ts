import { useEffect } from "react";

import { useUserSession } from "@/hooks/session/use-user-session";
import { listOffspringRows, type OffspringListRow } from "@/utils/lineage/offspring-rows";

import { useOffspring } from "./use-lineage-queries";

type OffspringRowsOptions = { isEnabled: boolean; canEdit: boolean };

/** The list cells below `OffspringTab`, or none while `isEnabled` is false. */
export function useOffspringRows(
  geckoId: string,
  { isEnabled, canEdit }: OffspringRowsOptions,
): OffspringListRow[] {
  const { userId } = useUserSession();
  const { items, hasNextPage, isFetchingNextPage, loadMore } = useOffspring(geckoId, isEnabled);

  // Any page can add to any mate's group, so paging on scroll would insert rows above the reader.
  useEffect(() => {
    if (isEnabled && hasNextPage && !isFetchingNextPage) loadMore();
  }, [isEnabled, hasNextPage, isFetchingNextPage, loadMore]);

  return isEnabled ? listOffspringRows(items, canEdit ? userId : null) : [];
}
