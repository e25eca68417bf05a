import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { RichText } from "@/components/posts/rich-text";
import { Pressable } from "@/components/ui/pressable";
import { radii } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";
import { tokenizeText } from "@/utils/rich-text";

type MessageBubbleProps = {
  text: string;
  mentions?: Schemas["Mention"][];
  isOwn: boolean;
  spokenLabel: string;
  onPress: () => void;
  onLongPress: () => void;
};

export function MessageBubble({
  text,
  mentions,
  isOwn,
  spokenLabel,
  onPress,
  onLongPress,
}: MessageBubbleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isOwn ? "onAccent" : "text";
  const hasLinks = tokenizeText(text).some(({ type }) => type !== "text");

  // A screen reader cannot reach links inside a button, so the text then offers the menu itself.
  const accessibilityProps = hasLinks
    ? ({ accessible: false, role: "none" } as const)
    : { "aria-label": spokenLabel, accessibilityHint: t("messages.chat.messageOptions") };

  return (
    <Pressable
      {...accessibilityProps}
      feedback="subtle"
      hitSlop={3}
      style={[styles.bubble, isOwn ? styles.ownBubble : styles.peerBubble]}
      onPress={onPress}
      onLongPress={onLongPress}
    >
      <RichText
        text={text}
        mentions={mentions}
        color={color}
        linkProps={{ color, style: styles.link, onLongPress }}
        accessibilityActions={[{ name: "longpress", label: t("common.more") }]}
        onAccessibilityAction={onPress}
      />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: { paddingHorizontal: 14, paddingVertical: 9, borderRadius: radii.card },
  ownBubble: { borderBottomRightRadius: 6, backgroundColor: colors.accent },
  peerBubble: { borderBottomLeftRadius: 6, backgroundColor: colors.surfaceMuted },
  link: { textDecorationLine: "underline" },
}));
