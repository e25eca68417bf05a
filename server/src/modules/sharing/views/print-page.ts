import type { Html } from "../../../html/html.ts";
import { renderPage } from "../../../html/page.ts";
import type { PrintablePedigree } from "../documents.ts";
import type { Locale } from "./locale.ts";
import { PART_STYLES } from "./parts.ts";

/**
 * iOS, Android and browsers map CSS pixels to paper differently. So a document takes its font
 * size from the width of `.paper` (in cqw), and sizes everything else in em.
 */
const PRINT_STYLES = `
@page { margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
@media print { body { background: #fff; } }
.paper { container-type: inline-size; margin: 0 auto; }
.qr-code { display: block; background: #fff; }
`;

export function renderPrintPage(
  { gecko, assets }: PrintablePedigree,
  locale: Locale,
  { styles, body }: { styles: string; body: Html },
): string {
  return renderPage({
    title: `${gecko.name} · Crestkin`,
    language: locale.language,
    styles: assets.fontStyles + PART_STYLES + PRINT_STYLES + styles,
    body,
  });
}
