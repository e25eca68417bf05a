import { Stack } from "expo-router/stack";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { textVariants } from "@/constants/typography";
import { useTheme } from "@/hooks/use-theme";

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
        headerLargeTitleEnabled: true,
        headerLargeTitleShadowVisible: false,
        headerLargeTitleStyle: {
          fontFamily,
          fontSize: textVariants.largeTitle.fontSize,
          color: colors.text,
        },
        // Android has no large title, so its regular title takes that role.
        ...(Platform.OS === "android" && {
          headerTitleAlign: "left",
          headerTitleStyle: { fontFamily, fontSize: 28 },
        }),
      }}
    />
  );
}
