import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { Button } from "@/components/ui/button";
import { Photo } from "@/components/ui/photo";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";

type StoryPhotoProps = { photo: Schemas["PostPhoto"]; onLoad: () => void };

/** A landscape photo is shown whole; a square or portrait one fills the frame. */
export function StoryPhoto({ photo, onLoad }: StoryPhotoProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <View style={styles.error}>
        <Text align="center">{t("stories.photoError")}</Text>
        <Button label={t("common.retry")} onPress={() => setHasFailed(false)} />
      </View>
    );
  }
  return (
    <Photo
      photo={photo}
      size="large"
      priority="high"
      contentFit={photo.width > photo.height ? "contain" : "cover"}
      label={photo.description || t("ui.photo")}
      onLoad={() => onLoad()}
      onError={() => setHasFailed(true)}
      style={styles.photo}
    />
  );
}

/** Loads a photo into the image cache, under the key that `StoryPhoto` will ask for. */
export function PreloadedPhoto({ photo }: { photo: Schemas["PostPhoto"] }) {
  return <Photo photo={photo} size="large" priority="low" style={useStyles().preloaded} />;
}

const useStyles = createStyles(({ colors }) => ({
  photo: { ...StyleSheet.absoluteFill, backgroundColor: colors.surface, pointerEvents: "none" },
  preloaded: { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: "none" },
  error: {
    alignSelf: "center",
    gap: spacing.md,
    marginVertical: "auto",
    padding: spacing.xl,
    // Keeps Retry above a long caption.
    paddingBottom: 96,
  },
}));
