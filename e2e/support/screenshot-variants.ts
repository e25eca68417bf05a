import type { Page } from "@playwright/test";

const PREFERENCES_STORAGE_KEY = "preferences\\display";

type Variant = {
  colorScheme: "light" | "dark";
  width: number;
  textScale: number;
  language: string;
};

export const DEFAULT_VARIANT: Variant = {
  colorScheme: "light",
  width: 393,
  textScale: 1,
  language: "en",
};

const VARIANTS: Record<string, Variant> = {
  light: DEFAULT_VARIANT,
  dark: { ...DEFAULT_VARIANT, colorScheme: "dark" },
  narrow: { ...DEFAULT_VARIANT, width: 320 },
  wide: { ...DEFAULT_VARIANT, width: 430 },
  "large-text": { ...DEFAULT_VARIANT, width: 320, textScale: 2 },
  korean: { ...DEFAULT_VARIANT, language: "ko" },
};

/** Parses a comma-separated list of variant names, or "all". */
export function parseVariants(list = "light,dark"): [name: string, variant: Variant][] {
  if (list === "all") return Object.entries(VARIANTS);
  return list.split(",").map((name) => {
    const variant = VARIANTS[name];
    if (variant) return [name, variant];
    throw new Error(`variant is "${name}", expected one of ${Object.keys(VARIANTS).join(", ")}`);
  });
}

/** Changes the open page in place, so that one page load and one set of locators serve them all. */
export async function applyVariant(page: Page, variant: Variant): Promise<void> {
  const { colorScheme, width, textScale, language } = variant;
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height: page.viewportSize()?.height ?? 852 });
  await page.evaluate(
    ({ key, state }) => {
      const stored = JSON.parse(localStorage.getItem(key) ?? "{}");
      const value = JSON.stringify({ version: 0, state: { ...stored.state, ...state } });
      localStorage.setItem(key, value);
      dispatchEvent(new StorageEvent("storage", { key }));
    },
    { key: PREFERENCES_STORAGE_KEY, state: { textScale, language } },
  );
}
