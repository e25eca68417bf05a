import type { ReactNode } from "react";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { playHaptic } from "@/utils/haptics";

export const DRAG_DELAY_MS = 300;

/** The drag in progress, shared by a row's tiles so that the others can make room. */
export type TileDrag = { fromIndex: number; toIndex: number; translationX: number } | null;

type DraggableTileProps = {
  index: number;
  tileCount: number;
  /** A tile's width and the gap after it. */
  stride: number;
  drag: SharedValue<TileDrag>;
  onMove: (fromIndex: number, toIndex: number) => void;
  children: ReactNode;
};

/** One of a row of equal tiles. A long press lifts it, and it can then be dragged sideways. */
export function DraggableTile({
  index,
  tileCount,
  stride,
  drag,
  onMove,
  children,
}: DraggableTileProps) {
  const pan = usePanGesture({
    enabled: tileCount > 1,
    activateAfterLongPress: DRAG_DELAY_MS,
    onActivate: () => {
      drag.set({ fromIndex: index, toIndex: index, translationX: 0 });
      scheduleOnRN(playHaptic, "selection");
    },
    onUpdate: ({ translationX }) => {
      const toIndex = clamp(index + Math.round(translationX / stride), 0, tileCount - 1);
      drag.set({ fromIndex: index, toIndex, translationX });
    },
    onDeactivate: ({ canceled }) => {
      scheduleOnRN(onMove, index, canceled ? index : (drag.get()?.toIndex ?? index));
    },
  });

  const style = useAnimatedStyle(() => {
    const current = drag.get();
    if (!current) return { zIndex: 0, transform: [{ translateX: 0 }, { scale: 1 }] };
    const { fromIndex, toIndex, translationX } = current;
    if (index === fromIndex) {
      return { zIndex: 1, transform: [{ translateX: translationX }, { scale: 0.94 }] };
    }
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
