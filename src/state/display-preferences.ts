import { createMMKV } from "react-native-mmkv";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { ColorScheme } from "@/constants/theme";
import type { LanguagePreference } from "@/i18n/languages";

export const TEXT_SCALES = [1, 1.3, 1.6, 2] as const;

export type DisplayPreferences = {
  appearance: ColorScheme | "system";
  language: LanguagePreference;
  /** Multiplies the system's font scale. */
  textScale: (typeof TEXT_SCALES)[number];
};

// These preferences belong to the device, not to a user: they apply on Sign-in too.
const storage = createMMKV({ id: "preferences" });

export const useDisplayPreferences = create<DisplayPreferences>()(
  persist((): DisplayPreferences => ({ appearance: "system", language: "system", textScale: 1 }), {
    name: "display",
    storage: createJSONStorage(() => ({
      getItem: (key) => storage.getString(key) ?? null,
      setItem: (key, value) => storage.set(key, value),
      removeItem: (key) => storage.remove(key),
    })),
  }),
);

export function setDisplayPreferences(changes: Partial<DisplayPreferences>) {
  useDisplayPreferences.setState(changes);
}
