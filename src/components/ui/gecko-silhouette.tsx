import { View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { createStyles, useTheme } from "@/hooks/use-theme";

const BODY_PATH =
  "M50 8C54 8 60 16 60.5 22C60.5 26 56 28 55.5 31C59 38 60 50 56 62C54 68 52.5 73 54 79C55.5 85 61 88 67 86C70 85 72 83 73 81C73 86 69 91 62 91.5C54 92 48.5 86 47.5 78C47 72 45.5 67 44 62C40 50 41 38 44.5 31C44 28 39.5 26 39.5 22C40 16 46 8 50 8Z";
const LEGS_PATH = "M46 36 35 38 31 30M54 36 64 40 70 34M46 59 35 57 30 66M54 59 64 62 65 71";
const TOES_PATH =
  "M31 30 25.5 30M31 30 27 25.5M31 30 31.5 24M31 30 35.5 26M70 34 68 28.5M70 34 72.5 28.5M70 34 75.5 32M70 34 75 37M30 66 24.5 65M30 66 25 70M30 66 29 72M30 66 34 70.5M65 71 60.5 74.5M65 71 64.5 77M65 71 69 75.5M65 71 71 71";

/** The tinted placeholder for a gecko without a photo. It fills the size given in `style`. */
export function GeckoSilhouette({ style }: { style?: StyleProp<ViewStyle> }) {
  const { accent } = useTheme().colors;
  return (
    <View aria-hidden style={[useStyles().container, style]}>
      <Svg width="72%" height="72%" viewBox="0 0 100 100">
        <G opacity={0.4} transform="rotate(24 50 50)" strokeLinecap="round" strokeLinejoin="round">
          <Path d={BODY_PATH} fill={accent} />
          <Path d={LEGS_PATH} fill="none" stroke={accent} strokeWidth={5} />
          <Path d={TOES_PATH} fill="none" stroke={accent} strokeWidth={3} />
        </G>
      </Svg>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.accentSurface,
  },
}));
