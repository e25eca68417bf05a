export const languages = ["en", "ko"] as const;

export type Language = (typeof languages)[number];
export type LanguagePreference = Language | "system";

/** Each language's name in that language, so it is readable whichever one is active. */
export const languageNames: Record<Language, string> = { en: "English", ko: "한국어" };

type DeviceLocale = { languageCode: string | null; languageTag: string };

function findDeviceLanguage(deviceLocales: readonly DeviceLocale[]): Language | undefined {
  return deviceLocales
    .map(({ languageCode }) => languages.find((language) => language === languageCode))
    .find((language) => language !== undefined);
}

/** `languageTag` keeps the device's region (`en-GB`) when the device lists the chosen language. */
export function resolveLocale(
  preference: LanguagePreference,
  deviceLocales: readonly DeviceLocale[],
): { language: Language; languageTag: string } {
  const language =
    preference === "system" ? (findDeviceLanguage(deviceLocales) ?? "en") : preference;
  const deviceLocale = deviceLocales.find(({ languageCode }) => languageCode === language);
  return { language, languageTag: deviceLocale?.languageTag ?? language };
}
