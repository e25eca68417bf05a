import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LIMITS } from "@/api/limits";
import { EntitySuggestions } from "@/components/posts/entity-suggestions";
import { FormScreen } from "@/components/ui/screen";
import { TextField } from "@/components/ui/text-field";
import type { TextInputHandle } from "@/components/ui/text-input";
import { spacing } from "@/constants/theme";
import { useEntityCompletion } from "@/hooks/composer/use-entity-completion";
import { createStyles } from "@/hooks/use-theme";
import { isTooLong } from "@/utils/posts/text-limit";

type CaptionFormProps = {
  text: string;
  placeholder: string;
  onChangeText: (text: string) => void;
  /** The fields above the caption. */
  header: ReactNode;
  /** The fields below it. */
  children: ReactNode;
};

/** A form around a post's caption. Mention and hashtag suggestions sit on top of the keyboard. */
export function CaptionForm({
  text,
  placeholder,
  onChangeText,
  header,
  children,
}: CaptionFormProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const inputRef = useRef<TextInputHandle>(null);
  const { entity, completeWith, inputProps } = useEntityCompletion(text, onChangeText);
  const limit = LIMITS.postTextMaxLength;

  return (
    <>
      <FormScreen contentContainerStyle={styles.form}>
        {header}
        <TextField
          {...inputProps}
          ref={inputRef}
          multiline
          isLabelHidden
          label={t("composer.text")}
          placeholder={placeholder}
          maxCharacters={limit}
          error={isTooLong(text, limit) ? t("ui.tooLong", { limit }) : null}
          style={styles.input}
        />
        {children}
      </FormScreen>
      <KeyboardStickyView offset={{ opened: bottom }} style={styles.keyboardBar}>
        <EntitySuggestions
          entity={entity}
          style={[styles.suggestions, { paddingBottom: bottom + spacing.xs }]}
          onSelect={(value) => {
            completeWith(value);
            inputRef.current?.focus();
          }}
        />
      </KeyboardStickyView>
    </>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  form: { gap: 14 },
  input: { minHeight: 120 * Math.max(1, fontScale) },
  keyboardBar: { position: "absolute", left: 0, right: 0, bottom: 0 },
  suggestions: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
