import { useEffect, useEffectEvent, useState } from "react";

import type { Schemas } from "@/api/types";
import { useLineage } from "@/hooks/lineage/use-lineage-queries";
import type { OwnGecko } from "@/state/collection/own-gecko";
import {
  findParentNode,
  isNamedRelative,
  PARENT_ID_FIELDS,
  PARENT_ROLES,
  type ParentRole,
} from "@/utils/lineage/relatives";

import type { GeckoForm } from "./use-gecko-form";

export type UnlinkableParent = { role: ParentRole; kind: "private" | "removed" };

/**
 * Replaces the parent ids copied from `sibling` with those in its current pedigree, and returns the
 * parents that cannot be linked. The stored ids go stale, because a gecko's `version` stays the
 * same when its parent is deleted, made private or blocked.
 */
export function useSiblingParents(form: GeckoForm, sibling: OwnGecko): UnlinkableParent[] {
  // With a queued change, the stored record is newer than the server's pedigree.
  const isSynced = sibling.syncStatus === undefined;
  const { refetch } = useLineage(isSynced ? sibling.id : null);
  const [unlinkableParents, setUnlinkableParents] = useState<UnlinkableParent[]>([]);

  const applyPedigree = useEffectEvent(({ nodes }: Schemas["Lineage"]) => {
    const parents = PARENT_ROLES.map((role) => ({
      role,
      relative: findParentNode(nodes, role)?.relative,
    }));
    for (const { role, relative } of parents) {
      const parentId = relative && isNamedRelative(relative) ? relative.id : null;
      form.setInitialParent(PARENT_ID_FIELDS[role], parentId);
    }
    setUnlinkableParents(
      parents.flatMap(({ role, relative }) =>
        relative && !isNamedRelative(relative) ? { role, kind: relative.kind } : [],
      ),
    );
  });

  useEffect(() => {
    if (!isSynced) return;
    // A cached pedigree can be as stale as the record, so only a new response is applied.
    void refetch({ cancelRefetch: false }).then((result) => {
      if (result.isSuccess) applyPedigree(result.data);
    });
  }, [isSynced, refetch]);

  return unlinkableParents;
}
