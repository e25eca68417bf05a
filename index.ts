import { startCrashReporting } from "@/platform/native/crash-reporting";
import { nativeServices } from "@/platform/native/native-services";
import { enableForegroundNotifications } from "@/platform/native/notifications";
import { registerApp } from "@/register-app";

startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN);
enableForegroundNotifications();
registerApp(nativeServices);
