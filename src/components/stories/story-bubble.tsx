import type { ComponentProps } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { radii, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";

export const BUBBLE_SIZE = 66;
const AVATAR_SIZE = 56;

type StoryRing = "none" | "unseen" | "seen" | "pending" | "failed";

type StoryBubbleProps = {
  user: ComponentProps<typeof Avatar>["user"];
  ring: StoryRing;
  caption: string;
  /** Defaults to `caption`. */
  label?: string;
  onPress: () => void;
};

export function StoryBubble({ user, ring, caption, label = caption, onPress }: StoryBubbleProps) {
  const styles = useStyles();
  const captionColor = ring === "seen" ? "textSecondary" : "text";

  return (
    <Pressable aria-label={label} onPress={onPress} style={styles.bubble}>
      <View style={[styles.ring, styles[ring]]}>
        <Avatar user={user} size={AVATAR_SIZE} />
      </View>
      <Text
        variant="caption"
        color={ring === "failed" ? "danger" : captionColor}
        numberOfLines={1}
        style={styles.caption}
      >
        {caption}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, fontScale, textScale }) => ({
  bubble: {
    alignItems: "center",
    gap: spacing.xs,
    width: (BUBBLE_SIZE + spacing.xs) * Math.max(1, fontScale * 0.85),
  },
  ring: {
    alignItems: "center",
    justifyContent: "center",
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    borderRadius: radii.pill,
  },
  none: {},
  unseen: { borderWidth: 2.5, borderColor: colors.highlight },
  seen: { borderWidth: 1.5, borderColor: colors.border },
  pending: { borderWidth: 2, borderStyle: "dashed", borderColor: colors.accent },
  failed: { borderWidth: 2, borderStyle: "dashed", borderColor: colors.danger },
  caption: { fontSize: 12 * textScale },
}));
