import { router } from "expo-router";
import { openBrowserAsync } from "expo-web-browser";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Text, type TextProps } from "@/components/ui/text";
import { showToast } from "@/state/toast";
import { foldText, tokenizeText, type TextToken } from "@/utils/rich-text";

type RichTextProps = TextProps & {
  text: string;
  /** The server's resolution of the handles. Any other handle is plain text. */
  mentions?: readonly Schemas["Mention"][];
  /** Folds a long text behind "more". */
  isFoldable?: boolean;
  /** Applied to every link, over its defaults. */
  linkProps?: TextProps;
};

/** A user's text with tappable mentions, hashtags and web addresses. */
export function RichText({
  text,
  mentions = [],
  isFoldable = false,
  linkProps,
  ...props
}: RichTextProps) {
  const { t } = useTranslation();
  // Holds the text, not a flag, so that a recycled list row starts folded again.
  const [expandedText, setExpandedText] = useState<string>();
  const foldedTokens = isFoldable && expandedText !== text ? foldText(text) : null;

  function openUrl(url: string) {
    openBrowserAsync(url).catch(() => showToast(t("posts.linkFailed"), { tone: "error" }));
  }

  function getPressHandler(token: TextToken) {
    if (token.type === "text") return undefined;
    if (token.type === "url") return () => openUrl(token.url);
    if (token.type === "hashtag") {
      return () => router.push({ pathname: "/hashtags/[tag]", params: { tag: token.tag } });
    }
    const mention = mentions.find(({ handle }) => handle === token.handle.toLowerCase());
    return mention && (() => router.push(`/keepers/${mention.userId}`));
  }

  return (
    <Text {...props}>
      {(foldedTokens ?? tokenizeText(text)).map((token, index) => {
        const handlePress = getPressHandler(token);
        if (!handlePress) return token.text;
        return (
          <Text
            key={index}
            role="link"
            color="accent"
            weight="semibold"
            onPress={handlePress}
            {...linkProps}
          >
            {token.text}
          </Text>
        );
      })}
      {foldedTokens && (
        <>
          {"… "}
          <Text
            role="button"
            aria-label={t("posts.showFullText")}
            color="textSecondary"
            weight="semibold"
            onPress={() => setExpandedText(text)}
          >
            {t("posts.more")}
          </Text>
        </>
      )}
    </Text>
  );
}
