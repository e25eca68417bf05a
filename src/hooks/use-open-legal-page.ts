import { openBrowserAsync } from "expo-web-browser";

import { API_URL } from "@/api/api-url";

import { useLocale } from "./use-locale";

export type LegalPage = "terms" | "rules" | "privacy" | "support";

/** Returns a function that opens one of the server's pages in the app's language. */
export function useOpenLegalPage(): (page: LegalPage) => void {
  const { language } = useLocale();
  return (page) => void openBrowserAsync(`${API_URL}/legal/${page}?language=${language}`);
}
