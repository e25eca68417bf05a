import { NativeTabs } from "expo-router/native-tabs";
import { Fragment } from "react";
import { Platform } from "react-native";

import type { NavigationService, TabNavigatorProps } from "../view-types";

function TabNavigator({ tabs, colors }: TabNavigatorProps) {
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

export const nativeNavigation: NavigationService = {
  AppFrame: Fragment,
  TabNavigator,
  stackOptions: { headerBackButtonDisplayMode: "minimal" },
  // An Android form sheet has no native header, which these screens need for Close and Save.
  sheetOptions:
    Platform.OS === "ios"
      ? { presentation: "formSheet", sheetAllowedDetents: [0.75, 1], sheetGrabberVisible: true }
      : { presentation: "modal", animation: "slide_from_bottom" },
};
