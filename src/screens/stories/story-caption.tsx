import { ScrollView, StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { GeckoTagChip } from "@/components/geckos/gecko-tag-chip";
import { ModerationBadge } from "@/components/safety/moderation-badge";
import { Text } from "@/components/ui/text";
import { screenPadding, spacing } from "@/constants/theme";
import { countCharacters } from "@/utils/text";

/** Longer captions are set in body text. */
const HEADLINE_MAX_LENGTH = 90;

type StoryCaptionProps = { story: Schemas["Story"]; onScroll: () => void };

export function StoryCaption({ story, onScroll }: StoryCaptionProps) {
  const variant = countCharacters(story.text) > HEADLINE_MAX_LENGTH ? "body" : "title";

  return (
    <ScrollView
      tabIndex={0}
      onScrollBeginDrag={() => onScroll()}
      style={styles.caption}
      contentContainerStyle={styles.content}
    >
      <ModerationBadge state={story} />
      {story.text ? (
        <Text variant={variant} color="onPhoto">
          {story.text}
        </Text>
      ) : null}
      {story.geckos.length > 0 && (
        <View style={styles.tags}>
          {story.geckos.map((gecko) => (
            <GeckoTagChip key={gecko.id} gecko={gecko} />
          ))}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  caption: { position: "absolute", left: 0, right: 0, bottom: 0, maxHeight: "40%" },
  content: { alignItems: "flex-start", gap: spacing.sm, padding: screenPadding },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
