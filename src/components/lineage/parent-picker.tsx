import { router } from "expo-router";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { BottomSheet } from "@/components/ui/bottom-sheet";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/section";
import { screenPadding, spacing } from "@/constants/theme";
import type { PickerOption } from "@/hooks/lineage/use-picker-options";
import { useConfirmDiscard } from "@/hooks/use-discard-confirmation";
import { playHaptic } from "@/utils/haptics";
import { PARENT_SEXES, type ParentRole } from "@/utils/lineage/relatives";

import { GeckoOptionList, type OptionSection } from "./gecko-option-list";
import { NewExternalAncestor } from "./new-external-ancestor";

type ParentPickerProps = {
  role: ParentRole;
  selectedId?: string | null;
  isOpen: boolean;
  onClose: () => void;
  onSelect: (parent: PickerOption) => void;
  /** Adds a row that empties the slot. */
  onRemove?: () => void;
};

/** The matching sex comes first, but nothing is hidden: the save explains a wrong choice. */
function useSections(role: ParentRole): OptionSection[] {
  const { t } = useTranslation();
  const sex = PARENT_SEXES[role];
  const matchSource = (source: PickerOption["source"]) => (option: PickerOption) =>
    option.source === source && option.sex === sex;

  return [
    { key: "own", title: t(`lineage.picker.own.${sex}`), includesOption: matchSource("own") },
    {
      key: "other",
      title: t("lineage.picker.otherKeepers"),
      note: t("lineage.requestDisclosure"),
      includesOption: matchSource("other"),
    },
    {
      key: "external",
      title: t("lineage.picker.external"),
      includesOption: matchSource("external"),
    },
    {
      key: "otherSex",
      title: t(`lineage.picker.otherSex.${sex}`),
      includesOption: (option) => option.sex !== sex,
    },
  ];
}

type PickerBodyProps = ParentPickerProps & {
  onEditExternal: (ancestorId: string) => void;
  onHasTextChange: (hasText: boolean) => void;
  /** Runs `leaveForm`, after a question when the new ancestor's form holds text. */
  requestLeave: (leaveForm: () => void) => void;
};

function PickerBody(props: PickerBodyProps) {
  const { role, selectedId, onClose, onSelect, onRemove } = props;
  const { onEditExternal, onHasTextChange, requestLeave } = props;
  const { t } = useTranslation();
  const sections = useSections(role);
  const [newAncestorName, setNewAncestorName] = useState<string | null>(null);

  function selectParent(parent: PickerOption) {
    playHaptic("selection");
    onSelect(parent);
    onClose();
  }

  if (newAncestorName !== null) {
    return (
      <NewExternalAncestor
        role={role}
        name={newAncestorName}
        onSelect={selectParent}
        onHasTextChange={onHasTextChange}
        onBack={() => requestLeave(() => setNewAncestorName(null))}
      />
    );
  }
  const renderActions = (query: string) => (
    <ListSection style={styles.actions}>
      <ListRow
        icon="add"
        title={t(`lineage.picker.addExternal.${role}`)}
        onPress={() => setNewAncestorName(query)}
      />
      {onRemove && query === "" && (
        <ListRow
          isDestructive
          icon="close"
          title={t(`lineage.picker.remove.${role}`)}
          onPress={onRemove}
        />
      )}
    </ListSection>
  );
  return (
    <GeckoOptionList
      selectedId={selectedId}
      sections={sections}
      onSelect={selectParent}
      onEditExternal={onEditExternal}
      renderActions={renderActions}
    />
  );
}

export function ParentPicker(props: ParentPickerProps) {
  const { t } = useTranslation();
  const { role, isOpen, onClose } = props;
  const confirmDiscard = useConfirmDiscard();
  const [hasText, setHasText] = useState(false);
  const editedAncestorIdRef = useRef<string | null>(null);

  async function requestLeave(leaveForm: () => void) {
    if (!hasText || (await confirmDiscard())) leaveForm();
  }

  function closeForEditor(ancestorId: string) {
    editedAncestorIdRef.current = ancestorId;
    onClose();
  }

  // iOS cannot present the editor until the sheet's modal is gone.
  function openRequestedEditor() {
    const id = editedAncestorIdRef.current;
    editedAncestorIdRef.current = null;
    if (id !== null) router.push({ pathname: "/external-ancestor", params: { id } });
  }

  return (
    <BottomSheet
      layout="list"
      title={t(`lineage.picker.title.${role}`)}
      isOpen={isOpen}
      canSwipeToClose={!hasText}
      onClose={() => void requestLeave(onClose)}
      onDismiss={openRequestedEditor}
    >
      <PickerBody
        {...props}
        onEditExternal={closeForEditor}
        onHasTextChange={setHasText}
        requestLeave={(leaveForm) => void requestLeave(leaveForm)}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: screenPadding, marginTop: spacing.md },
});
