import { useDisplayPreferences } from "@/state/display-preferences";

/** Applies display preferences that another tab, or the screenshot run, writes to localStorage. */
export function syncPreferencesAcrossTabs(): void {
  window.addEventListener("storage", () => void useDisplayPreferences.persist.rehydrate());
}
