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
import { listTraitValues } from "@/utils/geckos/trait-labels";

export function TraitFields({ form: { control } }: { form: GeckoForm }) {
  const { t } = useTranslation();
  const { getTraitName } = useCatalog();
  const [openPicker, setOpenPicker] = useState<"morph" | "traits" | null>(null);
  const limit = LIMITS.traitMaxCount;
  const morphController = useController({ control, name: "morph" });
  const traitsController = useController({
    control,
    name: "traits",
    rules: {
      validate: (values) => values.length <= limit || t("errors.too_many_traits", { limit }),
    },
  });
  const morph = morphController.field.value;
  const traits = traitsController.field.value;

  /** A value appears once across the morph and the traits. */
  function setSelection(nextMorph: string, nextTraits: string[]) {
    morphController.field.onChange(nextMorph);
    traitsController.field.onChange(
      [...new Set(nextTraits)].filter((value) => value !== nextMorph),
    );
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
