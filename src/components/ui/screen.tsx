import type { ReactNode, Ref } from "react";
import { ScrollView, StyleSheet, View, type ScrollViewProps } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { screenPadding, spacing } from "@/constants/theme";
import { useScrollBottomPadding } from "@/hooks/use-scroll-bottom-padding";
import { useTheme } from "@/hooks/use-theme";

type ScreenProps = ScrollViewProps & {
  /** False removes the top and side padding and the gap between children. */
  isPadded?: boolean;
};

function useScreenProps({ isPadded = true, contentContainerStyle, ...props }: ScreenProps) {
  const paddingBottom = useScrollBottomPadding();
  return {
    contentInsetAdjustmentBehavior: "automatic",
    keyboardShouldPersistTaps: "handled",
    ...props,
    contentContainerStyle: [isPadded && styles.padded, { paddingBottom }, contentContainerStyle],
  } satisfies ScrollViewProps;
}

/** A scrolling screen whose content clears the header, tab bar and home indicator. */
export function ScrollScreen(props: ScreenProps) {
  // The tab stop lets a hardware keyboard scroll a screen that has no control.
  return <ScrollView tabIndex={0} {...useScreenProps(props)} />;
}

/** A `ScrollScreen` that keeps the focused field and its error above the keyboard. */
export function FormScreen({
  ref,
  ...props
}: ScreenProps & { ref?: Ref<KeyboardAwareScrollViewRef> }) {
  return <KeyboardAwareScrollView ref={ref} bottomOffset={72} {...useScreenProps(props)} />;
}

/** A list above an `InputBar`. The list shrinks as the keyboard opens. */
export function InputBarScreen({ children }: { children: ReactNode }) {
  // The bar's padding for the home indicator slides under the keyboard.
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.fill}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** Holds a screen's main button below its scrolling content, clear of the home indicator. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const { border: borderColor, background: backgroundColor } = useTheme().colors;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <View style={[styles.footer, { borderColor, backgroundColor, paddingBottom }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: screenPadding, paddingTop: 10, borderTopWidth: 1 },
  padded: { gap: spacing.lg, paddingHorizontal: screenPadding, paddingTop: spacing.sm },
});
