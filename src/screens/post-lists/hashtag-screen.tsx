import { router } from "expo-router";
import { Stack } from "expo-router/stack";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import { HeaderButton, HeaderButtons } from "@/components/ui/header-buttons";
import { useHashtagPosts } from "@/hooks/posts/use-post-lists";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";

import { PostList } from "./post-list";

export function HashtagScreen({ tag }: { tag: string }) {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const query = useHashtagPosts(tag);
  const composeAction = {
    icon: "add",
    label: t("posts.hashtag.newPost", { tag }),
    onPress: () => router.push({ pathname: "/compose", params: { kind: "post", hashtag: tag } }),
  } as const;

  return (
    <>
      <PostList
        query={query}
        empty={
          <EmptyState
            icon="hashtag"
            title={t("posts.hashtag.emptyTitle", { tag })}
            message={t("posts.hashtag.emptyMessage")}
            action={isReadOnly ? undefined : { ...composeAction, label: t("feed.newPost") }}
          />
        }
      />
      <Stack.Screen
        options={{
          title: `#${tag}`,
          headerRight: () =>
            !isReadOnly && (
              <HeaderButtons>
                <HeaderButton {...composeAction} />
              </HeaderButtons>
            ),
        }}
      />
    </>
  );
}
