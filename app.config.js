const { version } = require("./package.json");

const APPLICATION_ID = "app.crestkin";
const BRAND_COLOR = "#2F6141";

// Merged in from expo-notifications' ShortcutBadger dependency; the app sets no icon badge.
const LAUNCHER_BADGE_PERMISSIONS = [
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

// Universal links need an https origin; the server hosts their association files.
const linkHost = apiUrl?.startsWith("https://") ? new URL(apiUrl).hostname : undefined;

const permissionTexts = require("./assets/locales/en.json").ios;

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Crestkin",
  slug: "crestkin",
  scheme: "crestkin",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { en: "./assets/locales/en.json", ko: "./assets/locales/ko.json" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    associatedDomains: linkHost && [`applinks:${linkHost}`],
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon-monochrome.png",
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      "android.permission.ACCESS_FINE_LOCATION",
      // NetInfo uses it only for Wi-Fi details, and checks for it first.
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      // Merged in from expo-notifications' Firebase dependency; the app has no remote push.
      "com.google.android.c2dm.permission.RECEIVE",
      ...LAUNCHER_BADGE_PERMISSIONS,
    ],
    intentFilters: linkHost && [
      {
        action: "VIEW",
        autoVerify: true,
        category: ["BROWSABLE", "DEFAULT"],
        data: [{ scheme: "https", host: linkHost, pathPrefix: "/open/" }],
      },
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-localization", { supportedLocales: ["en", "ko"] }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 160,
        backgroundColor: "#FAF6EC",
        dark: { image: "./assets/splash-icon.png", backgroundColor: "#0F130E" },
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isIosReducedAccuracyByDefault: true,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-notifications",
      {
        icon: "./assets/notification-icon.png",
        color: BRAND_COLOR,
        enableRemoteNotifications: false,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsApiKey }],
    ["@sentry/react-native/expo", { disableAutoUpload: !process.env.SENTRY_AUTH_TOKEN }],
  ],
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
  experiments: { typedRoutes: true, reactCompiler: true },
};
