import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LIMITS } from "@/api/limits";
import { DateRow } from "@/components/geckos/date-row";
import { FieldError } from "@/components/ui/field-error";
import { ListSection } from "@/components/ui/section";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SwitchRow } from "@/components/ui/switch-row";
import { TextFieldRow } from "@/components/ui/text-field-row";
import { spacing } from "@/constants/theme";
import type { GeckoForm } from "@/hooks/geckos/use-gecko-form";
import { useLengthValidator } from "@/hooks/use-length-validator";
import { GECKO_SEXES } from "@/utils/geckos/collection-filter";

export function IdentityFields({ form }: { form: GeckoForm }) {
  const { control, setHatchDate, validateIdCode } = form;
  const { t } = useTranslation();
  const createLengthValidator = useLengthValidator();
  const {
    field: { ref: nameRef, ...name },
    fieldState: nameState,
  } = useController({
    control,
    name: "name",
    rules: {
      validate: {
        required: (text) => text.trim() !== "" || t("geckos.editor.nameRequired"),
        length: createLengthValidator(LIMITS.geckoNameMaxLength),
      },
    },
  });
  const {
    field: { ref: idCodeRef, ...idCode },
    fieldState: idCodeState,
  } = useController({
    control,
    name: "idCode",
    rules: {
      validate: { unique: validateIdCode, length: createLengthValidator(LIMITS.idCodeMaxLength) },
    },
  });
  const sex = useController({ control, name: "sex" });
  const hatchDate = useController({ control, name: "hatchDate" });
  const hatchApprox = useController({ control, name: "hatchApprox" });

  return (
    <ListSection>
      <TextFieldRow
        ref={nameRef}
        label={t("geckos.fields.name")}
        placeholder={t("geckos.editor.namePlaceholder")}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        value={name.value}
        onChangeText={name.onChange}
        error={nameState.error?.message}
      />
      <TextFieldRow
        ref={idCodeRef}
        label={t("geckos.fields.idCode")}
        variant="numeric"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        value={idCode.value}
        onChangeText={idCode.onChange}
        error={idCodeState.error?.message}
      />
      <View style={styles.sexRow}>
        <SegmentedControl
          label={t("geckos.fields.sex")}
          options={GECKO_SEXES.map((value) => ({ value, label: t(`geckos.sexes.${value}`) }))}
          value={sex.field.value}
          onChange={sex.field.onChange}
        />
        <FieldError message={sex.fieldState.error?.message} style={styles.sexError} />
      </View>
      <DateRow
        label={t("geckos.fields.hatchDate")}
        placeholder={t("geckos.editor.addDate")}
        value={hatchDate.field.value}
        onChange={setHatchDate}
        clearAction={{ label: t("geckos.editor.clearDate"), onPress: () => setHatchDate(null) }}
        error={hatchDate.fieldState.error?.message}
      />
      {hatchDate.field.value !== null && (
        <SwitchRow
          title={t("geckos.fields.hatchApprox")}
          value={hatchApprox.field.value}
          onValueChange={hatchApprox.field.onChange}
        />
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  sexRow: { gap: spacing.sm, padding: spacing.sm },
  sexError: { paddingHorizontal: 6 },
});
