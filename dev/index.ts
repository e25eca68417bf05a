import "@expo/metro-runtime";

import { maybeCompleteAuthSession } from "expo-web-browser";

import { registerApp } from "@/register-app";

import { addPhoneStyles, isDesktopWindow, showPhoneFrame } from "./phone-frame";
import { restorePhotoFiles } from "./stand-ins/photo-files";
import { previewServices } from "./stand-ins/preview-services";
import { syncPreferencesAcrossTabs } from "./sync-preferences";

async function startPreview() {
  // The sign-in popup only hands its URL back to the window that opened it.
  if (window.opener && maybeCompleteAuthSession().type === "success") return;
  if (isDesktopWindow()) return showPhoneFrame();

  addPhoneStyles();
  syncPreferencesAcrossTabs();
  await restorePhotoFiles();
  registerApp(previewServices);
}

void startPreview();
