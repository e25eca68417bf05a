import { router, type Href } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Text, type TextProps } from "@/components/ui/text";
import { foldText, tokenizeText, type TextToken } from "@/utils/rich-text";

type RichTextProps = TextProps & {
  text: string;
  /** The server's resolution of the handles. Without it, a mention links by its handle. */
  mentions?: readonly Schemas["Mention"][];
  /** Folds a long text behind "more". */
  isFoldable?: boolean;
};

function getTokenHref(token: TextToken, mentions: RichTextProps["mentions"]): Href | undefined {
  if (token.type === "text") return undefined;
  if (token.type === "hashtag") return { pathname: "/hashtags/[tag]", params: { tag: token.tag } };
  const id = mentions
    ? mentions.find(({ handle }) => handle === token.handle.toLowerCase())?.userId
    : `@${token.handle}`;
  return id ? `/keepers/${id}` : undefined;
}

/** A user's text with tappable mentions and hashtags. */
export function RichText({ text, mentions, isFoldable = false, ...props }: RichTextProps) {
  const { t } = useTranslation();
  // Holds the text, not a flag, so that a recycled list row starts folded again.
  const [expandedText, setExpandedText] = useState<string>();
  const foldedTokens = isFoldable && expandedText !== text ? foldText(text) : null;

  return (
    <Text {...props}>
      {(foldedTokens ?? tokenizeText(text)).map((token, index) => {
        const href = getTokenHref(token, mentions);
        if (!href) return token.text;
        return (
          <Text
            key={index}
            role="link"
            color="accent"
            weight="semibold"
            onPress={() => router.push(href)}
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
