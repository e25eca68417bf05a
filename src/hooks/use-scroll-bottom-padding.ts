import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/constants/theme";

/** Bottom padding that keeps a scroll view's content clear of the tab bar and home indicator. */
export function useScrollBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  // On iOS, contentInsetAdjustmentBehavior="automatic" already adds the safe area.
  return spacing.xl + (Platform.OS === "ios" ? 0 : bottom);
}
