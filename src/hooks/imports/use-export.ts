import { useMutation } from "@tanstack/react-query";

import { API_URL } from "@/api/api-url";
import type { paths } from "@/api/schema";
import { useUserSession } from "@/hooks/session/use-user-session";
import { usePlatformServices } from "@/platform/platform-context";
import { getTodayDate } from "@/utils/calendar-date";

const EXPORTS = {
  csv: { path: "/exports/geckos.csv", mimeType: "text/csv" },
  zip: { path: "/exports/collection.zip", mimeType: "application/zip" },
} satisfies Record<string, { path: keyof paths; mimeType: string }>;

export type ExportFormat = keyof typeof EXPORTS;

/** Downloads an export to disk and opens the share sheet. */
export function useExport() {
  const { authorizationHeader } = useUserSession();
  const { sharing } = usePlatformServices();
  return useMutation({
    mutationFn: (format: ExportFormat) =>
      sharing.shareDownload({
        url: API_URL + EXPORTS[format].path,
        headers: authorizationHeader,
        mimeType: EXPORTS[format].mimeType,
        fileName: `crestkin-${getTodayDate()}.${format}`,
      }),
  });
}
