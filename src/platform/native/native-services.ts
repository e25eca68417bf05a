import { Image } from "expo-image";
import { AccessibilityInfo, Appearance, Linking } from "react-native";

import type { PlatformServices } from "../platform-services";
import { nativeCamera } from "./camera";
import { showConfirmation } from "./confirmation";
import { subscribeToConnectivity } from "./connectivity";
import { reportError } from "./crash-reporting";
import { DatePicker } from "./date-picker";
import { pickDocument } from "./document-picker";
import { HighlightedTextInput } from "./highlighted-text-input";
import { nativeLocation } from "./location";
import { nativeMap } from "./map-view";
import { nativeNavigation } from "./navigation";
import { nativeNotifications } from "./notifications";
import { Pager } from "./pager";
import { nativePhotoFiles } from "./photo-files";
import { nativePrinting } from "./printing";
import { nativeSharing } from "./sharing";
import { deleteTemporaryFiles } from "./temporary-files";
import { nativeTokenStore } from "./token-store";

export const nativeServices: PlatformServices = {
  tokenStore: nativeTokenStore,
  photoFiles: nativePhotoFiles,
  camera: nativeCamera,
  location: nativeLocation,
  notifications: nativeNotifications,
  sharing: nativeSharing,
  printing: nativePrinting,
  pickDocument,
  openSystemSettings: () => Linking.openSettings(),
  async clearCaches() {
    deleteTemporaryFiles();
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
  setColorScheme: (appearance) =>
    Appearance.setColorScheme(appearance === "system" ? "auto" : appearance),
  subscribeToConnectivity,
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  reportError,
  showConfirmation,
  navigation: nativeNavigation,
  HighlightedTextInput,
  Pager,
  DatePicker,
  map: nativeMap,
};
