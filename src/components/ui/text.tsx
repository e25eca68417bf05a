import { createContext, use } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import type { ColorName } from "@/constants/theme";
import { fontWeights, type TextVariant } from "@/constants/typography";
import { useTextStyle } from "@/hooks/use-text-style";
import { useTheme } from "@/hooks/use-theme";

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** Applies to the variants in the system font. */
  weight?: keyof typeof fontWeights;
  align?: "left" | "center" | "right";
};

const IsNestedTextContext = createContext(false);

/** Themed text. A nested `Text` inherits the `variant` and `color` that it does not set. */
export function Text({ variant, color, weight, align, style, children, ...props }: TextProps) {
  const { colors } = useTheme();
  const isNested = use(IsNestedTextContext);
  const textStyle = useTextStyle(variant ?? "body");
  const hasOwnFont = variant !== undefined || !isNested;
  const hasOwnColor = color !== undefined || !isNested;

  return (
    <NativeText
      maxFontSizeMultiplier={hasOwnFont ? textStyle.maxFontSizeMultiplier : undefined}
      lineBreakStrategyIOS="hangul-word"
      {...props}
      style={[
        hasOwnFont && textStyle.style,
        hasOwnColor && { color: colors[color ?? "text"] },
        weight && { fontWeight: fontWeights[weight] },
        align && { textAlign: align },
        style,
      ]}
    >
      <IsNestedTextContext value>{children}</IsNestedTextContext>
    </NativeText>
  );
}
