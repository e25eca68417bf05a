import { useTranslation } from "react-i18next";

import { LIMITS } from "@/api/limits";
import { useFormatters } from "@/hooks/use-formatters";
import { parseGrams } from "@/utils/weights/parse-grams";

/** Returns a function that gives the typed weight, or the message to show beside the field. */
export function useGramsParser() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const range = {
    min: formatNumber(LIMITS.weightMinGrams),
    max: formatNumber(LIMITS.weightMaxGrams),
  };

  return function readGrams(text: string) {
    const result = parseGrams(text, LIMITS);
    if ("grams" in result) return { grams: result.grams, errorMessage: undefined };
    return { grams: undefined, errorMessage: t(`growth.form.errors.${result.error}`, range) };
  };
}
