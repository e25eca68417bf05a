import { Modal, View } from "react-native";
import { create } from "zustand";

import { Button, ButtonRow } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { radii, shadows, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/use-theme";
import type { Confirmation } from "@/platform/platform-services";

type OpenDialog = Confirmation & { resolve: (isConfirmed: boolean) => void };

const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

export function showConfirmation(confirmation: Confirmation): Promise<boolean> {
  useDialogStore.getState().dialog?.resolve(false);
  return new Promise((resolve) =>
    useDialogStore.setState({ dialog: { ...confirmation, resolve } }),
  );
}

function closeDialog(isConfirmed: boolean) {
  const { dialog } = useDialogStore.getState();
  useDialogStore.setState({ dialog: null });
  dialog?.resolve(isConfirmed);
}

export function ConfirmationDialog() {
  const styles = useStyles();
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) return null;

  return (
    <Modal transparent aria-label={dialog.title} onRequestClose={() => closeDialog(false)}>
      <View style={styles.backdrop}>
        <View role="alertdialog" aria-label={dialog.title} style={styles.dialog}>
          <View style={styles.text}>
            <Text variant="headline">{dialog.title}</Text>
            {dialog.message ? <Text color="textSecondary">{dialog.message}</Text> : null}
          </View>
          <ButtonRow>
            {dialog.cancelLabel !== null && (
              <Button
                label={dialog.cancelLabel}
                variant="secondary"
                onPress={() => closeDialog(false)}
              />
            )}
            <Button
              label={dialog.confirmLabel}
              variant={dialog.isDestructive ? "danger" : "primary"}
              onPress={() => closeDialog(true)}
            />
          </ButtonRow>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    justifyContent: "center",
    padding: spacing.xl,
    backgroundColor: "rgba(0, 0, 0, 0.45)",
  },
  dialog: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  text: { gap: 6, padding: spacing.sm },
}));
