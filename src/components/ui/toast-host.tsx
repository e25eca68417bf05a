import { useEffect } from "react";
import { AccessibilityInfo, Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";

import { minTouchTarget, radii, screenPadding, shadows, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";
import { hideToast, useToastStore, type Toast } from "@/state/toast";

import { Icon } from "./icon";
import { Pressable } from "./pressable";
import { Text } from "./text";

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
const TONE_ICONS = { info: "info", success: "checkCircle", error: "error" } as const;

function ToastView({ toast }: { toast: Toast }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { message, tone = "info", action } = toast;

  return (
    <View
      style={[
        styles.container,
        action ? styles.interactive : styles.passive,
        { top: insets.top + minTouchTarget + spacing.md },
      ]}
    >
      <View role="status" style={styles.toast}>
        <Icon name={TONE_ICONS[tone]} size={18} color="background" />
        <Text variant="label" color="background" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Pressable
            hitSlop={spacing.lg}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text variant="label" weight="semibold" color="background" style={styles.action}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}

/** An Android modal is a separate window above `ToastHost`, so it draws the toast again. */
export function ModalToast() {
  const toast = useToastStore((state) => state.toast);
  return toast && Platform.OS === "android" ? <ToastView toast={toast} /> : null;
}

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isLong = toast.action !== undefined || toast.tone === "error";
    const timeout = setTimeout(hideToast, isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;

  // iOS presents modals in their own view controller, above the root view.
  return Platform.OS === "ios" ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      <ToastView toast={toast} />
    </FullWindowOverlay>
  ) : (
    <ToastView toast={toast} />
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    position: "absolute",
    left: screenPadding,
    right: screenPadding,
    alignItems: "center",
  },
  interactive: { pointerEvents: "box-none" },
  passive: { pointerEvents: "none" },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    maxWidth: "100%",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },

  message: { flexShrink: 1 },
  action: { marginLeft: spacing.sm, textDecorationLine: "underline" },
}));
