import type { ReactNode } from "react";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { playHaptic } from "@/utils/haptics";
import { getDropIndex, type TileDrag } from "@/utils/tile-drag";

export const DRAG_DELAY_MS = 300;

type DraggableTileProps = {
  index: number;
  tileCount: number;
  /** A tile's width and the gap after it. */
  stride: number;
  /** Shared by the row's tiles, so that the others can make room. */
  drag: SharedValue<TileDrag | null>;
  onLift: () => void;
  onDrop: (fromIndex: number, toIndex: number) => void;
  children: ReactNode;
};

/** One of a row of equal tiles. A long press lifts it, and it can then be dragged sideways. */
export function DraggableTile({
  index,
  tileCount,
  stride,
  drag,
  onLift,
  onDrop,
  children,
}: DraggableTileProps) {
  const pan = usePanGesture({
    enabled: tileCount > 1,
    activateAfterLongPress: DRAG_DELAY_MS,
    onActivate: ({ absoluteX }) => {
      drag.set({ fromIndex: index, translationX: 0, pointerX: absoluteX, scrollDistance: 0 });
      scheduleOnRN(playHaptic, "selection");
      scheduleOnRN(onLift);
    },
    onUpdate: ({ translationX, absoluteX }) => {
      const current = drag.get();
      if (current) drag.set({ ...current, translationX, pointerX: absoluteX });
    },
    onDeactivate: ({ canceled }) => {
      const current = drag.get();
      const toIndex = current && !canceled ? getDropIndex(current, stride, tileCount) : index;
      scheduleOnRN(onDrop, index, toIndex);
    },
  });

  const style = useAnimatedStyle(() => {
    const current = drag.get();
    if (!current) return { zIndex: 0, transform: [{ translateX: 0 }, { scale: 1 }] };
    const { fromIndex, translationX, scrollDistance } = current;
    if (index === fromIndex) {
      const translateX = translationX + scrollDistance;
      return { zIndex: 1, transform: [{ translateX }, { scale: 0.94 }] };
    }
    const toIndex = getDropIndex(current, stride, tileCount);
    const isPassed = index >= Math.min(fromIndex, toIndex) && index <= Math.max(fromIndex, toIndex);
    const offset = isPassed ? Math.sign(fromIndex - toIndex) * stride : 0;
    return {
      zIndex: 0,
      transform: [{ translateX: withTiming(offset, { duration: 150 }) }, { scale: 1 }],
    };
  });

  return (
    <GestureDetector gesture={pan} touchAction="pan-x">
      <Animated.View style={style}>{children}</Animated.View>
    </GestureDetector>
  );
}
