import { createContext, use } from "react";

import { createFormatters, type Formatters } from "@/utils/formatters";

export const FormattersContext = createContext(createFormatters("en"));

/** Date and number formatters in the app's language. */
export function useFormatters(): Formatters {
  return use(FormattersContext);
}
