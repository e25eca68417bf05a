import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import PagerView from "react-native-pager-view";

import type { PagerProps } from "../view-types";

export function Pager({ pageIndex, onPageChange, isSwipeEnabled, style, children }: PagerProps) {
  const pagerRef = useRef<PagerView>(null);
  const selectedIndexRef = useRef(pageIndex);
  const [initialPageIndex] = useState(pageIndex);

  useEffect(() => {
    if (pageIndex === selectedIndexRef.current) return;
    selectedIndexRef.current = pageIndex;
    pagerRef.current?.setPage(pageIndex);
  }, [pageIndex]);

  return (
    <PagerView
      ref={pagerRef}
      style={style}
      initialPage={initialPageIndex}
      scrollEnabled={isSwipeEnabled ?? true}
      onPageSelected={({ nativeEvent: { position } }) => {
        if (position === selectedIndexRef.current) return;
        selectedIndexRef.current = position;
        onPageChange(position);
      }}
    >
      {children.map((page) => (
        <View key={page.key} collapsable={false}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}
