import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import type { Schemas } from "@/api/types";
import { Badge } from "@/components/ui/badge";
import { Photo } from "@/components/ui/photo";
import { Pressable } from "@/components/ui/pressable";
import { radii, spacing } from "@/constants/theme";

const SPOKEN_TEXT_LENGTH = 120;
const CELL_PADDING = 2;

type PostThumbnailProps = { post: Schemas["Post"]; style?: StyleProp<ViewStyle> };

/** A square grid cell that fills its column, with half the gutter around it. */
export const PostThumbnail = memo(function PostThumbnail({ post, style }: PostThumbnailProps) {
  const { t } = useTranslation();
  const [photo] = post.photos;
  const summary = photo?.description || [...post.text].slice(0, SPOKEN_TEXT_LENGTH).join("");
  const labelParts = [
    t("posts.byAuthor", { name: post.author.displayName }),
    post.photos.length > 1 && t("posts.photoCount", { count: post.photos.length }),
    summary,
  ];

  return (
    <Pressable
      feedback="subtle"
      aria-label={labelParts.filter(Boolean).join(", ")}
      style={[styles.cell, style]}
      onPress={() => router.push(`/posts/${post.id}`)}
    >
      <Photo photo={photo} style={styles.photo}>
        {post.photos.length > 1 && (
          <Badge
            tone="overlay"
            icon="copy"
            label={String(post.photos.length)}
            style={styles.badge}
          />
        )}
      </Photo>
    </Pressable>
  );
});

/** Three columns in a plain view, for a few posts. A long list uses `PostThumbnail` as its cell. */
export function PostGrid({ posts }: { posts: readonly Schemas["Post"][] }) {
  return (
    <View style={styles.grid}>
      {posts.map((post) => (
        <PostThumbnail key={post.id} post={post} style={styles.column} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -CELL_PADDING },
  column: { width: "33.33%" },
  cell: { padding: CELL_PADDING },
  photo: { aspectRatio: 1, borderRadius: radii.small },
  badge: { position: "absolute", top: spacing.xs + 2, right: spacing.xs + 2 },
});
