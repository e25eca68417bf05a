import { ScrollView, StyleSheet } from "react-native";

import type { Schemas } from "@/api/types";
import { PostTags } from "@/components/posts/post-tags";
import { RichText } from "@/components/posts/rich-text";
import { ModerationBadge } from "@/components/safety/moderation-badge";
import { screenPadding, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { countCharacters } from "@/utils/text";

/** Longer captions are set in body text. */
const HEADLINE_MAX_LENGTH = 90;
/** The accent colour has too little contrast over a photo. */
const LINK_PROPS = {
  color: "onPhoto",
  weight: undefined,
  style: { textDecorationLine: "underline" },
} as const;

type StoryCaptionProps = { story: Schemas["Story"]; onScroll: () => void };

export function StoryCaption({ story, onScroll }: StoryCaptionProps) {
  const { colors } = useTheme();
  const variant = countCharacters(story.text) > HEADLINE_MAX_LENGTH ? "body" : "title";

  return (
    <ScrollView
      tabIndex={0}
      onScrollBeginDrag={() => onScroll()}
      // A long caption reaches above the dark part of the scrim.
      style={[styles.caption, variant === "body" && { backgroundColor: colors.photoOverlay }]}
      contentContainerStyle={styles.content}
    >
      <ModerationBadge state={story} />
      {story.text !== "" && (
        <RichText
          variant={variant}
          color="onPhoto"
          text={story.text}
          mentions={story.mentions}
          linkProps={LINK_PROPS}
        />
      )}
      <PostTags geckos={story.geckos} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  caption: { position: "absolute", left: 0, right: 0, bottom: 0, maxHeight: "40%" },
  content: { gap: spacing.sm, padding: screenPadding },
});
