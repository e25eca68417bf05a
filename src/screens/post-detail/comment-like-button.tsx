import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { minTouchTarget, spacing } from "@/constants/theme";
import { useCommentActions } from "@/hooks/comments/use-comment-actions";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";
import { useFormatters } from "@/hooks/use-formatters";
import { createStyles } from "@/hooks/use-theme";

export function CommentLikeButton({ comment }: { comment: Schemas["Comment"] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatCount } = useFormatters();
  const isReadOnly = useIsReadOnly();
  const { setLiked } = useCommentActions(comment);
  const { isLiked, likeCount, author } = comment;
  const action = t(isLiked ? "comments.unlike" : "comments.like", { handle: author.handle });

  return (
    <Pressable
      aria-label={`${action}, ${t("posts.likeCount", { count: likeCount })}`}
      disabled={isReadOnly}
      style={styles.button}
      onPress={() => setLiked(!isLiked)}
    >
      <Icon
        name={isLiked ? "heartFilled" : "heart"}
        size={17}
        color={isLiked ? "highlight" : "textSecondary"}
      />
      {likeCount > 0 && (
        <Text variant="footnote" color={isLiked ? "highlightText" : "textSecondary"}>
          {formatCount(likeCount)}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  button: {
    flexDirection: isLargeText ? "row" : "column",
    alignItems: "center",
    gap: isLargeText ? spacing.xs : 2,
    minWidth: minTouchTarget,
    minHeight: minTouchTarget,
    paddingTop: 2,
  },
}));
