import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from "expo-image-picker";

import type { PermissionService } from "../platform-services";
import { toPermissionState } from "./permission-state";

export const nativeCamera: PermissionService = {
  getPermission: async () => toPermissionState(await getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionState(await requestCameraPermissionsAsync()),
};
