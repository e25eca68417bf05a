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
import { DeliveryMark } from "./message-status";

const MAX_END_DISTANCE_POINTS = 40;
const scrollAnchoring = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

function getRowType(row: ChatRow) {
  if (row.type !== "message") return row.type;
  return (row.message ?? row.unsentItem.operation.payload).photo ? "photo" : "text";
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
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const isAtEndRef = useRef(true);
  const scrollOffsetRef = useRef(0);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  const [menu, setMenu] = useState<{ content: MessageContent; isOpen: boolean } | null>(null);
  const [openPhoto, setOpenPhoto] = useState<PhotoSource | null>(null);
  const openMenu = (content: MessageContent) => setMenu({ content, isOpen: true });

  // A received message leaves a reader of older history in place; writing one does not.
  const lastRow = rows.at(-1);
  const lastUnsentId = lastRow?.type === "message" ? lastRow.unsentItem?.id : undefined;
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
    // FlashList reports the start once, and not again when a fast scroll stays there as a page arrives.
    if (contentOffset.y <= 0) query.loadMore();
  };

  // The keyboard shrinks the list by more than `autoscrollToBottomThreshold`.
  function keepEndVisible() {
    if (isAtEndRef.current) void listRef.current?.scrollToEnd({ animated: false });
  }

  function renderRow({ item: row }: { item: ChatRow }) {
    if (row.type === "separator") return <Separator time={row.time} />;
    if (row.type === "mark") return <DeliveryMark readAt={row.readAt} />;
    return (
      <MessageRow
        {...row}
        peerName={peer.displayName}
        onOpenMenu={openMenu}
        onOpenPhoto={setOpenPhoto}
      />
    );
  }

  return (
    <View style={styles.container} onLayout={keepEndVisible}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={getRowType}
        renderItem={renderRow}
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
