import { useEffectEvent, useLayoutEffect, useRef } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

import { useTabListScroll } from "@/hooks/use-tab-list-scroll";

const TOP_THRESHOLD = 40;

/** Brings the user's new post into view, and keeps a list at its top there when rows are added. */
export function useFeedScroll<Row>(firstRowKey: string | undefined, pendingPostCount: number) {
  const { listRef, topInset, scrollToTop } = useTabListScroll<Row>();
  const isAtTopRef = useRef(true);
  const previousRef = useRef({ firstRowKey, pendingPostCount });
  const returnToTop = useEffectEvent(scrollToTop);

  useLayoutEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { firstRowKey, pendingPostCount };
    const hasNewFirstRow =
      previous.firstRowKey !== undefined && previous.firstRowKey !== firstRowKey;
    if (pendingPostCount > previous.pendingPostCount || (hasNewFirstRow && isAtTopRef.current)) {
      // FlashList first scrolls to hold the old first row in place, which would hide the new ones.
      requestAnimationFrame(() => returnToTop());
    }
  }, [firstRowKey, pendingPostCount]);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    isAtTopRef.current = nativeEvent.contentOffset.y + topInset <= TOP_THRESHOLD;
  }

  return { listRef, topInset, scrollToTop, onScroll };
}
