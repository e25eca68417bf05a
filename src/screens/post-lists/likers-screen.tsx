import { Stack } from "expo-router/stack";
import { useTranslation } from "react-i18next";

import { KeeperRow } from "@/components/keepers/keeper-row";
import { EmptyState } from "@/components/ui/empty-state";
import { OfflineBar } from "@/components/ui/offline-bar";
import { PagedList } from "@/components/ui/paged-list";
import { usePostLikers } from "@/hooks/posts/use-post-lists";

export function LikersScreen({ postId }: { postId: string }) {
  const { t } = useTranslation();
  const query = usePostLikers(postId);

  return (
    <>
      <PagedList
        query={query}
        data={query.items}
        keyExtractor={(keeper) => keeper.id}
        renderItem={({ item }) => <KeeperRow keeper={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<OfflineBar />}
        empty={
          <EmptyState
            icon="heart"
            title={t("posts.likers.emptyTitle")}
            message={t("posts.likers.emptyMessage")}
          />
        }
      />
      <Stack.Screen options={{ title: t("posts.likers.title") }} />
    </>
  );
}
