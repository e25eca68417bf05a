import { AppProviders } from "@/screens/shell/app-providers";
import { RootStack } from "@/screens/shell/root-stack";

export { CrashScreen as ErrorBoundary } from "@/screens/shell/crash-screen";

// A deep link opens above the tabs, so Back has somewhere to go.
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout() {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}
