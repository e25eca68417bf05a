import { createContext, use, type ReactNode } from "react";
import { Modal, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaInsetsContext, type EdgeInsets } from "react-native-safe-area-context";

import { ModalToast } from "./toast-host";

/** The window's safe area. A screen's own insets can include its tab bar, which a modal covers. */
export const WindowInsetsContext = createContext<EdgeInsets>({
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
});

type OverlayModalProps = {
  isVisible?: boolean;
  label?: string;
  /** Android Back, or the screen reader's escape gesture. */
  onClose: () => void;
  children: ReactNode;
};

/** A transparent native modal over the whole window, modal screens included. */
export function OverlayModal({ isVisible = true, label, onClose, children }: OverlayModalProps) {
  const windowInsets = use(WindowInsetsContext);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={isVisible}
      onRequestClose={() => onClose()}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.root} onAccessibilityEscape={onClose}>
        <SafeAreaInsetsContext value={windowInsets}>
          {children}
          <ModalToast />
        </SafeAreaInsetsContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
