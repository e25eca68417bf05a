import { Stack } from "expo-router/stack";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Schemas } from "@/api/types";
import { KeeperRow } from "@/components/keepers/keeper-row";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { OfflineBar } from "@/components/ui/offline-bar";
import { PagedList } from "@/components/ui/paged-list";
import { Text } from "@/components/ui/text";
import { screenPadding, spacing } from "@/constants/theme";
import { useBlockedUsers, useUnblockUser } from "@/hooks/safety/use-blocked-users";

function BlockedUserRow({ user }: { user: Schemas["UserSummary"] }) {
  const { t } = useTranslation();
  const { unblockUser, isUnblocking } = useUnblockUser(user);
  return (
    <KeeperRow
      keeper={user}
      subtitle={`@${user.handle}`}
      onPress={unblockUser}
      trailing={
        <Button
          size="small"
          variant="secondary"
          label={t("safety.unblock.confirm")}
          aria-label={t("safety.unblock.action", { handle: user.handle })}
          isLoading={isUnblocking}
          onPress={unblockUser}
        />
      }
    />
  );
}

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const query = useBlockedUsers();

  const explanation = (
    <Text variant="caption" color="textSecondary" style={styles.explanation}>
      {t("safety.blockedList.explanation")}
    </Text>
  );

  return (
    <>
      <Stack.Screen options={{ title: t("safety.blockedList.title") }} />
      <OfflineBar />
      <PagedList
        query={query}
        data={query.items}
        keyExtractor={(user) => user.id}
        renderItem={({ item }) => <BlockedUserRow user={item} />}
        ListHeaderComponent={query.items.length > 0 ? explanation : null}
        empty={
          <EmptyState
            icon="block"
            title={t("safety.blockedList.emptyTitle")}
            message={t("safety.blockedList.emptyMessage")}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: screenPadding, paddingVertical: spacing.sm },
});
