import { useState } from "react";

import type { Schemas } from "@/api/types";
import { useAddParent } from "@/hooks/lineage/use-add-parent";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { useUserSession } from "@/hooks/session/use-user-session";
import { createTree, type TreeSlot } from "@/utils/lineage/tree-slots";

import { ParentPicker } from "./parent-picker";
import { useOpenRelative } from "./use-open-relative";

/** Lays out a lineage and handles presses on its slots. The caller must render `parentPicker`. */
export function useTree(lineage: Schemas["Lineage"], generationCount: number) {
  const { userId } = useUserSession();
  const editorId = useIsReadOnly() ? null : userId;
  const openRelative = useOpenRelative();
  const addParent = useAddParent();
  const [emptySlot, setEmptySlot] = useState<TreeSlot>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleSlotPress(slot: TreeSlot) {
    if (slot.node) return openRelative(slot.node.relative);
    setEmptySlot(slot);
    setIsPickerOpen(true);
  }

  const child = emptySlot?.editableChild;
  const parentPicker = child && (
    <ParentPicker
      role={emptySlot.role}
      isOpen={isPickerOpen}
      onClose={() => setIsPickerOpen(false)}
      onSelect={({ id }) => void addParent(child, emptySlot.role, id)}
    />
  );
  return {
    tree: createTree(lineage.nodes, generationCount, editorId),
    handleSlotPress,
    parentPicker,
  };
}
