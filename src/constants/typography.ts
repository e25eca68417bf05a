import type { TextStyle } from "react-native";

export type FontFamilies = { largeTitle: string; title: string; numeric: string };

export const latinFontFamilies: FontFamilies = {
  largeTitle: "Solway_800ExtraBold",
  title: "Solway_700Bold",
  numeric: "SpaceMono_700Bold",
};

/** Solway has no Hangul glyphs. */
export const koreanFontFamilies: FontFamilies = {
  ...latinFontFamilies,
  largeTitle: "NotoSerifKR_900Black",
  title: "NotoSerifKR_900Black",
};

export const fontWeights = { regular: "400", medium: "500", semibold: "600" } as const;

export type TextVariantDefinition = Pick<
  TextStyle,
  "fontWeight" | "letterSpacing" | "textTransform"
> & {
  /** The system font when omitted. */
  font?: keyof FontFamilies;
  fontSize: number;
  lineHeight: number;
  maxFontScale: number;
};

export const textVariants = {
  largeTitle: { font: "largeTitle", fontSize: 32, lineHeight: 38, maxFontScale: 1.5 },
  title: { font: "title", fontSize: 22, lineHeight: 28, maxFontScale: 1.5 },
  cardTitle: { font: "title", fontSize: 17, lineHeight: 22, maxFontScale: 1.8 },
  headline: { fontWeight: "600", fontSize: 15, lineHeight: 20, maxFontScale: 2.5 },
  body: { fontWeight: "400", fontSize: 15, lineHeight: 21, maxFontScale: 3 },
  label: { fontWeight: "500", fontSize: 14, lineHeight: 18, maxFontScale: 2 },
  // The native header keeps its height at every text size.
  headerLabel: { fontWeight: "500", fontSize: 14, lineHeight: 18, maxFontScale: 1.3 },
  caption: { fontWeight: "400", fontSize: 13, lineHeight: 18, maxFontScale: 3 },
  footnote: { fontWeight: "400", fontSize: 12, lineHeight: 16, maxFontScale: 2 },
  overline: {
    fontWeight: "600",
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.3,
    textTransform: "uppercase",
    maxFontScale: 3,
  },
  numeric: { font: "numeric", fontSize: 15, lineHeight: 20, maxFontScale: 2.5 },
  numericTitle: { font: "numeric", fontSize: 19, lineHeight: 24, maxFontScale: 2 },
  numericDisplay: { font: "numeric", fontSize: 36, lineHeight: 44, maxFontScale: 1.4 },
} satisfies Record<string, TextVariantDefinition>;

export type TextVariant = keyof typeof textVariants;

/** The font scale from which side-by-side content stacks vertically. */
export const largeTextFontScale = 1.5;
