import { createContext, use } from "react";
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from "react-native";

import { colorsByScheme, type ColorScheme, type ThemeColors } from "@/constants/theme";
import { latinFontFamilies, type FontFamilies } from "@/constants/typography";

export type Theme = {
  colorScheme: ColorScheme;
  colors: ThemeColors;
  fontFamilies: FontFamilies;
  /** The in-app text size preference. */
  textScale: number;
  /** The system's font scale times `textScale`. */
  fontScale: number;
  /** Whether side-by-side content should stack vertically. */
  isLargeText: boolean;
};

export const ThemeContext = createContext<Theme>({
  colorScheme: "light",
  colors: colorsByScheme.light,
  fontFamilies: latinFontFamilies,
  textScale: 1,
  fontScale: 1,
  isLargeText: false,
});

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme, built once per theme. */
export function createStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (theme: Theme) => Styles) {
  const stylesByTheme = new WeakMap<Theme, Readonly<Styles>>();

  function getStyles(theme: Theme) {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
