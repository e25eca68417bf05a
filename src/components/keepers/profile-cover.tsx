import { LinearGradient } from "expo-linear-gradient";
import type { StyleProp, ViewStyle } from "react-native";

import type { Schemas } from "@/api/types";
import { Photo } from "@/components/ui/photo";
import { useTheme } from "@/hooks/use-theme";

type ProfileCoverProps = { photo: Schemas["Photo"] | null; style: StyleProp<ViewStyle> };

export function ProfileCover({ photo, style }: ProfileCoverProps) {
  const { colors } = useTheme();
  if (photo) return <Photo photo={photo} size="medium" style={style} />;
  return (
    <LinearGradient
      colors={[colors.accentSurface, colors.highlightSurface]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={style}
    />
  );
}
