import { Stack } from "expo-router/stack";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { textVariants } from "@/constants/typography";
import { useTheme } from "@/hooks/use-theme";
import { hasLiquidGlass } from "@/platform/system-appearance";

import { useStackOptions } from "./use-stack-options";

type TabStackProps = { tab: "feed" | "geckos" | "discover" | "messages" | "me" };

export function TabStack({ tab }: TabStackProps) {
  const { t } = useTranslation();
  const { colors, fontFamilies } = useTheme();
  const stackOptions = useStackOptions();
  const fontFamily = fontFamilies.largeTitle;

  return (
    <Stack
      screenOptions={{
        ...stackOptions,
        title: t(`shell.tabs.${tab}`),
        // Discover draws its own title, because its map fills the screen.
        headerShown: tab !== "discover",
        headerLargeTitleEnabled: true,
        headerLargeTitleShadowVisible: false,
        headerLargeTitleStyle: {
          fontFamily,
          fontSize: textVariants.largeTitle.fontSize,
          color: colors.text,
        },
        // A large-title header is transparent by default, so rows would scroll through its title.
        // With Liquid Glass the system blurs them, and a background would hide the large title.
        headerStyle: hasLiquidGlass ? undefined : { backgroundColor: colors.background },
        // Android has no large title, so its regular title takes that role.
        ...(Platform.OS === "android" && {
          headerTitleAlign: "left",
          headerTitleStyle: { fontFamily, fontSize: 28 },
        }),
      }}
    />
  );
}
