import { router, Stack } from "expo-router";
import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { HeaderButton, HeaderButtons } from "@/components/ui/header-buttons";
import { OfflineBar } from "@/components/ui/offline-bar";
import { PagedList } from "@/components/ui/paged-list";
import { ReadOnlyNotice } from "@/components/ui/read-only-notice";
import { SearchField } from "@/components/ui/search-field";
import { SkeletonRows } from "@/components/ui/skeleton";
import { screenPadding, spacing } from "@/constants/theme";
import { useConversations } from "@/hooks/messages/use-conversations";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";

import { ConversationRow } from "./conversation-row";

const openNewMessage = (query?: string) =>
  router.push({ pathname: "/new-message", params: { query } });

function EmptyConversations({ searchText }: { searchText: string }) {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const isSearching = searchText !== "";
  const action = {
    label: t("messages.newMessage"),
    icon: "compose",
    onPress: () => openNewMessage(searchText),
  } as const;

  return (
    <EmptyState
      icon={isSearching ? "search" : undefined}
      title={t(isSearching ? "messages.noMatchesTitle" : "messages.emptyTitle")}
      message={t(isSearching ? "messages.noMatchesMessage" : "messages.emptyMessage")}
      action={isReadOnly ? undefined : action}
    />
  );
}

export function ConversationsScreen() {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const [searchText, setSearchText] = useState("");
  const deferredSearchText = useDeferredValue(searchText);
  const { query, items } = useConversations(deferredSearchText);
  const isSearching = searchText !== "" || deferredSearchText !== "";

  const renderNewMessageButton = () => (
    <HeaderButtons>
      <HeaderButton
        icon="compose"
        label={t("messages.newMessage")}
        onPress={() => openNewMessage()}
      />
    </HeaderButtons>
  );

  return (
    <>
      <PagedList
        query={query}
        data={items}
        keyExtractor={({ peer }) => peer.id}
        renderItem={({ item }) => <ConversationRow {...item} />}
        // A conversation that moves to the top must appear there, not above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <>
            <OfflineBar style={styles.offlineBar} />
            <ReadOnlyNotice style={styles.headerItem} />
            {(isSearching || query.isPending || items.length > 0) && (
              <SearchField
                value={searchText}
                onChangeText={setSearchText}
                style={styles.headerItem}
              />
            )}
          </>
        }
        skeleton={<SkeletonRows avatarSize={54} />}
        empty={<EmptyConversations searchText={deferredSearchText} />}
      />
      <Stack.Screen options={{ headerRight: isReadOnly ? undefined : renderNewMessageButton }} />
    </>
  );
}

const styles = StyleSheet.create({
  offlineBar: { marginBottom: spacing.md },
  headerItem: { marginHorizontal: screenPadding, marginBottom: spacing.sm },
});
