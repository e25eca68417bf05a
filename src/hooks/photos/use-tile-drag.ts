import { useWindowDimensions } from "react-native";
import Animated, {
  clamp,
  scrollTo,
  useAnimatedRef,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
} from "react-native-reanimated";

import { getAutoScrollSpeed, type TileDrag } from "@/utils/tile-drag";

/** Holds the drag of a row as wide as the window, and scrolls the row while the drag is at an edge. */
export function useTileDrag(contentWidth: number) {
  const windowWidth = useWindowDimensions().width;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const startOffset = useSharedValue(0);
  const drag = useSharedValue<TileDrag | null>(null);

  const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const current = drag.get();
    if (!current) return;
    const step = getAutoScrollSpeed(current, windowWidth) * (timeSincePreviousFrame ?? 0);
    if (step === 0) return;

    // Scroll events arrive a frame late, so the offset is derived from the drag.
    const maxOffset = Math.max(contentWidth - windowWidth, 0);
    const offset = clamp(startOffset.get() + current.scrollDistance + step, 0, maxOffset);
    scrollTo(scrollRef, offset, 0, false);
    drag.set({ ...current, scrollDistance: offset - startOffset.get() });
  }, false);

  function startAutoScroll() {
    startOffset.set(scrollOffset.get());
    autoScroll.setActive(true);
  }

  function endDrag() {
    autoScroll.setActive(false);
    drag.set(null);
  }

  return { scrollRef, drag, startAutoScroll, endDrag };
}
