import { NativeTabs } from "expo-router/native-tabs";
import { Fragment } from "react";
import { Platform } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import type { NavigationService, TabNavigatorProps } from "../view-types";

function NativeTabNavigator({ tabs, colors }: TabNavigatorProps) {
  return (
    <NativeTabs
      backgroundColor={colors.surface}
      indicatorColor={colors.accentSurface}
      iconColor={{ default: colors.textSecondary, selected: colors.accent }}
      labelStyle={{ default: { color: colors.textSecondary }, selected: { color: colors.accent } }}
      badgeBackgroundColor={colors.accent}
      badgeTextColor={colors.onAccent}
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
    >
      {tabs.map(({ name, label, icon, badge }) => (
        <NativeTabs.Trigger key={name} name={name}>
          <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon
            sf={{ default: icon.ios, selected: icon.iosSelected }}
            md={icon.android}
          />
          <NativeTabs.Trigger.Badge hidden={!badge}>{badge}</NativeTabs.Trigger.Badge>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}

/** Android lays a tab's content out above the tab bar, but still reports the window's insets. */
function AndroidTabNavigator(props: TabNavigatorProps) {
  const insets = useSafeAreaInsets();
  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <NativeTabNavigator {...props} />
    </SafeAreaInsetsContext>
  );
}

export const nativeNavigation: NavigationService = {
  AppFrame: Fragment,
  TabNavigator: Platform.OS === "android" ? AndroidTabNavigator : NativeTabNavigator,
  stackOptions: { headerBackButtonDisplayMode: "minimal" },
  // An Android form sheet has no native header, which these screens need for Close and Save.
  sheetOptions:
    Platform.OS === "ios"
      ? { presentation: "formSheet", sheetAllowedDetents: [0.75, 1], sheetGrabberVisible: true }
      : { presentation: "modal", animation: "slide_from_bottom" },
};
