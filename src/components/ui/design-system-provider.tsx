import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { Fragment, useLayoutEffect, type ComponentType, type ReactNode } from "react";
import { useColorScheme, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colorsByScheme } from "@/constants/theme";
import { koreanFontFamilies, largeTextFontScale, latinFontFamilies } from "@/constants/typography";
import { FormattersContext } from "@/hooks/use-formatters";
import { useLocale } from "@/hooks/use-locale";
import { ThemeContext, type Theme } from "@/hooks/use-theme";
import { i18n } from "@/i18n";
import type { Language } from "@/i18n/languages";
import { useDisplayPreferences } from "@/state/display-preferences";
import { createFormatters } from "@/utils/formatters";

import { WindowInsetsContext } from "./overlay-modal";
import { ToastHost } from "./toast-host";

function useResolvedTheme(language: Language): Theme {
  const appearance = useDisplayPreferences((preferences) => preferences.appearance);
  const textScale = useDisplayPreferences((preferences) => preferences.textScale);
  const systemColorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const fontScale = useWindowDimensions().fontScale * textScale;
  const colorScheme = appearance === "system" ? systemColorScheme : appearance;

  return {
    colorScheme,
    colors: colorsByScheme[colorScheme],
    fontFamilies: language === "ko" ? koreanFontFamilies : latinFontFamilies,
    textScale,
    fontScale,
    isLargeText: fontScale >= largeTextFontScale,
  };
}

function toNavigationTheme({ colorScheme, colors }: Theme) {
  return {
    ...(colorScheme === "dark" ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.highlight,
    },
  };
}

function OverlayHost({ children }: { children: ReactNode }) {
  return (
    <WindowInsetsContext value={useSafeAreaInsets()}>
      {children}
      <ToastHost />
    </WindowInsetsContext>
  );
}

type DesignSystemProviderProps = {
  /** Wraps the screens and the overlays, inside the theme. It may define the window's safe area. */
  Frame?: ComponentType<{ children: ReactNode }>;
  children: ReactNode;
};

/** Applies the display preferences: colours, text size, language and formats. */
export function DesignSystemProvider({ Frame = Fragment, children }: DesignSystemProviderProps) {
  const { language, languageTag } = useLocale();
  const theme = useResolvedTheme(language);

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);

  return (
    <ThemeContext value={theme}>
      <FormattersContext value={createFormatters(language, languageTag)}>
        <NavigationThemeProvider value={toNavigationTheme(theme)}>
          <StatusBar style={theme.colorScheme === "dark" ? "light" : "dark"} />
          <Frame>
            <OverlayHost>{children}</OverlayHost>
          </Frame>
        </NavigationThemeProvider>
      </FormattersContext>
    </ThemeContext>
  );
}
