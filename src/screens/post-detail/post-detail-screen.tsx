import { Redirect, router } from "expo-router";
import { Stack } from "expo-router/stack";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { PostMenu } from "@/components/posts/post-menu";
import { NotFoundState } from "@/components/ui/error-state";
import { HeaderButton, HeaderButtons } from "@/components/ui/header-buttons";
import { QueryFallback } from "@/components/ui/query-state";
import { ScrollScreen } from "@/components/ui/screen";
import { usePostWithChanges } from "@/hooks/posts/use-pending-changes";
import { usePostDetail } from "@/hooks/posts/use-post-detail";

import { PostDetailSkeleton } from "./post-detail-skeleton";
import { PostDiscussion } from "./post-discussion";

type PostDetailScreenProps = { postId: string; linkedCommentId?: string; opensAtComments: boolean };

function PostHeaderMenu({ cachedPost }: { cachedPost: Schemas["Post"] }) {
  const { t } = useTranslation();
  const post = usePostWithChanges(cachedPost);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PostMenu
        post={post}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onRemoved={() => router.back()}
      />
      <Stack.Screen
        options={{
          title: t("posts.title"),
          headerRight: () => (
            <HeaderButtons>
              <HeaderButton icon="more" label={t("common.more")} onPress={() => setIsOpen(true)} />
            </HeaderButtons>
          ),
        }}
      />
    </>
  );
}

export function PostDetailScreen({
  postId,
  linkedCommentId,
  opensAtComments,
}: PostDetailScreenProps) {
  const { t } = useTranslation();
  const { post, query } = usePostDetail(postId, linkedCommentId);

  if (!post) {
    return (
      <>
        <ScrollScreen isPadded={false}>
          <QueryFallback
            error={query.error}
            isPaused={query.isPaused}
            skeleton={<PostDetailSkeleton />}
            notFound={
              <NotFoundState
                title={t("posts.notFoundTitle")}
                message={t("posts.notFoundMessage")}
              />
            }
            onRetry={query.retry}
          />
        </ScrollScreen>
        <Stack.Screen options={{ title: t("posts.title"), headerRight: () => null }} />
      </>
    );
  }
  if (post.kind === "story") return <Redirect href={`/stories/${post.authorId}`} />;

  return (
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
      <PostHeaderMenu cachedPost={post} />
    </>
  );
}
