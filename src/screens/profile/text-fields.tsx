import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LIMITS } from "@/api/limits";
import { Chip } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { spacing } from "@/constants/theme";
import {
  isValidHandle,
  normalizeHandle,
  type ProfileFormValues,
} from "@/hooks/profile/profile-form-values";
import { useHandleAvailability } from "@/hooks/profile/use-handle-availability";
import { useLengthValidator } from "@/hooks/use-length-validator";

type FieldProps = { control: Control<ProfileFormValues> };

export function DisplayNameField({ control }: FieldProps) {
  const { t } = useTranslation();
  const checkLength = useLengthValidator()(LIMITS.displayNameMaxLength);
  const checkPresence = (text: string) =>
    text.trim() !== "" || t("profileForm.displayNameRequired");
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: "displayName",
    rules: { validate: { checkPresence, checkLength } },
  });

  return (
    <TextField
      ref={ref}
      label={t("profileForm.displayName")}
      placeholder={t("profileForm.displayNamePlaceholder")}
      autoCapitalize="words"
      value={value}
      error={error?.message}
      onChangeText={onChange}
    />
  );
}

export function HandleField({ control }: FieldProps) {
  const { t } = useTranslation();
  const rule = t("profileForm.handleRule", {
    min: LIMITS.handleMinLength,
    max: LIMITS.handleMaxLength,
  });
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: "handle",
    rules: { validate: (text) => isValidHandle(normalizeHandle(text)) || rule },
  });
  const handle = normalizeHandle(value);
  const availability = useHandleAvailability(handle);
  const suggestion = availability.status === "taken" ? availability.suggestion : null;
  const hints = {
    unchecked: rule,
    checking: t("profileForm.handleChecking"),
    available: t("profileForm.handleAvailable", { handle }),
    taken: t("errors.handle_taken"),
  };
  const isAvailable = availability.status === "available" && !error;

  return (
    <View style={styles.handle}>
      <TextField
        ref={ref}
        label={t("profileForm.handle")}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="ascii-capable"
        leading={
          <Text aria-hidden color="textSecondary">
            @
          </Text>
        }
        trailing={isAvailable && <Icon name="checkCircle" size={20} color="accent" />}
        value={value}
        hint={hints[availability.status]}
        error={availability.status === "taken" ? hints.taken : error?.message}
        onChangeText={onChange}
      />
      {suggestion && (
        <Chip
          variant="tonal"
          label={t("profileForm.useSuggestion", { handle: suggestion })}
          style={styles.suggestion}
          onPress={() => onChange(suggestion)}
        />
      )}
    </View>
  );
}

export function BioField({ control }: FieldProps) {
  const { t } = useTranslation();
  const validate = useLengthValidator()(LIMITS.bioMaxLength);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: "bio", rules: { validate } });

  return (
    <TextField
      ref={ref}
      multiline
      label={t("profileForm.bio")}
      placeholder={t("profileForm.bioPlaceholder")}
      maxCharacters={LIMITS.bioMaxLength}
      value={value}
      error={error?.message}
      onChangeText={onChange}
    />
  );
}

const styles = StyleSheet.create({
  handle: { gap: spacing.sm },
  suggestion: { alignSelf: "flex-start" },
});
