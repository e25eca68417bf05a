import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { PhotoSource } from "@/api/photo-source";

import { Photo } from "./photo";

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;

type ZoomablePhotoProps = {
  photo: PhotoSource;
  label: string;
  onZoomChange: (isZoomed: boolean) => void;
  onDismiss: () => void;
};

/** Pinch or double-tap to zoom. A drag pans a zoomed photo, and otherwise dismisses it. */
export function ZoomablePhoto({ photo, label, onZoomChange, onDismiss }: ZoomablePhotoProps) {
  const { width, height } = useWindowDimensions();
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const photoHeight = Math.min(height, (width * (photo.height ?? 1)) / (photo.width ?? 1));

  function updateIsZoomed(nextIsZoomed: boolean) {
    setIsZoomed(nextIsZoomed);
    onZoomChange(nextIsZoomed);
  }

  /** Animates to `targetScale`, with the photo's edges kept outside the window's. */
  function animateToScale(targetScale: number) {
    "worklet";
    const maxOffsetX = (width * (targetScale - 1)) / 2;
    const maxOffsetY = Math.max(0, (photoHeight * targetScale - height) / 2);
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clamp(offsetX.get(), -maxOffsetX, maxOffsetX)));
    offsetY.set(withTiming(clamp(offsetY.get(), -maxOffsetY, maxOffsetY)));
    scheduleOnRN(updateIsZoomed, targetScale > 1);
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => scale.set(scale.get() * scaleChange),
    onDeactivate: () => animateToScale(clamp(scale.get(), 1, MAX_SCALE)),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: () => animateToScale(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE),
  });
  const zoomedPan = usePanGesture({
    enabled: isZoomed,
    onUpdate: ({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    },
    onDeactivate: () => animateToScale(clamp(scale.get(), 1, MAX_SCALE)),
  });
  const dismissPan = usePanGesture({
    enabled: !isZoomed,
    maxPointers: 1,
    activeOffsetY: [-16, 16],
    // Horizontal swipes belong to the pager.
    failOffsetX: [-16, 16],
    onUpdate: ({ translationY }) => offsetY.set(translationY),
    onDeactivate: ({ translationY }) => {
      if (Math.abs(translationY) > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else offsetY.set(withTiming(0));
    },
  });
  const gesture = useSimultaneousGestures(pinch, doubleTap, zoomedPan, dismissPan);

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, transformStyle]}>
          <Photo
            photo={photo}
            size={isZoomed ? "large" : "medium"}
            contentFit="contain"
            label={label}
            style={styles.photo}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  photo: { flex: 1, backgroundColor: "transparent", pointerEvents: "none" },
});
