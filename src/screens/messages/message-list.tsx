import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ScrollViewProps } from "react-native";

import type { PhotoSource } from "@/api/photo-source";
import type { Schemas } from "@/api/types";
import { IconButton } from "@/components/ui/icon-button";
import { PageFooter } from "@/components/ui/paged-list";
import { PhotoViewer } from "@/components/ui/photo-viewer";
import { Text } from "@/components/ui/text";
import { screenPadding, spacing } from "@/constants/theme";
import type { ChatRow } from "@/hooks/messages/chat-rows";
import type { Chat } from "@/hooks/messages/use-chat";
import { useFormatters } from "@/hooks/use-formatters";
import { joinLabels } from "@/utils/join-labels";

import { MessageMenu } from "./message-menu";
import { MessageRow, type MessageContent } from "./message-row";

const MAX_END_DISTANCE_POINTS = 40;
const scrollAnchoring = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

type SeparatorItem = { id: string; separatorTime: string };
type ListItem = ChatRow | SeparatorItem;

/**
 * Separators are items of their own, and the oldest loaded message gets none while more history
 * exists. An older page then changes nothing at or below the item that anchors the scroll position.
 */
function insertSeparators(rows: ChatRow[], hasOlderMessages: boolean): ListItem[] {
  return rows.flatMap((row, index) =>
    row.hasSeparator && (index > 0 || !hasOlderMessages)
      ? [{ id: `separator-${row.id}`, separatorTime: row.sentAt }, row]
      : [row],
  );
}

function getItemType(item: ListItem) {
  if ("separatorTime" in item) return "separator";
  return (item.message ?? item.unsentItem.operation.payload).photo ? "photo" : "text";
}

function Separator({ time }: { time: string }) {
  const { formatDay, formatTime } = useFormatters();
  return (
    <Text
      role="heading"
      variant="caption"
      color="textSecondary"
      align="center"
      style={styles.separator}
    >
      {joinLabels([formatDay(time), formatTime(time)])}
    </Text>
  );
}

type MessageListProps = Pick<Chat, "rows" | "query"> & {
  peer: Schemas["UserSummary"];
  onBlocked: () => void;
};

export function MessageList({ rows, query, peer, onBlocked }: MessageListProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const isAtEndRef = useRef(true);
  const scrollOffsetRef = useRef(0);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  const [menu, setMenu] = useState<{ content: MessageContent; isOpen: boolean } | null>(null);
  const [openPhoto, setOpenPhoto] = useState<PhotoSource | null>(null);
  const openMenu = (content: MessageContent) => setMenu({ content, isOpen: true });

  // A received message leaves a reader of older history in place; writing one does not.
  const lastUnsentId = rows.at(-1)?.unsentItem?.id;
  useEffect(() => {
    if (lastUnsentId) void listRef.current?.scrollToEnd({ animated: true });
  }, [lastUnsentId]);

  const handleScroll: ScrollViewProps["onScroll"] = ({ nativeEvent }) => {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    const endDistance = contentSize.height - contentOffset.y - layoutMeasurement.height;
    // `endDistance` also grows when the list shrinks, so only scrolling up leaves the end.
    if (endDistance <= MAX_END_DISTANCE_POINTS) isAtEndRef.current = true;
    else if (contentOffset.y < scrollOffsetRef.current) isAtEndRef.current = false;
    scrollOffsetRef.current = contentOffset.y;
    setIsFarFromEnd(endDistance > layoutMeasurement.height);
  };

  // The keyboard shrinks the list by more than `autoscrollToBottomThreshold`.
  function keepEndVisible() {
    if (isAtEndRef.current) void listRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <View style={styles.container} onLayout={keepEndVisible}>
      <FlashList
        ref={listRef}
        data={insertSeparators(rows, query.hasNextPage)}
        keyExtractor={({ id }) => id}
        getItemType={getItemType}
        renderItem={({ item }) =>
          "separatorTime" in item ? (
            <Separator time={item.separatorTime} />
          ) : (
            <MessageRow
              {...item}
              peerName={peer.displayName}
              onOpenMenu={openMenu}
              onOpenPhoto={setOpenPhoto}
            />
          )
        }
        maintainVisibleContentPosition={scrollAnchoring}
        onStartReached={query.loadMore}
        onStartReachedThreshold={1}
        onScroll={handleScroll}
        ListHeaderComponent={<PageFooter query={query} />}
        ListHeaderComponentStyle={styles.header}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isFarFromEnd && (
        <IconButton
          variant="floating"
          icon="arrowDown"
          label={t("messages.chat.scrollToLatest")}
          style={styles.scrollButton}
          onPress={() => listRef.current?.scrollToEnd({ animated: true })}
        />
      )}
      {menu && (
        <MessageMenu
          {...menu}
          peer={peer}
          onClose={() => setMenu({ ...menu, isOpen: false })}
          onOpenPhoto={setOpenPhoto}
          onBlocked={onBlocked}
        />
      )}
      {openPhoto && <PhotoViewer photos={[openPhoto]} onClose={() => setOpenPhoto(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // The height stays the same when the last page removes the spinner.
  header: { minHeight: 60 },
  separator: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  content: { paddingBottom: spacing.sm },
  scrollButton: { position: "absolute", right: screenPadding, bottom: spacing.md },
});
