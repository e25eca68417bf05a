import { useState } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button, ButtonRow } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/section";
import { screenPadding, spacing } from "@/constants/theme";
import { useExternalAncestorForm } from "@/hooks/lineage/use-external-ancestor-form";
import { toExternalOption, type PickerOption } from "@/hooks/lineage/use-picker-options";
import { playHaptic } from "@/utils/haptics";
import { PARENT_SEXES, type ParentRole } from "@/utils/lineage/relatives";

import { ExternalAncestorFields } from "./external-ancestor-fields";
import { GeckoOptionList, type OptionSection } from "./gecko-option-list";

type ParentPickerProps = {
  role: ParentRole;
  selectedId?: string | null;
  isOpen: boolean;
  onClose: () => void;
  onSelect: (parent: PickerOption) => void;
  /** Adds a row that empties the slot. */
  onRemove?: () => void;
};

type NewAncestorProps = Pick<ParentPickerProps, "role" | "onSelect"> & {
  name: string;
  onBack: () => void;
};

function NewExternalAncestor({ role, name, onSelect, onBack }: NewAncestorProps) {
  const { t } = useTranslation();
  const values = { name, breederName: "", sex: PARENT_SEXES[role], sireId: null, damId: null };
  const form = useExternalAncestorForm(null, values);
  const { isSubmitting } = useFormState({ control: form.control });

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
      <ExternalAncestorFields form={form} />
      <ButtonRow>
        <Button variant="secondary" label={t("common.back")} onPress={onBack} />
        <Button
          label={t(`lineage.addParent.${role}`)}
          isLoading={isSubmitting}
          onPress={() => form.saveAncestor((ancestor) => onSelect(toExternalOption(ancestor)))}
        />
      </ButtonRow>
    </ScrollView>
  );
}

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

function PickerBody({ role, selectedId, onClose, onSelect, onRemove }: ParentPickerProps) {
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
        onBack={() => setNewAncestorName(null)}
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
      renderActions={renderActions}
    />
  );
}

export function ParentPicker(props: ParentPickerProps) {
  const { t } = useTranslation();
  const { role, isOpen, onClose } = props;
  return (
    <BottomSheet
      layout="list"
      title={t(`lineage.picker.title.${role}`)}
      isOpen={isOpen}
      onClose={onClose}
    >
      <PickerBody {...props} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: screenPadding, marginTop: spacing.md },
  form: { gap: spacing.lg, paddingHorizontal: screenPadding, paddingBottom: spacing.xl },
});
