import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";

import { showToast } from "@/state/toast";

/** Returns a function that copies a text to the clipboard and reports the result in a toast. */
export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  return async (text) => {
    const isCopied = await setStringAsync(text).catch(() => false);
    showToast(t(isCopied ? "common.copied" : "errors.unknown"), {
      tone: isCopied ? "success" : "error",
    });
  };
}
