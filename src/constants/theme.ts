/** Colours drawn over photos, identical in both themes. */
const photoColors = {
  onPhoto: "#FFFFFF",
  photoOverlay: "rgba(12, 16, 11, 0.68)",
  photoScrim: "rgba(12, 16, 11, 0.82)",
  photoBackdrop: "#000000",
};

const lightColors = {
  background: "#FAF6EC",
  surface: "#FFFEFA",
  surfaceMuted: "#F0E9D8",
  border: "#E4DCC8",
  text: "#22281E",
  textSecondary: "#5A6150",
  accent: "#2F6141",
  onAccent: "#FFFEFA",
  accentSurface: "#E1EDDD",
  highlight: "#D2641F",
  highlightText: "#9A4210",
  highlightSurface: "#FBE6D2",
  warning: "#7A5408",
  warningSurface: "#FAEDC8",
  danger: "#A5301F",
  dangerSurface: "#F9E2DC",
  male: "#2A6184",
  female: "#9B3A62",
  ...photoColors,
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;
export type ColorScheme = "light" | "dark";

const darkColors: ThemeColors = {
  background: "#0F130E",
  surface: "#1A2018",
  surfaceMuted: "#252D22",
  border: "#313A2D",
  text: "#F1ECDC",
  textSecondary: "#B2B7A2",
  accent: "#93CB9A",
  onAccent: "#0F1F13",
  accentSurface: "#213626",
  highlight: "#F0934E",
  highlightText: "#F5AC76",
  highlightSurface: "#3A2615",
  warning: "#E9C065",
  warningSurface: "#362D14",
  danger: "#F29484",
  dangerSurface: "#3D1F1A",
  male: "#8CC3E6",
  female: "#EDA0C0",
  ...photoColors,
};

export const colorsByScheme: Record<ColorScheme, ThemeColors> = {
  light: lightColors,
  dark: darkColors,
};

export type Tone = "neutral" | "accent" | "highlight" | "warning" | "danger" | "overlay";

/** Background and foreground pairs with a contrast ratio of at least 4.5. */
export const toneColors: Record<Tone, { background: ColorName; foreground: ColorName }> = {
  neutral: { background: "surfaceMuted", foreground: "textSecondary" },
  accent: { background: "accentSurface", foreground: "accent" },
  highlight: { background: "highlightSurface", foreground: "highlightText" },
  warning: { background: "warningSurface", foreground: "warning" },
  danger: { background: "dangerSurface", foreground: "danger" },
  overlay: { background: "photoOverlay", foreground: "onPhoto" },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export const radii = { small: 10, medium: 14, card: 20, sheet: 28, pill: 999 } as const;
export const screenPadding = 16;
export const cardPadding = 14;
export const minTouchTarget = 44;
export const disabledOpacity = 0.45;

/** Values for the `boxShadow` style. */
export const shadows = {
  control: "0 1px 3px rgba(34, 40, 30, 0.14)",
  floating: "0 2px 12px rgba(34, 40, 30, 0.16)",
} as const;
