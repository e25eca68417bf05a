import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { LIMITS } from "@/api/limits";
import { TraitPicker } from "@/components/geckos/trait-picker";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { FieldError } from "@/components/ui/field-error";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/section";
import { spacing } from "@/constants/theme";
import { useCatalog } from "@/hooks/geckos/use-catalog";
import type { GeckoForm } from "@/hooks/geckos/use-gecko-form";
import { findGenotypeError } from "@/utils/geckos/genotype-error";
import { listTraitValues, type TraitSelection } from "@/utils/geckos/trait-labels";

export function TraitFields({ form: { control, setValue } }: { form: GeckoForm }) {
  const { t } = useTranslation();
  const { catalog, ...labels } = useCatalog();
  const { getTraitName } = labels;
  const [openPicker, setOpenPicker] = useState<"morph" | "traits" | null>(null);

  function validateSelection(selection: TraitSelection) {
    const limit = LIMITS.traitMaxCount;
    if (selection.traits.length > limit) return t("errors.too_many_traits", { limit });
    const error = catalog && findGenotypeError(listTraitValues(selection), catalog, labels);
    return error ? t(`errors.${error.code}`, { names: error.names }) : true;
  }

  const morphController = useController({ control, name: "morph" });
  const traitsController = useController({
    control,
    name: "traits",
    rules: { validate: (_, fields) => validateSelection(fields) },
  });
  const morph = morphController.field.value;
  const traits = traitsController.field.value;

  /** A value appears once across the morph and the traits. */
  function setSelection(nextMorph: string, nextTraits: string[]) {
    morphController.field.onChange(nextMorph);
    const otherTraits = [...new Set(nextTraits)].filter((value) => value !== nextMorph);
    setValue("traits", otherTraits, { shouldValidate: true });
  }

  function showPicker(picker: "morph" | "traits") {
    Keyboard.dismiss();
    setOpenPicker(picker);
  }

  return (
    <>
      <ListSection title={t("geckos.editor.morphAndTraits")}>
        <ListRow
          title={t("geckos.fields.morph")}
          value={getTraitName(morph)}
          placeholder={t("geckos.editor.chooseMorph")}
          onPress={() => showPicker("morph")}
        />
        <View style={styles.traits}>
          <ChipGroup>
            {traits.map((value) => (
              <Chip
                key={value}
                variant="tonal"
                label={getTraitName(value)}
                onRemove={() =>
                  setSelection(
                    morph,
                    traits.filter((other) => other !== value),
                  )
                }
              />
            ))}
            <Chip
              icon="add"
              label={t("geckos.editor.addTrait")}
              onPress={() => showPicker("traits")}
            />
          </ChipGroup>
          <FieldError message={traitsController.fieldState.error?.message} />
        </View>
      </ListSection>
      <TraitPicker
        isSingle
        allowsCustom
        isOpen={openPicker === "morph"}
        onClose={() => setOpenPicker(null)}
        selectedValues={morph === "" ? [] : [morph]}
        onChange={([nextMorph = "", ...combinedTraits]) =>
          setSelection(nextMorph, [...traits, ...combinedTraits])
        }
      />
      <TraitPicker
        allowsCustom
        isOpen={openPicker === "traits"}
        onClose={() => setOpenPicker(null)}
        selectedValues={listTraitValues({ morph, traits })}
        onChange={(values) => setSelection(values.includes(morph) ? morph : "", values)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  traits: { gap: spacing.sm, padding: spacing.md },
});
