import { router, Stack } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { KeeperRow } from "@/components/keepers/keeper-row";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { SearchField } from "@/components/ui/search-field";
import { SectionTitle } from "@/components/ui/section";
import { screenPadding, spacing } from "@/constants/theme";
import { useKeeperSearch } from "@/hooks/keepers/use-keeper-search";

function openChat(peerId: string) {
  // Replacing the modal would present the chat as a modal too.
  router.dismiss();
  router.push(`/chat/${peerId}`);
}

export function NewMessageScreen({ initialSearchText = "" }: { initialSearchText?: string }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState(initialSearchText);
  const { keepers, ...query } = useKeeperSearch(searchText);
  const isSearching = searchText.trim() !== "";

  return (
    <>
      <Stack.Screen options={{ title: t("messages.newMessage") }} />
      <SearchField
        autoFocus
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t("messages.picker.search")}
        style={styles.search}
      />
      <PagedList
        automaticallyAdjustKeyboardInsets
        query={query}
        data={keepers}
        endText={null}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <KeeperRow keeper={item} trailing={null} onPress={() => openChat(item.id)} />
        )}
        ListHeaderComponent={
          !isSearching && keepers.length > 0 ? (
            <SectionTitle style={styles.title}>{t("messages.picker.following")}</SectionTitle>
          ) : null
        }
        empty={
          <EmptyState
            icon={isSearching ? "search" : "people"}
            title={t(isSearching ? "messages.picker.noMatchesTitle" : "messages.picker.emptyTitle")}
            message={t(
              isSearching ? "messages.picker.noMatchesMessage" : "messages.picker.emptyMessage",
            )}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: screenPadding, marginVertical: spacing.sm },
  title: { paddingHorizontal: screenPadding, paddingVertical: spacing.sm },
});
