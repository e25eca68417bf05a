import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { radii, spacing } from "@/constants/theme";
import { useFrameTimer } from "@/hooks/stories/use-frame-timer";
import { createStyles } from "@/hooks/use-theme";

type StoryProgressProps = {
  frameCount: number;
  frameIndex: number;
  isRunning: boolean;
  onFinish: () => void;
};

/** One bar for each frame. Mount it anew for each frame: it owns that frame's timer. */
export function StoryProgress({ frameCount, frameIndex, isRunning, onFinish }: StoryProgressProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const progress = useFrameTimer(isRunning, onFinish);
  const progressStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("ui.photoPosition", { position: frameIndex + 1, total: frameCount })}
      style={styles.row}
    >
      {Array.from({ length: frameCount }, (_, index) => (
        <View key={index} style={styles.track}>
          {index < frameIndex && <View style={styles.fill} />}
          {index === frameIndex && <Animated.View style={[styles.fill, progressStyle]} />}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: "row", gap: spacing.xs, paddingHorizontal: spacing.md },
  track: {
    flex: 1,
    height: 3,
    overflow: "hidden",
    borderRadius: radii.pill,
    backgroundColor: `${colors.onPhoto}59`,
  },
  fill: { flex: 1, transformOrigin: "left", backgroundColor: colors.onPhoto },
}));
