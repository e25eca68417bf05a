import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import type { Schemas } from "@/api/types";
import { Icon } from "@/components/ui/icon";
import { PhotoCarousel } from "@/components/ui/photo-carousel";
import { usePostActions } from "@/hooks/posts/use-post-actions";
import { useIsReadOnly } from "@/hooks/session/use-is-read-only";

type PostPhotosProps = { post: Schemas["Post"]; style?: StyleProp<ViewStyle> };

/** A tap opens the viewer and a double tap likes the post. */
export function PostPhotos({ post, style }: PostPhotosProps) {
  const isReadOnly = useIsReadOnly();
  const { setLiked } = usePostActions(post);
  const heartScale = useSharedValue(0);
  const heartStyle = useAnimatedStyle(() => ({
    opacity: Math.min(heartScale.get(), 1),
    transform: [{ scale: heartScale.get() }],
  }));

  function likePost() {
    heartScale.set(
      withSequence(
        withSpring(1, { duration: 300, dampingRatio: 0.55 }),
        withDelay(150, withTiming(0, { duration: 160 })),
      ),
    );
    if (!post.isLiked) setLiked(true);
  }

  return (
    <View>
      <PhotoCarousel
        photos={post.photos}
        style={style}
        onDoublePress={isReadOnly ? undefined : likePost}
      />
      <View style={styles.overlay}>
        <Animated.View style={heartStyle}>
          <Icon name="heartFilled" size={96} color="onPhoto" />
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
});
