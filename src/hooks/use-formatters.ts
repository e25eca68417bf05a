import { createContext, use } from "react";

import { i18n } from "@/i18n";
import { createFormatters, type Formatters } from "@/utils/formatters";

export const FormattersContext = createContext(createFormatters("en", i18n.getFixedT("en")));

/** Date and number formatters in the app's language. */
export function useFormatters(): Formatters {
  return use(FormattersContext);
}
