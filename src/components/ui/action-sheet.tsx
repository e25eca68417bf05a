import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "./bottom-sheet";
import { Button } from "./button";
import { ListRow, type ListRowProps } from "./list-row";
import { ListSection } from "./section";

export type ActionSheetItem = Pick<
  ListRowProps,
  "icon" | "subtitle" | "isDestructive" | "isDisabled" | "isSelected"
> & { label: string; onPress: () => void };

type ActionSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  /** The sheet has left the screen, and no item was selected. */
  onCancel?: () => void;
  title?: string;
  items: readonly ActionSheetItem[];
};

/** A menu. An item's `onPress` runs after dismissal, so it can open a dialog, picker or sheet. */
export function ActionSheet({ items, onCancel, ...props }: ActionSheetProps) {
  const { t } = useTranslation();
  const selectedActionRef = useRef<(() => void) | null>(null);

  function runSelectedAction() {
    const action = selectedActionRef.current ?? onCancel;
    selectedActionRef.current = null;
    action?.();
  }

  return (
    <BottomSheet {...props} onDismiss={runSelectedAction}>
      <ListSection>
        {items.map(({ label, onPress, ...item }) => (
          <ListRow
            key={label}
            {...item}
            title={label}
            hasChevron={false}
            onPress={() => {
              selectedActionRef.current = onPress;
              props.onClose();
            }}
          />
        ))}
      </ListSection>
      <Button variant="secondary" label={t("common.cancel")} onPress={() => props.onClose()} />
    </BottomSheet>
  );
}
