import type { ReactNode, Ref } from "react";
import { ScrollView, StyleSheet, type ScrollViewProps } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { screenPadding, spacing } from "@/constants/theme";
import { useScrollBottomPadding } from "@/hooks/use-scroll-bottom-padding";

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

const styles = StyleSheet.create({
  fill: { flex: 1 },
  padded: { gap: spacing.lg, paddingHorizontal: screenPadding, paddingTop: spacing.sm },
});
