import { SymbolView } from "expo-symbols";
import { PixelRatio, Platform, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { symbols, type SymbolName } from "@/constants/symbols";
import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

const HEART_PATH =
  "M12 20.6 4.4 13A5.3 5.3 0 0 1 4.4 5.4C6.5 3.4 9.9 3.7 12 6.3 14.1 3.7 17.5 3.4 19.6 5.4A5.3 5.3 0 0 1 19.6 13Z";
const BOOKMARK_PATH =
  "M7.5 3.5H16.5A2 2 0 0 1 18.5 5.5V20.5L12 16.5 5.5 20.5V5.5A2 2 0 0 1 7.5 3.5Z";

/** Icons that a platform's symbol set lacks, and those that share a row with them. 24 × 24. */
const VECTOR_ICONS = {
  heart: { path: HEART_PATH, isFilled: false, strokeWidth: 1.9 },
  heartFilled: { path: HEART_PATH, isFilled: true, strokeWidth: 1.9 },
  bookmark: { path: BOOKMARK_PATH, isFilled: false, strokeWidth: 1.9 },
  bookmarkFilled: { path: BOOKMARK_PATH, isFilled: true, strokeWidth: 1.9 },
  comment: {
    path: "M3.4 20.6 4.8 15.9A8.4 8.4 0 1 1 8.1 19.2Z",
    isFilled: false,
    strokeWidth: 1.9,
  },
  send: {
    path: "M20.5 3.5 3.5 10.2 10.8 13.2 13.8 20.5ZM10.8 13.2 20.5 3.5",
    isFilled: false,
    strokeWidth: 1.9,
  },
  male: {
    path: "M4 14A6 6 0 1 0 16 14A6 6 0 1 0 4 14M14.3 9.7 20 4M14.5 4H20V9.5",
    isFilled: false,
    strokeWidth: 2.4,
  },
  female: {
    path: "M6.2 8.8A5.8 5.8 0 1 0 17.8 8.8A5.8 5.8 0 1 0 6.2 8.8M12 14.6V22M8.5 18.6H15.5",
    isFilled: false,
    strokeWidth: 2.4,
  },
};

type VectorIconName = keyof typeof VECTOR_ICONS;
export type IconName = SymbolName | VectorIconName;

function isVectorIcon(name: IconName): name is VectorIconName {
  return name in VECTOR_ICONS;
}

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control or text beside it carries the accessibility label. */
export function Icon({ name, size = 22, color = "text" }: IconProps) {
  const tintColor = useTheme().colors[color];

  if (isVectorIcon(name)) {
    const { path, isFilled, strokeWidth } = VECTOR_ICONS[name];
    return (
      <View aria-hidden>
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path
            d={path}
            fill={isFilled ? tintColor : "none"}
            stroke={tintColor}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    );
  }

  const [sfSymbol, materialSymbol] = symbols[name];
  // On Android the symbol is a text glyph, which the system's font scale would enlarge past its box.
  const glyphSize = Platform.OS === "android" ? size / PixelRatio.getFontScale() : size;
  return (
    <SymbolView
      aria-hidden
      name={{ ios: sfSymbol, android: materialSymbol, web: materialSymbol }}
      size={glyphSize}
      tintColor={tintColor}
      style={{ width: size, height: size }}
    />
  );
}
