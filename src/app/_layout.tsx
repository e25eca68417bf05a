import { AppProviders } from "@/screens/shell/app-providers";
import { RootStack } from "@/screens/shell/root-stack";

export { CrashScreen as ErrorBoundary } from "@/screens/shell/crash-screen";

export default function RootLayout() {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}
