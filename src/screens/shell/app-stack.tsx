import { router, type NativeStackNavigationOptions } from "expo-router";
import { Stack } from "expo-router/stack";
import { useTranslation } from "react-i18next";

import { HeaderButton, HeaderButtons } from "@/components/ui/header-buttons";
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

/** A route that is not listed here is pushed as a card. */
export function AppStack() {
  const stackOptions = useStackOptions();
  const sheetOptions = { ...closeOptions, ...usePlatformServices().navigation.sheetOptions };

  return (
    // Unless it is set, iOS 26 makes the header transparent and lays content out beneath it.
    <Stack screenOptions={{ ...stackOptions, headerTransparent: false }}>
      <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
      <Stack.Screen name="compose" options={modalOptions} />
      <Stack.Screen name="posts/[id]/edit" options={modalOptions} />
      <Stack.Screen name="stories/[userId]" options={storyOptions} />
      <Stack.Screen name="report" options={sheetOptions} />
      <Stack.Screen name="gecko-editor" options={modalOptions} />
      <Stack.Screen name="geckos/[id]/weight" options={sheetOptions} />
      <Stack.Screen name="geckos/[id]/transfer" options={sheetOptions} />
      <Stack.Screen name="weigh-all" options={modalOptions} />
      <Stack.Screen name="external-ancestor" options={modalOptions} />
      <Stack.Screen name="import" options={modalOptions} />
      <Stack.Screen name="new-message" options={modalOptions} />
      <Stack.Screen name="edit-profile" options={modalOptions} />
    </Stack>
  );
}
