import type { TextStyle } from "react-native";

import { textVariants, type TextVariant, type TextVariantDefinition } from "@/constants/typography";
import { useTheme } from "@/hooks/use-theme";

/** Font props of `variant` for a native `Text` or `TextInput`. */
export function useTextStyle(variant: TextVariant) {
  const { fontFamilies, textScale } = useTheme();
  const { font, fontSize, lineHeight, maxFontScale, ...fontStyle }: TextVariantDefinition =
    textVariants[variant];
  const appliedScale = Math.min(textScale, maxFontScale);

  return {
    style: {
      ...fontStyle,
      ...(font && { fontFamily: fontFamilies[font] }),
      fontSize: fontSize * appliedScale,
      lineHeight: lineHeight * appliedScale,
    } satisfies TextStyle,
    // React Native applies the system's font scale on top; together they stay within maxFontScale.
    maxFontSizeMultiplier: maxFontScale / appliedScale,
  };
}
