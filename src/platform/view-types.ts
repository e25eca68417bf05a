import type { NativeStackNavigationOptions } from "expo-router";
import type { AndroidSymbol, SFSymbol } from "expo-symbols";
import type { ComponentProps, ComponentType, ReactElement, ReactNode } from "react";
import type { StyleProp, TextInput, TextStyle, ViewStyle } from "react-native";

export type TabDefinition = {
  /** The route name inside the `(tabs)` group. */
  name: string;
  label: string;
  icon: { ios: SFSymbol; iosSelected: SFSymbol; android: AndroidSymbol };
  badge?: string;
};

export type TabNavigatorProps = {
  tabs: TabDefinition[];
  colors: Record<"surface" | "textSecondary" | "accent" | "onAccent" | "accentSurface", string>;
};

export type NavigationService = {
  /** Wraps the whole app, inside the theme and the safe-area provider. */
  AppFrame: ComponentType<{ children: ReactNode }>;
  TabNavigator: ComponentType<TabNavigatorProps>;
  stackOptions: NativeStackNavigationOptions;
  sheetOptions: NativeStackNavigationOptions;
};

export type PagerProps = {
  /** Controlled: a new value moves the pager to that page. */
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  isSwipeEnabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** One keyed element for each page. */
  children: ReactElement[];
};

export type HighlightedTextInputProps = ComponentProps<typeof TextInput> & {
  /** Their `text` values concatenate to `value`. */
  segments: readonly { text: string; isHighlighted: boolean }[];
  highlightStyle: TextStyle;
};

/** Mount it to open it: a calendar below the field on iOS, a dialog on Android. */
export type DatePickerProps = {
  /** Calendar dates, `YYYY-MM-DD`. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onChange: (date: string) => void;
  /** The Android dialog has closed, with or without a change; the caller unmounts the picker. */
  onClose: () => void;
  label: string;
  locale: string;
  accentColor: string;
  colorScheme: "light" | "dark";
};
