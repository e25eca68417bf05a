import { LinearGradient } from "expo-linear-gradient";
import type { StyleProp, ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Schemas } from "@/api/types";
import { Photo } from "@/components/ui/photo";
import { useTheme } from "@/hooks/use-theme";

type ProfileCoverProps = {
  photo: Schemas["Photo"] | null;
  isUnderStatusBar: boolean;
  style: StyleProp<ViewStyle>;
};

export function ProfileCover({ photo, isUnderStatusBar, style }: ProfileCoverProps) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();

  if (photo) {
    // The status bar keeps the theme's text colour, so it needs the theme's background behind it.
    const statusBarScrim = (
      <LinearGradient
        colors={[`${colors.background}B3`, `${colors.background}00`]}
        style={{ height: top * 1.3 }}
      />
    );
    return (
      <Photo photo={photo} size="medium" style={style}>
        {isUnderStatusBar && statusBarScrim}
      </Photo>
    );
  }
  return (
    <LinearGradient
      colors={[colors.accentSurface, colors.highlightSurface]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={style}
    />
  );
}
