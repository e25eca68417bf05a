import { router, type NativeStackNavigationOptions } from "expo-router";
import { useNavigationState } from "expo-router/react-navigation";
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
// A card, so that a profile or gecko opened from a story is pushed with a Back button.
const storyOptions: NativeStackNavigationOptions = {
  gestureEnabled: false,
  animation: "fade",
  headerShown: false,
};

const MODAL_ROUTES = [
  "compose",
  "edit-profile",
  "external-ancestor",
  "gecko-editor",
  "import",
  "new-message",
  "posts/[id]/edit",
  "weigh-all",
];
const SHEET_ROUTES = ["geckos/[id]/transfer", "geckos/[id]/weight", "report"];
const PRESENTED_ROUTES = [...MODAL_ROUTES, ...SHEET_ROUTES];

/** The keys of the routes above this stack's lowest modal. */
function useRouteKeysAboveModal() {
  const rootRoutes = useNavigationState((state) => state.routes);
  const routes = rootRoutes.find(({ name }) => name === "(app)")?.state?.routes ?? [];
  const modalIndex = routes.findIndex(({ name }) => PRESENTED_ROUTES.includes(name));
  return modalIndex === -1 ? [] : routes.slice(modalIndex + 1).map(({ key }) => key);
}

/** A route that is not listed above is pushed as a card. */
export function AppStack() {
  // Unless it is set, iOS 26 makes the header transparent and lays content out beneath it.
  const cardOptions = { ...useStackOptions(), headerTransparent: false };
  const sheetOptions = { ...closeOptions, ...usePlatformServices().navigation.sheetOptions };
  const routeKeysAboveModal = useRouteKeysAboveModal();

  return (
    <Stack
      // iOS cannot push above a modal, so a notification, link or toast opens another modal there.
      screenOptions={({ route }) =>
        routeKeysAboveModal.includes(route.key) ? { ...cardOptions, ...modalOptions } : cardOptions
      }
    >
      <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
      {MODAL_ROUTES.map((name) => (
        <Stack.Screen key={name} name={name} options={modalOptions} />
      ))}
      {SHEET_ROUTES.map((name) => (
        <Stack.Screen key={name} name={name} options={sheetOptions} />
      ))}
      <Stack.Screen name="stories/[userId]" options={storyOptions} />
    </Stack>
  );
}
