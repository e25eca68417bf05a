import { useIsFetching } from "@tanstack/react-query";
import { useEffect } from "react";

import { lineageKeys } from "@/api/query-keys/lineage";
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
  const { items, hasNextPage, loadMore } = useOffspring(geckoId, isEnabled);
  const isFetching = useIsFetching({ queryKey: lineageKeys.offspring(geckoId) }) > 0;

  // Any page can add to any mate's group, so paging on scroll would insert rows above the reader.
  useEffect(() => {
    if (isEnabled && hasNextPage && !isFetching) loadMore();
  }, [isEnabled, hasNextPage, isFetching, loadMore]);

  return isEnabled ? listOffspringRows(items, canEdit ? userId : null) : [];
}
