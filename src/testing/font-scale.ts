import { Dimensions } from "react-native";

/** Sets the system's font scale for the current test. Call it before rendering. */
export function setFontScale(fontScale: number): void {
  Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } });
}
