import { useEffect, useImperativeHandle, type ReactNode, type Ref } from "react";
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

import type { Area } from "@/utils/lineage/tree-layout";
import { clampViewport, getAreaViewport, zoomViewport, type Size } from "@/utils/lineage/viewport";

/** A fling travels as far as its release velocity would carry it in this time. */
const FLING_SECONDS = 0.12;
const PRESS_SUPPRESSION_TIMING = { duration: 150, reduceMotion: ReduceMotion.Never };

export type ZoomableCanvasHandle = { showArea: (area: Area) => void };

type ZoomableCanvasProps = {
  ref: Ref<ZoomableCanvasHandle>;
  content: Size;
  frame: Size;
  initialArea: Area;
  /** `isPanning` is true just after a drag, whose release must not count as a press. */
  children: (isPanning: () => boolean) => ReactNode;
};

export function ZoomableCanvas({
  ref,
  content,
  frame,
  initialArea,
  children,
}: ZoomableCanvasProps) {
  const viewport = useSharedValue(getAreaViewport(initialArea, content, frame));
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

  useImperativeHandle(ref, () => ({
    showArea: (area) => viewport.set(withTiming(getAreaViewport(area, content, frame))),
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.content, transformStyle]}>
          {children(isPanning)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  content: { position: "absolute", left: 0, top: 0, transformOrigin: "top left" },
});
