import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const CLOSE_DISTANCE = 120;
/** In points per second. A flick closes the viewer before it covers CLOSE_DISTANCE. */
const CLOSE_VELOCITY = 800;

export function SwipeToClose({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  const offsetY = useSharedValue(0);
  const pan = usePanGesture({
    activeOffsetY: 16,
    // Horizontal swipes belong to the pager.
    failOffsetX: [-16, 16],
    onUpdate: ({ translationY }) => offsetY.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      const shouldClose = translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY;
      if (shouldClose && !canceled) scheduleOnRN(onClose);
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
