import type { NativeStackNavigationOptions } from "expo-router";

import { textVariants } from "@/constants/typography";
import { useTheme } from "@/hooks/use-theme";
import { usePlatformServices } from "@/platform/platform-context";

/** Header and background options shared by the root stack and each tab's stack. */
export function useStackOptions(): NativeStackNavigationOptions {
  const { colors, fontFamilies } = useTheme();
  const { stackOptions } = usePlatformServices().navigation;

  return {
    title: "",
    headerShadowVisible: false,
    headerTintColor: colors.text,
    headerTitleAlign: "center",
    headerTitleStyle: { fontFamily: fontFamilies.title, fontSize: textVariants.cardTitle.fontSize },
    contentStyle: { backgroundColor: colors.background },
    ...stackOptions,
  };
}
