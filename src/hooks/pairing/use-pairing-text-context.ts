import { useTranslation } from "react-i18next";

import { useCatalog } from "@/hooks/geckos/use-catalog";
import { useFormatters } from "@/hooks/use-formatters";
import type { PairingTextContext } from "@/utils/pairing/pairing-text";

export function usePairingTextContext(): PairingTextContext {
  return { t: useTranslation().t, formatters: useFormatters(), labels: useCatalog() };
}
