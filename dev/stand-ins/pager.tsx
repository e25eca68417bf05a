import { View } from "react-native";

import type { PagerProps } from "@/platform/view-types";

/** Shows the selected page, without the swipe gesture. */
export function Pager({ pageIndex, style, children }: PagerProps) {
  return <View style={style}>{children[pageIndex]}</View>;
}
