import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { QueueItemStatus } from "@/components/offline-queue/queue-item-status";
import { UploadProgressBar } from "@/components/photos/upload-progress-bar";
import { PostAuthor } from "@/components/posts/post-author";
import { postCardStyles } from "@/components/posts/post-card";
import { RichText } from "@/components/posts/rich-text";
import { Card } from "@/components/ui/card";
import { PhotoCarousel } from "@/components/ui/photo-carousel";
import { minTouchTarget, spacing } from "@/constants/theme";
import { useUploadProgress } from "@/hooks/photos/use-photo-upload";
import { useCurrentUser } from "@/hooks/session/use-current-user";
import { useRelativeTime } from "@/hooks/use-relative-time";
import { useIsOnline } from "@/hooks/use-is-online";
import { usePlatformServices } from "@/platform/platform-context";
import type { OperationItem } from "@/state/offline-queue/operation";

/** A queued post, laid out like its `PostCard` so that nothing jumps once it is sent. */
export const PendingPostCard = memo(function PendingPostCard({
  item,
}: {
  item: OperationItem<"createPost">;
}) {
  const time = useRelativeTime(item.createdAt);
  const { photoFiles } = usePlatformServices();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { text, photos } = item.operation.payload;
  const progress = useUploadProgress(photos.map(({ local }) => local));
  const photoSources = photos.map(({ local: { fileName, width, height }, description }) => ({
    uri: photoFiles.getFileUri(fileName),
    width,
    height,
    description,
  }));

  return (
    <Card role="article" isPadded={false} style={postCardStyles.card}>
      <PostAuthor author={user} details={[time]} style={postCardStyles.header} />
      <View>
        <PhotoCarousel photos={photoSources} />
        {item.status === "pending" && isOnline && (
          <UploadProgressBar fraction={progress ?? 0} style={styles.progress} />
        )}
      </View>
      <View style={[postCardStyles.actions, styles.status]}>
        <QueueItemStatus item={item} canDiscardPending />
      </View>
      {text !== "" && (
        <View style={postCardStyles.caption}>
          <RichText isFoldable text={text} />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  progress: { position: "absolute", left: 14, right: 14, bottom: 14 },
  status: { justifyContent: "center", minHeight: minTouchTarget, paddingVertical: spacing.xs },
});
