import { openBrowserAsync } from "expo-web-browser";
import { useTranslation } from "react-i18next";

import { API_URL } from "@/api/api-url";
import { showToast } from "@/state/toast";

import { useLocale } from "./use-locale";

export type LegalPage = "terms" | "rules" | "privacy" | "support";

/** Returns a function that opens one of the server's pages in the app's language. */
export function useOpenLegalPage(): (page: LegalPage) => void {
  const { t } = useTranslation();
  const { language } = useLocale();
  return (page) => {
    // Android rejects when no browser is enabled.
    openBrowserAsync(`${API_URL}/legal/${page}?language=${language}`).catch(() =>
      showToast(t("shell.browserUnavailable"), { tone: "error" }),
    );
  };
}
