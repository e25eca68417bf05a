import {
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { useTheme } from "@/hooks/use-theme";

export type PressableProps = Omit<NativePressableProps, "style"> & {
  style?: StyleProp<ViewStyle>;
  /** `highlight` tints the background, for rows; `subtle` suits photos and large cards. */
  feedback?: "opacity" | "subtle" | "highlight";
};

/** A pressable with the button role and a visible pressed state. */
export function Pressable({ style, feedback = "opacity", ...props }: PressableProps) {
  const { colors } = useTheme();
  const pressedStyle =
    feedback === "highlight" ? { backgroundColor: colors.surfaceMuted } : styles[feedback];

  return (
    <NativePressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  opacity: { opacity: 0.6 },
  subtle: { opacity: 0.88 },
});
