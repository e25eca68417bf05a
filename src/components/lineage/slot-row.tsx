import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row";
import {
  describeSlot,
  getSlotTitle,
  isSlotPressable,
  type TreeSlot,
} from "@/utils/lineage/tree-slots";

import { RelativePhoto } from "./relative-photo";

type SlotRowProps = { slot: TreeSlot; onPress: (slot: TreeSlot) => void };

export function SlotRow({ slot, onPress }: SlotRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<RelativePhoto relative={slot.node?.relative ?? null} />}
      title={getSlotTitle(t, slot)}
      subtitle={describeSlot(t, slot)}
      onPress={isSlotPressable(slot) ? () => onPress(slot) : undefined}
    />
  );
}
