import { useTranslation } from "react-i18next";

import { countCharacters } from "@/utils/text";

/** Returns a factory of react-hook-form validators that limit a text's length in graphemes. */
export function useLengthValidator() {
  const { t } = useTranslation();
  return (limit: number) => (text: string) =>
    countCharacters(text.trim()) <= limit || t("ui.tooLong", { limit });
}
