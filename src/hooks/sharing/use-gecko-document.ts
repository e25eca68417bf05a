import { useMutation } from "@tanstack/react-query";
import { useLocales } from "expo-localization";
import { useTranslation } from "react-i18next";

import { unwrapResponse } from "@/api/client";
import { useUserSession } from "@/hooks/session/use-user-session";
import { useLocale } from "@/hooks/use-locale";
import { usePlatformServices } from "@/platform/platform-context";
import { getTodayDate } from "@/utils/calendar-date";

/** In points. */
const PAGE_SIZES = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
  label: { width: 252, height: 144 },
};
const LETTER_REGIONS = ["US", "CA", "MX", "PH"];

export type DocumentKind = "certificate" | "label";

/** Fetches a gecko's certificate or label, then prints it or shares it as a PDF. */
export function useGeckoDocument({ id, name }: { id: string; name: string }, kind: DocumentKind) {
  const { t } = useTranslation();
  const { api } = useUserSession();
  const { printing } = usePlatformServices();
  const { language } = useLocale();
  const [{ regionCode }] = useLocales();
  const paper = LETTER_REGIONS.includes(regionCode ?? "") ? "letter" : "a4";

  return useMutation({
    async mutationFn(action: "print" | "share") {
      const issuedOn = getTodayDate();
      const html = await unwrapResponse(
        api.GET("/geckos/{id}/documents/{kind}", {
          params: { path: { id, kind }, query: { language, paper, issuedOn } },
          parseAs: "text",
        }),
      );
      // On a printer's full page a label keeps its size; as a PDF it is a page of its own.
      if (action === "print") return printing.printHtml({ html, ...PAGE_SIZES[paper] });
      const fileName = `${name} - ${t(`sharing.documents.${kind}.title`)}.pdf`;
      return printing.sharePdf({
        html,
        fileName,
        ...PAGE_SIZES[kind === "label" ? "label" : paper],
      });
    },
  });
}
