import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LIMITS } from "@/api/limits";
import { EntitySuggestions } from "@/components/posts/entity-suggestions";
import { TextField } from "@/components/ui/text-field";
import { spacing } from "@/constants/theme";
import { useEntityCompletion } from "@/hooks/composer/use-entity-completion";
import { isTooLong } from "@/utils/posts/text-limit";

type CaptionFieldProps = {
  text: string;
  placeholder: string;
  onChange: (text: string) => void;
};

export function CaptionField({ text, placeholder, onChange }: CaptionFieldProps) {
  const { t } = useTranslation();
  const { entity, completeWith, inputProps } = useEntityCompletion(text, onChange);
  const limit = LIMITS.postTextMaxLength;

  return (
    <View style={styles.field}>
      <TextField
        {...inputProps}
        multiline
        isLabelHidden
        label={t("composer.text")}
        placeholder={placeholder}
        maxCharacters={limit}
        error={isTooLong(text, limit) ? t("ui.tooLong", { limit }) : null}
        style={styles.input}
      />
      <EntitySuggestions entity={entity} onSelect={completeWith} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs }, input: { minHeight: 120 } });
