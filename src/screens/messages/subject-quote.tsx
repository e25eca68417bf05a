import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schemas } from "@/api/types";
import { Photo } from "@/components/ui/photo";
import { Text } from "@/components/ui/text";
import { radii, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";

type SubjectQuoteProps = { subject: Schemas["MessageSubject"]; trailing?: ReactNode };

/** The gecko or story that a message is about. */
export function SubjectQuote({ subject: { type, preview }, trailing }: SubjectQuoteProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStory = type === "story";

  return (
    <View style={styles.quote}>
      {preview && (
        <Photo photo={preview.photo} style={[styles.photo, isStory && styles.storyPhoto]} />
      )}
      <View style={[styles.lines, !preview && styles.linesWithoutPhoto]}>
        <Text variant="footnote" color="textSecondary">
          {t(`messages.subject.${type}`)}
        </Text>
        {preview?.title ? (
          <Text variant={isStory ? "caption" : "cardTitle"} numberOfLines={2}>
            {preview.title}
          </Text>
        ) : null}
        {!preview && (
          <Text variant="caption">
            {t(isStory ? "messages.subject.storyUnavailable" : "messages.subject.geckoUnavailable")}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  quote: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: 6,
    borderRadius: radii.medium + 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  photo: { width: 46, height: 46, borderRadius: radii.small },
  storyPhoto: { height: 64 },
  lines: { flexGrow: 1, flexShrink: 1, paddingRight: spacing.sm },
  linesWithoutPhoto: { paddingLeft: spacing.sm },
}));
