import { router, Stack } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { NotFoundState } from "@/components/ui/error-state";
import { OfflineBar } from "@/components/ui/offline-bar";
import { QueryFallback } from "@/components/ui/query-state";
import { InputBarScreen } from "@/components/ui/screen";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { radii, screenPadding, spacing } from "@/constants/theme";
import { useChat, type Chat } from "@/hooks/messages/use-chat";
import type { SubjectParams } from "@/hooks/messages/use-chat-subject";

import { ChatComposer } from "./chat-composer";
import { ChatHeader } from "./chat-header";
import { MessageList } from "./message-list";

const leaveChat = () => router.dismissTo("/messages");

function ChatSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width="62%" height={60} radius={radii.card} />
      <Skeleton width="48%" height={39} radius={radii.card} style={styles.ownSkeleton} />
      <Skeleton width="40%" height={39} radius={radii.card} />
      <Skeleton width="70%" height={60} radius={radii.card} style={styles.ownSkeleton} />
    </SkeletonGroup>
  );
}

function ChatPlaceholder({ peer, hasHistory, query }: Chat) {
  const { t } = useTranslation();
  if (peer && hasHistory) {
    return (
      <EmptyState
        icon="comment"
        title={t("messages.chat.emptyTitle", { name: peer.displayName })}
        message={t("messages.chat.emptyMessage")}
      />
    );
  }
  return (
    <QueryFallback
      error={query.error}
      isPaused={query.isPaused}
      onRetry={query.retry}
      skeleton={<ChatSkeleton />}
      notFound={
        <NotFoundState
          icon="block"
          title={t("messages.chat.unavailableTitle")}
          message={t("messages.chat.unavailableMessage")}
        />
      }
    />
  );
}

export function ChatScreen({ peerId, ...subjectParams }: SubjectParams & { peerId: string }) {
  const chat = useChat(peerId);
  const { peer, rows, query } = chat;

  return (
    <InputBarScreen>
      {peer ? (
        <ChatHeader peer={peer} onBlocked={leaveChat} />
      ) : (
        <Stack.Screen options={{ headerTitle: "", headerRight: undefined }} />
      )}
      <OfflineBar />
      {peer && rows.length > 0 ? (
        <MessageList rows={rows} query={query} peer={peer} onBlocked={leaveChat} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.placeholder}>
          <ChatPlaceholder {...chat} />
        </ScrollView>
      )}
      {peer && <ChatComposer recipient={peer} {...subjectParams} />}
    </InputBarScreen>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1 },
  skeleton: { flexGrow: 1, justifyContent: "flex-end", gap: spacing.sm, padding: screenPadding },
  ownSkeleton: { alignSelf: "flex-end" },
});
