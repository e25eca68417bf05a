import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import type { PhotoSource } from "@/api/photo-source";
import { toneColors } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { getInitials } from "@/utils/text";

import { Photo } from "./photo";
import { Text } from "./text";

const INITIALS_TONES = [toneColors.accent, toneColors.highlight, toneColors.warning];

type AvatarProps = {
  user: { displayName: string; avatar: PhotoSource | null };
  size?: number;
  style?: StyleProp<ViewStyle>;
};

/** Decorative: the name beside it, or the enclosing control, identifies the user. */
export function Avatar({ user: { displayName, avatar }, size = 40, style }: AvatarProps) {
  const { colors } = useTheme();
  const circle = { width: size, height: size, borderRadius: size / 2 };
  if (avatar) return <Photo photo={avatar} style={[circle, style]} />;

  const { background, foreground } =
    INITIALS_TONES[displayName.length % INITIALS_TONES.length] ?? toneColors.accent;
  return (
    <View
      aria-hidden
      style={[styles.frame, circle, { backgroundColor: colors[background] }, style]}
    >
      <Text
        testID="avatar-initials"
        variant="title"
        color={foreground}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(displayName)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
