import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PhotoScrim } from "@/components/ui/photo";
import { InputBarScreen } from "@/components/ui/screen";
import { radii, spacing } from "@/constants/theme";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useStoryPlayback, type StoryPlaybackOptions } from "@/hooks/stories/use-story-playback";
import { createStyles, useTheme } from "@/hooks/use-theme";

import { StoryCaption } from "./story-caption";
import { StoryHeader } from "./story-header";
import { PreloadedPhoto, StoryPhoto } from "./story-photo";
import { StoryProgress } from "./story-progress";
import { StoryReply } from "./story-reply";

const HOLD_DELAY_MS = 200;

export function StoryPage({ onClose, ...options }: StoryPlaybackOptions & { onClose: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { userId } = useUserSession();
  const playback = useStoryPlayback(options);
  const { frame, frameKey, nextFrame } = playback;
  const { author, stories } = options.group;
  const isOwn = author.id === userId;
  if (!frame) return null;

  const holdProps = {
    role: "button",
    delayLongPress: HOLD_DELAY_MS,
    onLongPress: () => playback.setIsHeld(true),
    onPressOut: () => playback.setIsHeld(false),
  } as const;
  // A multiline input has no key that closes the keyboard, so a tap on the photo does.
  const dismissKeyboard = playback.isReplying ? () => Keyboard.dismiss() : undefined;

  return (
    <InputBarScreen>
      <View
        style={[
          styles.frame,
          { marginTop: insets.top, marginBottom: isOwn ? insets.bottom : spacing.sm },
        ]}
      >
        <View style={styles.tapAreas}>
          <Pressable
            {...holdProps}
            aria-label={t("ui.previousPhoto")}
            onPress={dismissKeyboard ?? playback.showPreviousFrame}
            style={styles.previousArea}
          />
          <Pressable
            {...holdProps}
            aria-label={t("ui.nextPhoto")}
            onPress={dismissKeyboard ?? playback.showNextFrame}
            style={styles.nextArea}
          />
        </View>
        {nextFrame && <PreloadedPhoto photo={nextFrame.photo} />}
        <StoryPhoto key={frameKey} photo={frame.photo} onLoad={playback.handlePhotoLoad} />
        <View style={[styles.overlay, playback.isHeld && styles.hidden]}>
          {frame.story.text ? <PhotoScrim /> : null}
          <LinearGradient colors={[colors.photoOverlay, "transparent"]} style={styles.topScrim} />
          <View style={styles.header}>
            <StoryProgress
              key={playback.timerKey}
              frameCount={playback.frameCount}
              frameIndex={playback.frameIndex}
              isRunning={playback.isRunning}
              onFinish={playback.showNextFrame}
            />
            <StoryHeader
              author={author}
              story={frame.story}
              isOnlyStory={stories.length === 1}
              isPaused={playback.isPaused}
              onPausedChange={playback.setIsPaused}
              onClose={onClose}
            />
          </View>
          <StoryCaption story={frame.story} onScroll={() => playback.setIsPaused(true)} />
        </View>
      </View>
      {!isOwn && (
        <StoryReply author={author} frame={frame} onReplyingChange={playback.setIsReplying} />
      )}
    </InputBarScreen>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  frame: { flex: 1, overflow: "hidden", borderRadius: radii.card, backgroundColor: colors.surface },
  tapAreas: { ...StyleSheet.absoluteFill, flexDirection: "row" },
  previousArea: { flex: 1 },
  nextArea: { flex: 2 },
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: "box-none" },
  hidden: { opacity: 0 },
  topScrim: {
    ...StyleSheet.absoluteFill,
    bottom: isLargeText ? "55%" : "75%",
    pointerEvents: "none",
  },
  header: { position: "absolute", left: 0, right: 0, top: 10, gap: spacing.xs },
}));
