import "@expo/metro-runtime";

import { maybeCompleteAuthSession } from "expo-web-browser";

import { registerApp } from "@/register-app";
import { useDisplayPreferences } from "@/state/display-preferences";

import { isDesktopWindow, showPhoneFrame } from "./phone-frame";
import { restorePhotoFiles } from "./stand-ins/photo-files";
import { previewServices } from "./stand-ins/preview-services";

async function startPreview() {
  // The sign-in popup only hands its URL back to the window that opened it.
  if (window.opener && maybeCompleteAuthSession().type === "success") return;
  if (isDesktopWindow()) return showPhoneFrame();

  window.addEventListener("storage", () => useDisplayPreferences.persist.rehydrate());
  await restorePhotoFiles();
  registerApp(previewServices);
}

void startPreview();
