import { router, usePreventRemove } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useConfirm } from "./use-confirm";

type DiscardOptions = { title?: string; message?: string; onDiscard?: () => void };

/** Returns a function that asks whether to discard unsaved changes, and resolves to the answer. */
export function useConfirmDiscard(options: DiscardOptions = {}): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: options.title ?? t("shell.discard.title"),
      message: options.message ?? t("shell.discard.message"),
      confirmLabel: t("shell.discard.confirm"),
      cancelLabel: t("shell.discard.cancel"),
      isDestructive: true,
    });
}

/**
 * Asks before Back, Close or a swipe removes a screen with unsaved changes. After saving, call
 * `closeScreen`, or `allowRemoval` and then any navigation.
 */
export function useDiscardConfirmation(hasChanges: boolean, options: DiscardOptions = {}) {
  const confirmDiscard = useConfirmDiscard(options);
  const [isRemovalAllowed, setIsRemovalAllowed] = useState(false);

  const disablePrevention = usePreventRemove(
    hasChanges && !isRemovalAllowed,
    async ({ repeat }) => {
      if (!(await confirmDiscard())) return;
      setIsRemovalAllowed(true);
      options.onDiscard?.();
      repeat();
    },
  );

  function allowRemoval() {
    setIsRemovalAllowed(true);
    disablePrevention();
  }

  function closeScreen() {
    allowRemoval();
    router.back();
  }

  return { allowRemoval, closeScreen };
}
