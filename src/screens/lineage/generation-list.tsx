import { useTranslation } from "react-i18next";

import { SlotRow } from "@/components/lineage/slot-row";
import { ListSection } from "@/components/ui/section";
import { getSlotGeneration } from "@/utils/lineage/tree-layout";
import type { Tree, TreeSlot } from "@/utils/lineage/tree-slots";

const GENERATION_KEYS = [
  "parents",
  "grandparents",
  "greatGrandparents",
  "fourth",
  "fifth",
] as const;

type GenerationListProps = { tree: Tree; onSlotPress: (slot: TreeSlot) => void };

export function GenerationList({ tree, onSlotPress }: GenerationListProps) {
  const { t } = useTranslation();
  return GENERATION_KEYS.map((key, index) => {
    const slots = tree.slots.filter(({ slot }) => getSlotGeneration(slot) === index + 1);
    return (
      slots.length > 0 && (
        <ListSection key={key} title={t(`lineage.generations.${key}`)}>
          {slots.map((slot) => (
            <SlotRow key={slot.slot} slot={slot} onPress={onSlotPress} />
          ))}
        </ListSection>
      )
    );
  });
}
