import { useImperativeHandle, useRef, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LIMITS } from "@/api/limits";
import type { Schemas } from "@/api/types";
import { EntitySuggestions } from "@/components/posts/entity-suggestions";
import { Avatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { InputBar } from "@/components/ui/input-bar";
import { Text } from "@/components/ui/text";
import type { TextInputHandle } from "@/components/ui/text-input";
import { spacing } from "@/constants/theme";
import { useCommentForm } from "@/hooks/comments/use-comment-form";
import { useEntityCompletion } from "@/hooks/composer/use-entity-completion";
import { useCurrentUser } from "@/hooks/session/use-current-user";
import { useTheme } from "@/hooks/use-theme";

export type CommentInputHandle = Pick<
  ReturnType<typeof useCommentForm>,
  "startReply" | "startEdit" | "restoreComment"
> & { focus: () => void };

type CommentInputProps = {
  ref: Ref<CommentInputHandle>;
  postId: string;
  autoFocus: boolean;
  /** The post's author and its commenters, offered first as mentions. */
  participants: readonly Schemas["UserSummary"][];
  onSubmit: (commentId: string) => void;
};

/** Owns the typed text, so that a keystroke renders nothing in the list above it. */
export function CommentInput({
  ref,
  postId,
  autoFocus,
  participants,
  onSubmit,
}: CommentInputProps) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const user = useCurrentUser();
  const form = useCommentForm(postId);
  const { isEditing, replyTarget } = form;
  const { entity, completeWith, inputProps } = useEntityCompletion(form.text, form.setText);
  const inputRef = useRef<TextInputHandle>(null);

  useImperativeHandle(ref, () => ({
    startReply: form.startReply,
    startEdit: form.startEdit,
    restoreComment: form.restoreComment,
    focus: () => inputRef.current?.focus(),
  }));

  const inputKind = replyTarget ? "reply" : "comment";
  const replyText = replyTarget && t("comments.replyingTo", { handle: replyTarget.handle });
  const contextText = isEditing ? t("comments.editing") : replyText;

  return (
    <InputBar
      {...inputProps}
      ref={inputRef}
      autoFocus={autoFocus}
      aria-label={t(`comments.placeholder.${inputKind}`)}
      placeholder={t(`comments.${isLargeText ? "shortPlaceholder" : "placeholder"}.${inputKind}`)}
      sendLabel={t(isEditing ? "common.save" : "comments.send")}
      maxCharacters={LIMITS.commentTextMaxLength}
      leading={!isLargeText && <Avatar user={user} size={34} />}
      header={
        <>
          {contextText && (
            <View style={styles.context}>
              <Icon name={isEditing ? "edit" : "reply"} size={16} color="accent" />
              <Text
                variant="caption"
                color="textSecondary"
                aria-live="polite"
                style={styles.contextText}
              >
                {contextText}
              </Text>
              <IconButton
                icon="close"
                size={28}
                color="textSecondary"
                label={t(isEditing ? "comments.cancelEdit" : "comments.cancelReply")}
                onPress={form.cancelReplyOrEdit}
              />
            </View>
          )}
          <EntitySuggestions
            entity={entity}
            style={styles.suggestions}
            participants={participants.filter(({ id }) => id !== user.id)}
            onSelect={(value) => {
              completeWith(value);
              inputRef.current?.focus();
            }}
          />
        </>
      }
      onSend={() => onSubmit(form.submitText())}
    />
  );
}

const styles = StyleSheet.create({
  context: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  suggestions: { marginHorizontal: -spacing.md },
  contextText: { flex: 1 },
});
