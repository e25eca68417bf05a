import { Stack } from "expo-router/stack";
import { Platform } from "react-native";

import { useAuthStatus } from "@/hooks/session/use-auth-status";
import { useLightStatusBarCount } from "@/state/status-bar";

import { useStackOptions } from "./use-stack-options";

export function RootStack() {
  const authStatus = useAuthStatus();
  const screenOptions = useStackOptions();
  const statusBarStyle = useLightStatusBarCount((count) => (count > 0 ? "light" : "auto"));

  return (
    <Stack screenOptions={{ ...screenOptions, ...(Platform.OS === "ios" && { statusBarStyle }) }}>
      <Stack.Protected guard={authStatus === "signedIn"}>
        <Stack.Screen name="(app)" options={{ headerShown: false }} />
        <Stack.Screen name="+not-found" />
      </Stack.Protected>
      <Stack.Protected guard={authStatus === "needsProfile"}>
        <Stack.Screen name="profile-setup" />
      </Stack.Protected>
      <Stack.Protected guard={authStatus === "signedOut"}>
        <Stack.Screen name="sign-in" options={{ headerShown: false }} />
      </Stack.Protected>
    </Stack>
  );
}
