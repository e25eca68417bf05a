import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Schemas } from "@/api/types";
import { Notice } from "@/components/ui/notice";
import { OfflineBar } from "@/components/ui/offline-bar";
import { PagedList } from "@/components/ui/paged-list";
import { InputBarScreen } from "@/components/ui/screen";
import { SkeletonRows } from "@/components/ui/skeleton";
import { screenPadding, spacing } from "@/constants/theme";
import { useLiveComments } from "@/hooks/comments/use-live-comments";
import { useQueueItems } from "@/hooks/offline-queue/use-queue-items";
import type { PagedQuery } from "@/hooks/use-paged-query";
import type { OperationItem } from "@/state/offline-queue/operation";
import { buildCommentRows, type CommentListRow } from "@/utils/posts/comment-rows";

import { CommentInput, type CommentInputHandle } from "./comment-input";
import { CommentMenu } from "./comment-menu";
import { CommentRow } from "./comment-row";
import { MoreRepliesRow } from "./more-replies-row";
import { NoComments } from "./no-comments";
import { PostSummary } from "./post-summary";
import { UnsentCommentRow } from "./unsent-comment-row";
import { useRowReveal } from "./use-row-reveal";

type Comment = Schemas["Comment"];
type UnsentItem = OperationItem<"createComment">;

type PostDiscussionProps = {
  post: Schemas["Post"];
  query: PagedQuery<Schemas["CommentThread"]>;
  linkedCommentId?: string;
  isLinkedCommentMissing: boolean;
  opensAtComments: boolean;
};

export function PostDiscussion({
  post,
  query,
  linkedCommentId,
  isLinkedCommentMissing,
  opensAtComments,
}: PostDiscussionProps) {
  const { t } = useTranslation();
  const { id: postId, authorId: postAuthorId } = post;
  const unsentItems = useQueueItems("createComment").filter(
    ({ operation }) => operation.payload.postId === postId,
  );
  const rows = buildCommentRows(query.items, unsentItems, linkedCommentId);
  // The first comment to arrive live on an empty post must not scroll the screen.
  const [opensAtFirstRow] = useState(opensAtComments && post.commentCount > 0);
  const [opensAtInput] = useState(opensAtComments && post.commentCount === 0);
  const { listRef, onLoad, revealRow, revealRowAboveKeyboard } = useRowReveal(
    rows,
    opensAtFirstRow ? rows[0]?.key : linkedCommentId,
  );
  const inputRef = useRef<CommentInputHandle>(null);
  const [menu, setMenu] = useState<{ comment: Comment; isOpen: boolean }>();
  useLiveComments(postId);

  const openMenu = (comment: Comment) => setMenu({ comment, isOpen: true });
  const focusInput = () => inputRef.current?.focus();

  function startReply(comment: Comment) {
    inputRef.current?.startReply(comment);
    focusInput();
    revealRowAboveKeyboard(comment.id);
  }

  function startEdit(comment: Comment, text: string) {
    inputRef.current?.startEdit(comment, text);
    focusInput();
    revealRowAboveKeyboard(comment.id);
  }

  function restoreComment(item: UnsentItem) {
    inputRef.current?.restoreComment(item);
    focusInput();
  }

  function renderRow({ item: row }: { item: CommentListRow<UnsentItem> }) {
    if (row.type === "moreReplies") return <MoreRepliesRow key={row.key} thread={row.thread} />;
    if (row.type === "unsent") {
      return (
        <UnsentCommentRow
          item={row.item}
          isReply={row.isReply}
          postAuthorId={postAuthorId}
          onRestore={restoreComment}
        />
      );
    }
    return (
      <CommentRow
        comment={row.comment}
        isByPostAuthor={row.comment.authorId === postAuthorId}
        isHighlighted={row.key === linkedCommentId}
        onReply={startReply}
        onEdit={startEdit}
        onOpenMenu={openMenu}
      />
    );
  }

  return (
    <InputBarScreen>
      <OfflineBar />
      <PagedList
        ref={listRef}
        query={query}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        ListHeaderComponent={
          <>
            {isLinkedCommentMissing && (
              <Notice message={t("comments.linkedCommentMissing")} style={styles.notice} />
            )}
            <PostSummary post={post} onComment={focusInput} />
          </>
        }
        skeleton={<SkeletonRows count={Math.min(post.commentCount, 4)} avatarSize={34} />}
        empty={<NoComments />}
        endText={null}
        contentContainerStyle={styles.content}
        onLoad={onLoad}
      />
      <CommentInput
        ref={inputRef}
        postId={postId}
        autoFocus={opensAtInput}
        participants={[
          post.author,
          ...rows.flatMap((row) => (row.type === "comment" ? row.comment.author : [])),
        ]}
        onSubmit={revealRow}
      />
      {menu && (
        <CommentMenu
          {...menu}
          postAuthorId={postAuthorId}
          onClose={() => setMenu({ ...menu, isOpen: false })}
          onEdit={startEdit}
        />
      )}
    </InputBarScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
  notice: { marginHorizontal: screenPadding, marginBottom: spacing.sm },
});
