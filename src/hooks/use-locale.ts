import { useLocales } from "expo-localization";

import { resolveLocale } from "@/i18n/languages";
import { useDisplayPreferences } from "@/state/display-preferences";

/** The app's language, and the BCP 47 tag that formats its dates and numbers. */
export function useLocale() {
  const languagePreference = useDisplayPreferences((preferences) => preferences.language);
  return resolveLocale(languagePreference, useLocales());
}
