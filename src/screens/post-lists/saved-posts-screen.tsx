import { router } from "expo-router";
import { Stack } from "expo-router/stack";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import { useSavedPosts } from "@/hooks/posts/use-post-lists";

import { PostList } from "./post-list";

export function SavedPostsScreen() {
  const { t } = useTranslation();
  const query = useSavedPosts();

  return (
    <>
      <PostList
        query={query}
        empty={
          <EmptyState
            title={t("posts.saved.emptyTitle")}
            message={t("posts.saved.emptyMessage")}
            action={{ label: t("posts.saved.emptyAction"), onPress: () => router.dismissTo("/") }}
          />
        }
      />
      <Stack.Screen options={{ title: t("posts.saved.title") }} />
    </>
  );
}
