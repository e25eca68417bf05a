import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { minTouchTarget, spacing } from "@/constants/theme";
import { textVariants } from "@/constants/typography";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { createStyles } from "@/hooks/use-theme";
import { countCharacters } from "@/utils/text";

import { CharacterCounter } from "./character-counter";
import { FieldError } from "./field-error";
import { IconButton } from "./icon-button";
import { ReadOnlyNotice } from "./read-only-notice";
import { TextInput, type TextInputProps } from "./text-input";

/** The counter appears from this fraction of `maxCharacters`. */
const COUNTER_THRESHOLD = 0.9;
const MAX_TEXT_HEIGHT = 126;
const INPUT_PADDING = 11;

/** A whole number of lines, so that none is cut in half. */
function getMaxInputHeight(fontScale: number): number {
  const { lineHeight, maxFontScale } = textVariants.body;
  const scaledLineHeight = lineHeight * Math.min(fontScale, maxFontScale);
  return Math.floor(MAX_TEXT_HEIGHT / scaledLineHeight) * scaledLineHeight + 2 * INPUT_PADDING;
}

type InputBarProps = TextInputProps & {
  value: string;
  /** Also the accessibility label. */
  placeholder: string;
  maxCharacters: number;
  onSend: () => void;
  sendLabel?: string;
  /** Allows sending without text. */
  hasAttachment?: boolean;
  /** An avatar or a button before the input. */
  leading?: ReactNode;
  /** Rendered above the input: a reply target, suggestions or attachments. */
  header?: ReactNode;
};

/** The last child of an `InputBarScreen`. A suspended user sees the read-only notice instead. */
export function InputBar({
  maxCharacters,
  onSend,
  sendLabel,
  hasAttachment = false,
  leading,
  header,
  ...props
}: InputBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const barStyle = [styles.bar, { paddingBottom: useSafeAreaInsets().bottom + 10 }];
  const isReadOnly = useIsReadOnly();
  const characterCount = countCharacters(props.value.trim());
  const isTooLong = characterCount > maxCharacters;

  if (isReadOnly) {
    return (
      <View style={barStyle}>
        <ReadOnlyNotice />
      </View>
    );
  }

  return (
    <View style={barStyle}>
      {header}
      {characterCount >= maxCharacters * COUNTER_THRESHOLD && (
        <CharacterCounter count={characterCount} limit={maxCharacters} />
      )}
      {isTooLong && <FieldError message={t("ui.tooLong", { limit: maxCharacters })} />}
      <View style={styles.row}>
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        <TextInput multiline aria-label={props.placeholder} {...props} style={styles.input} />
        <IconButton
          variant="primary"
          icon="arrowUp"
          label={sendLabel ?? t("common.send")}
          isDisabled={isTooLong || (characterCount === 0 && !hasAttachment)}
          onPress={() => onSend()}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  leading: { justifyContent: "center", minHeight: minTouchTarget },
  input: {
    flex: 1,
    minHeight: minTouchTarget,
    maxHeight: getMaxInputHeight(fontScale),
    paddingHorizontal: spacing.lg,
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
    borderRadius: minTouchTarget / 2,
    backgroundColor: colors.surfaceMuted,
  },
}));
