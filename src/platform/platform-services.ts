import type { ComponentType } from "react";

import type { Coordinates } from "@/utils/geo-cell";

import type { MapService } from "./map-view-types";
import type {
  DatePickerProps,
  HighlightedTextInputProps,
  NavigationService,
  PagerProps,
} from "./view-types";

/** "denied" can be requested again; "blocked" changes only in the system settings. */
export type PermissionState = "undetermined" | "granted" | "denied" | "blocked";

export type PermissionService = {
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
};

export type TokenStore = {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
  /** Tokens of signed-out sessions that the server has not revoked yet. */
  getUnrevokedTokens: () => Promise<string[]>;
  setUnrevokedTokens: (tokens: string[]) => Promise<void>;
};

export type UploadRequest = {
  fileName: string;
  url: string;
  headers: Record<string, string>;
  signal?: AbortSignal;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
};

export type UploadResponse = { status: number; body: string; headers: Record<string, string> };

/**
 * JPEG files that wait for upload. Persist the `fileName`, never the URI: the documents directory
 * moves between app updates.
 */
export type PhotoFileService = {
  /** Moves `sourceUri` out of the purgeable cache and returns its relative `fileName`. */
  saveFile: (userId: string, sourceUri: string) => Promise<string>;
  getFileUri: (fileName: string) => string;
  /** The size in bytes of the file at `uri`, for picker results without `fileSize`. */
  getByteCount: (uri: string) => Promise<number>;
  /** Deletes the picker's copy of an original, which has the photo's location in its metadata. */
  deletePickedFile: (uri: string) => void;
  /** Does nothing when the file is already deleted. */
  deleteFile: (fileName: string) => void;
  deleteUserFiles: (userId: string) => void;
  /** POSTs the file as the raw body. Resolves for every HTTP status; rejects without a response. */
  uploadFile: (request: UploadRequest) => Promise<UploadResponse>;
};

export type PickedDocument = {
  name: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array<ArrayBuffer>>;
};

export type SharedFile = { fileName: string; mimeType: string };

export type SharingService = {
  shareLink: (link: { url: string; title?: string }) => Promise<void>;
  shareFile: (file: SharedFile & { content: string | Uint8Array<ArrayBuffer> }) => Promise<void>;
  /** Streams `url` to disk, then shares it. Rejects on a non-2xx status. */
  shareDownload: (
    download: SharedFile & { url: string; headers?: Record<string, string> },
  ) => Promise<void>;
};

/** `width` and `height` are the page size in points; the default is US Letter. */
export type PrintDocument = { html: string; width?: number; height?: number };

export type PrintingService = {
  printHtml: (document: PrintDocument) => Promise<void>;
  sharePdf: (document: PrintDocument & { fileName: string }) => Promise<void>;
};

export type LocationService = PermissionService & {
  /** A coarse position, or null when location services are off or the request times out. */
  getCoordinates: () => Promise<Coordinates | null>;
};

/** `path` is the route that a tap opens. A notification replaces an earlier one with its `id`. */
export type LocalNotification = { id: string; title: string; body: string; path: string };

/** `weekday` runs from 1 (Sunday) to 7 (Saturday); `hour` is local time. */
export type WeeklySchedule = { weekday: number; hour: number };

export type NotificationService = PermissionService & {
  showNotification: (notification: LocalNotification) => Promise<void>;
  scheduleWeekly: (notification: LocalNotification, schedule: WeeklySchedule) => Promise<void>;
  cancelScheduled: (id: string) => Promise<void>;
  /** Cancels scheduled notifications and dismisses delivered ones. */
  clearNotifications: () => Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps: (listener: (path: string) => void) => () => void;
};

export type Confirmation = {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Null shows the confirm button alone. */
  cancelLabel: string | null;
  isDestructive?: boolean;
};

/** Everything that needs a phone. Each entry point passes its own set to `registerApp`. */
export type PlatformServices = {
  tokenStore: TokenStore;
  photoFiles: PhotoFileService;
  camera: PermissionService;
  location: LocationService;
  notifications: NotificationService;
  sharing: SharingService;
  printing: PrintingService;
  /** Resolves to null when the user cancels. */
  pickDocument: (mimeTypes: string[]) => Promise<PickedDocument | null>;
  openSystemSettings: () => Promise<void>;
  /** Deletes cached images and the last shared or picked document. */
  clearCaches: () => Promise<void>;
  /** Applies the appearance setting to native chrome: dialogs, keyboard, tab bar. */
  setColorScheme: (appearance: "system" | "light" | "dark") => void;
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribeToConnectivity: (listener: (isConnected: boolean) => void) => () => void;
  isScreenReaderEnabled: () => Promise<boolean>;
  reportError: (error: unknown) => void;
  /** Resolves to true when the user confirms. */
  showConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  navigation: NavigationService;
  HighlightedTextInput: ComponentType<HighlightedTextInputProps>;
  Pager: ComponentType<PagerProps>;
  DatePicker: ComponentType<DatePickerProps>;
  map: MapService;
};
