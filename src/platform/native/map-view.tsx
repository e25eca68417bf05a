import Constants from "expo-constants";
import { Platform } from "react-native";

import type { MapService } from "../map-view-types";

export const nativeMap: MapService = {
  isAvailable: Platform.OS === "ios" || Constants.expoConfig?.extra?.hasGoogleMapsKey === true,
};
