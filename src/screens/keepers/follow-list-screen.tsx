import { Stack } from "expo-router/stack";
import { useTranslation } from "react-i18next";

import { KeeperRow } from "@/components/keepers/keeper-row";
import { EmptyState } from "@/components/ui/empty-state";
import { OfflineBar } from "@/components/ui/offline-bar";
import { PagedList } from "@/components/ui/paged-list";
import { useFollowList, type FollowDirection } from "@/hooks/keepers/use-follow-list";

type FollowListScreenProps = { userId: string; direction: FollowDirection };

export function FollowListScreen({ userId, direction }: FollowListScreenProps) {
  const { t } = useTranslation();
  const query = useFollowList(userId, direction);

  return (
    <>
      <PagedList
        query={query}
        data={query.items}
        keyExtractor={(keeper) => keeper.id}
        renderItem={({ item }) => <KeeperRow keeper={item} />}
        ListHeaderComponent={<OfflineBar />}
        empty={
          <EmptyState
            icon="people"
            title={t(`keepers.lists.${direction}.emptyTitle`)}
            message={t(`keepers.lists.${direction}.emptyMessage`)}
          />
        }
      />
      <Stack.Screen options={{ title: t(`keepers.lists.${direction}.title`) }} />
    </>
  );
}
