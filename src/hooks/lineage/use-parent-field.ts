import { useState } from "react";
import { useTranslation } from "react-i18next";

import { isNotFoundError } from "@/api/api-error";
import type { PhotoSource } from "@/api/photo-source";
import type { Schemas } from "@/api/types";
import { useOwnGeckos } from "@/hooks/geckos/use-own-geckos";
import { getAncestorName, isNamedRelative, type Relative } from "@/utils/lineage/relatives";

import { useExternalAncestors, useLineage } from "./use-lineage-queries";
import type { PickerOption } from "./use-picker-options";

type ShownParent = { kind: Relative["kind"]; name: string; coverPhoto?: PhotoSource | null };

/**
 * Resolves the form's `parentId` to what its row shows. `savedNode` is the parent that the server
 * holds: when it is private or removed, the form has no id for it.
 */
export function useParentField(
  parentId: string | null,
  savedNode: Schemas["LineageNode"] | undefined,
) {
  const { t } = useTranslation();
  const [pickedOption, setPickedOption] = useState<PickerOption>();
  const ownGecko = useOwnGeckos().geckos.find(({ id }) => id === parentId);
  // The picker can rename an external ancestor after it was picked.
  const externalAncestor = useExternalAncestors().data?.items.find(({ id }) => id === parentId);
  const savedId = savedNode && isNamedRelative(savedNode.relative) ? savedNode.relative.id : null;
  const currentNode = savedId === parentId ? savedNode : undefined;
  const option = pickedOption?.id === parentId ? pickedOption : undefined;
  // A sibling's or a draft's parent can belong to another keeper, and is the root of its own tree.
  const lookup = useLineage(
    (ownGecko ?? externalAncestor ?? option ?? currentNode) ? null : parentId,
  );

  function getParent(): ShownParent | null {
    if (ownGecko) return { ...ownGecko, kind: "gecko" };
    if (externalAncestor) return { ...externalAncestor, kind: "external" };
    if (option) return { ...option, kind: option.source === "external" ? "external" : "gecko" };
    if (isNotFoundError(lookup.error))
      return { kind: "removed", name: t("lineage.unavailableParent") };
    const relative = (currentNode ?? lookup.data?.nodes[0])?.relative;
    if (relative) return { ...relative, name: getAncestorName(t, relative) };
    return parentId === null ? null : { kind: "gecko", name: t("lineage.chosenParent") };
  }

  const parent = getParent();
  const isForeignGecko = parent?.kind === "gecko" && !ownGecko;
  return {
    parentId,
    parent,
    isPending: currentNode ? currentNode.link?.state === "pending" : isForeignGecko,
    /** The link to a private or removed parent, which clearing the field cannot remove. */
    hiddenLink: parentId === null ? currentNode?.link : undefined,
    setPickedOption,
  };
}
