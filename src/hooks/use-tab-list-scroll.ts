import type { FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useHeaderHeight } from "expo-router/react-navigation";
import { useRef } from "react";
import { Platform } from "react-native";

/** For the list of a tab's root screen. Pressing the active tab also scrolls it to the top. */
export function useTabListScroll<Item>() {
  const listRef = useRef<FlashListRef<Item>>(null);
  const headerHeight = useHeaderHeight();
  // On iOS the list runs under the large-title header, so its top is a negative offset.
  const topInset = Platform.OS === "ios" ? headerHeight : 0;

  // Not animated: FlashList corrects the offset as it measures the rows that an animation passes,
  // and that correction cancels the animation.
  function scrollToTop() {
    listRef.current?.scrollToOffset({ offset: -topInset, animated: false });
  }

  useScrollToTop({ current: { scrollToTop } });

  return { listRef, topInset, scrollToTop };
}
