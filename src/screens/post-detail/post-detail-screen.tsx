import { Redirect, router } from "expo-router";
import { Stack } from "expo-router/stack";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PostCardSkeleton } from "@/components/posts/post-card";
import { PostMenu } from "@/components/posts/post-menu";
import { NotFoundState } from "@/components/ui/error-state";
import { HeaderButton, HeaderButtons } from "@/components/ui/header-buttons";
import { QueryFallback } from "@/components/ui/query-state";
import { ScrollScreen } from "@/components/ui/screen";
import { usePostDetail } from "@/hooks/posts/use-post-detail";

import { PostDiscussion } from "./post-discussion";

type PostDetailScreenProps = { postId: string; linkedCommentId?: string; opensAtComments: boolean };

export function PostDetailScreen({
  postId,
  linkedCommentId,
  opensAtComments,
}: PostDetailScreenProps) {
  const { t } = useTranslation();
  const { post, query } = usePostDetail(postId, linkedCommentId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (post?.kind === "story") return <Redirect href={`/stories/${post.authorId}`} />;

  const renderMenuButton = () => (
    <HeaderButtons>
      <HeaderButton icon="more" label={t("common.more")} onPress={() => setIsMenuOpen(true)} />
    </HeaderButtons>
  );

  return (
    <>
      {post ? (
        <>
          <PostDiscussion
            post={post}
            query={query}
            linkedCommentId={linkedCommentId}
            opensAtComments={opensAtComments}
            isLinkedCommentMissing={
              linkedCommentId !== undefined && query.firstPage?.missingCommentId === linkedCommentId
            }
          />
          <PostMenu
            post={post}
            isOpen={isMenuOpen}
            onClose={() => setIsMenuOpen(false)}
            onRemoved={() => router.back()}
          />
        </>
      ) : (
        <ScrollScreen isPadded={false}>
          <QueryFallback
            error={query.error}
            isPaused={query.isPaused}
            skeleton={<PostCardSkeleton />}
            notFound={
              <NotFoundState
                title={t("posts.notFoundTitle")}
                message={t("posts.notFoundMessage")}
              />
            }
            onRetry={query.retry}
          />
        </ScrollScreen>
      )}
      <Stack.Screen
        options={{ title: t("posts.title"), headerRight: post ? renderMenuButton : () => null }}
      />
    </>
  );
}
