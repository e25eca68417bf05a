import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from "react-native-gesture-handler";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { IconButton } from "@/components/ui/icon-button";
import { screenPadding, spacing } from "@/constants/theme";
import {
  clampViewport,
  getFitViewport,
  getInitialViewport,
  zoomViewport,
  type Size,
} from "@/utils/lineage/viewport";

const ZOOM_STEP = 1.5;
/** A fling travels as far as its release velocity would carry it in this time. */
const FLING_SECONDS = 0.12;
const PRESS_SUPPRESSION_TIMING = { duration: 150, reduceMotion: ReduceMotion.Never };

type ZoomableCanvasProps = {
  content: Size;
  frame: Size;
  /** The height in the content that starts in the middle of the frame. */
  focusY: number;
  /** `isPanning` is true just after a drag, whose release must not count as a press. */
  children: (isPanning: () => boolean) => ReactNode;
};

/** Pans and pinches its children. The buttons do the same for anyone who cannot pinch. */
export function ZoomableCanvas({ content, frame, focusY, children }: ZoomableCanvasProps) {
  const { t } = useTranslation();
  const viewport = useSharedValue(getInitialViewport(content, frame, focusY));
  const pressSuppression = useSharedValue(0);

  useEffect(() => {
    viewport.set(clampViewport(viewport.get(), content, frame));
  }, [viewport, content, frame]);

  function getMovedViewport(deltaX: number, deltaY: number) {
    "worklet";
    const { x, y, scale } = viewport.get();
    return clampViewport({ x: x + deltaX, y: y + deltaY, scale }, content, frame);
  }

  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => viewport.set(getMovedViewport(changeX, changeY)),
    onDeactivate: ({ velocityX, velocityY }) => {
      pressSuppression.set(1);
      pressSuppression.set(withTiming(0, PRESS_SUPPRESSION_TIMING));
      const target = getMovedViewport(velocityX * FLING_SECONDS, velocityY * FLING_SECONDS);
      viewport.set(withTiming(target, { easing: Easing.out(Easing.quad) }));
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const focus = { x: focalX, y: focalY };
      viewport.set(zoomViewport(viewport.get(), scaleChange, focus, content, frame));
    },
  });
  const gesture = useSimultaneousGestures(pan, pinch);

  const transformStyle = useAnimatedStyle(() => {
    const { x, y, scale } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function isPanning() {
    return pressSuppression.get() > 0;
  }

  function zoomAtCenter(factor: number) {
    const center = { x: frame.width / 2, y: frame.height / 2 };
    viewport.set(withTiming(zoomViewport(viewport.get(), factor, center, content, frame)));
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[styles.content, transformStyle]}>
            {children(isPanning)}
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <IconButton
          variant="floating"
          icon="add"
          label={t("lineage.zoomIn")}
          onPress={() => zoomAtCenter(ZOOM_STEP)}
        />
        <IconButton
          variant="floating"
          icon="minus"
          label={t("lineage.zoomOut")}
          onPress={() => zoomAtCenter(1 / ZOOM_STEP)}
        />
        <IconButton
          variant="floating"
          icon="expand"
          label={t("lineage.fitToScreen")}
          onPress={() => viewport.set(withTiming(getFitViewport(content, frame)))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { position: "absolute", left: 0, top: 0, transformOrigin: "top left" },
  controls: {
    position: "absolute",
    right: screenPadding,
    bottom: spacing.md,
    flexDirection: "row",
    gap: spacing.sm,
  },
});
