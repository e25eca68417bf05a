import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const CLOSE_DISTANCE = 120;

export function SwipeToClose({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  const offsetY = useSharedValue(0);
  const pan = usePanGesture({
    activeOffsetY: 16,
    // Horizontal swipes belong to the pager.
    failOffsetX: [-16, 16],
    onUpdate: ({ translationY }) => offsetY.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) => {
      if (translationY > CLOSE_DISTANCE) scheduleOnRN(onClose);
      else offsetY.set(withTiming(0));
    },
  });
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={[styles.fill, offsetStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
