import { Platform } from "react-native";

/** From iOS 26, the system draws header backgrounds and button capsules itself. */
export const hasLiquidGlass = Platform.OS === "ios" && Number.parseInt(Platform.Version, 10) >= 26;
