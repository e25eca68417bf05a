import { nativeLocation } from "@/platform/native/location";
import type { PlatformServices } from "@/platform/platform-services";

import { showConfirmation } from "./confirmation-dialog";
import { DatePicker } from "./date-picker";
import { pickDocument, previewPrinting, previewSharing } from "./documents";
import { HighlightedTextInput } from "./highlighted-text-input";
import { previewMap } from "./map-view";
import { previewNavigation } from "./navigation";
import { previewNotifications } from "./notifications";
import { Pager } from "./pager";
import { previewPhotoFiles } from "./photo-files";

const TOKEN_KEY = "crestkin.token";
const UNREVOKED_TOKENS_KEY = "crestkin.unrevoked-tokens";

function subscribeToConnectivity(listener: (isConnected: boolean) => void) {
  const controller = new AbortController();
  const reportState = () => listener(navigator.onLine);
  window.addEventListener("online", reportState, { signal: controller.signal });
  window.addEventListener("offline", reportState, { signal: controller.signal });
  reportState();
  return () => controller.abort();
}

export const previewServices: PlatformServices = {
  tokenStore: {
    getToken: async () => localStorage.getItem(TOKEN_KEY),
    setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    getUnrevokedTokens: async () => JSON.parse(localStorage.getItem(UNREVOKED_TOKENS_KEY) ?? "[]"),
    setUnrevokedTokens: async (tokens) =>
      localStorage.setItem(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens)),
  },
  photoFiles: previewPhotoFiles,
  // The preview has no camera, so it shows the path for a denied permission.
  camera: { getPermission: async () => "blocked", requestPermission: async () => "blocked" },
  location: nativeLocation,
  notifications: previewNotifications,
  sharing: previewSharing,
  printing: previewPrinting,
  pickDocument,
  openSystemSettings: async () => undefined,
  clearCaches: async () => undefined,
  setColorScheme: () => undefined,
  subscribeToConnectivity,
  // A browser does not reveal it.
  isScreenReaderEnabled: async () => false,
  reportError: console.error,
  showConfirmation,
  navigation: previewNavigation,
  HighlightedTextInput,
  Pager,
  DatePicker,
  map: previewMap,
};
