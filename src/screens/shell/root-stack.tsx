import { router, type NativeStackNavigationOptions } from "expo-router";
import { Stack } from "expo-router/stack";
import { useTranslation } from "react-i18next";

import { HeaderButton, HeaderButtons } from "@/components/ui/header-buttons";
import { useAuthStatus } from "@/hooks/session/use-auth-status";
import { usePlatformServices } from "@/platform/platform-context";

import { useStackOptions } from "./use-stack-options";

function CloseButton() {
  const { t } = useTranslation();
  return (
    <HeaderButtons>
      <HeaderButton icon="close" label={t("common.close")} onPress={() => router.back()} />
    </HeaderButtons>
  );
}

const closeOptions = { headerLeft: () => <CloseButton />, headerBackVisible: false };
const modalOptions: NativeStackNavigationOptions = { ...closeOptions, presentation: "modal" };
const storyOptions: NativeStackNavigationOptions = {
  presentation: "fullScreenModal",
  animation: "fade",
  headerShown: false,
};

/** A route file that is missing from this list would be reachable without a session. */
export function RootStack() {
  const authStatus = useAuthStatus();
  const stackOptions = useStackOptions();
  const sheetOptions = { ...closeOptions, ...usePlatformServices().navigation.sheetOptions };

  return (
    // Unless it is set, iOS 26 makes the header transparent and lays content out beneath it.
    <Stack screenOptions={{ ...stackOptions, headerTransparent: false }}>
      <Stack.Protected guard={authStatus === "signedIn"}>
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />

        <Stack.Screen name="compose" options={modalOptions} />
        <Stack.Screen name="posts/[id]/index" />
        <Stack.Screen name="posts/[id]/likes" />
        <Stack.Screen name="posts/[id]/edit" options={modalOptions} />
        <Stack.Screen name="hashtags/[tag]" />
        <Stack.Screen name="saved" />
        <Stack.Screen name="outbox" />
        <Stack.Screen name="stories/[userId]" options={storyOptions} />
        <Stack.Screen name="activity" />
        <Stack.Screen name="moderation" />
        <Stack.Screen name="report" options={sheetOptions} />

        <Stack.Screen name="gecko-editor" options={modalOptions} />
        <Stack.Screen name="geckos/[id]/index" />
        <Stack.Screen name="geckos/[id]/weight" options={sheetOptions} />
        <Stack.Screen name="geckos/[id]/lineage" />
        <Stack.Screen name="geckos/[id]/matches" />
        <Stack.Screen name="geckos/[id]/transfer" options={sheetOptions} />
        <Stack.Screen name="geckos/[id]/share" />
        <Stack.Screen name="weigh-all" options={modalOptions} />
        <Stack.Screen name="external-ancestor" options={modalOptions} />
        <Stack.Screen name="pairing" />
        <Stack.Screen name="import" options={modalOptions} />

        <Stack.Screen name="keepers/[id]/index" />
        <Stack.Screen name="keepers/[id]/followers" />
        <Stack.Screen name="keepers/[id]/following" />
        <Stack.Screen name="chat/[userId]" />
        <Stack.Screen name="new-message" options={modalOptions} />

        <Stack.Screen name="edit-profile" options={modalOptions} />
        <Stack.Screen name="settings/index" />
        <Stack.Screen name="settings/notifications" />
        <Stack.Screen name="settings/appearance" />
        <Stack.Screen name="settings/language" />
        <Stack.Screen name="settings/blocked" />
        <Stack.Screen name="settings/export" />
        <Stack.Screen name="settings/about" />
        <Stack.Screen name="settings/delete-account" />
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
