import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Schemas } from "@/api/types";
import { Button } from "@/components/ui/button";
import { spacing } from "@/constants/theme";
import { useLoadReplies } from "@/hooks/comments/use-comment-actions";
import { useTheme } from "@/hooks/use-theme";

import { REPLY_TEXT_INSET } from "./comment-layout";

export function MoreRepliesRow({ thread }: { thread: Schemas["CommentThread"] }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { mutate: loadReplies, isPending } = useLoadReplies();

  return (
    <Button
      size="small"
      variant="plain"
      label={t("comments.moreReplies", { count: thread.replyCount - thread.replies.items.length })}
      isLoading={isPending}
      style={!isLargeText && styles.button}
      onPress={() => loadReplies(thread)}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "flex-start", marginLeft: REPLY_TEXT_INSET - spacing.xs },
});
