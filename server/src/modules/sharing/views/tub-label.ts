import { html } from "../../../html/html.ts";
import type { PrintablePedigree } from "../documents.ts";
import type { Locale } from "./locale.ts";
import { getMorphLabel, renderSexSign } from "./parts.ts";
import { renderPrintPage } from "./print-page.ts";

const MAX_LARGE_NAME_LENGTH = 8;

/** 3.5 by 2 inches. On larger paper it keeps that size, and the border is the cutting line. */
const LABEL_STYLES = `
.paper { max-width: 3.5in; }
@media (min-width: 5in) { .paper { margin-top: 0.5in; } }
.label { display: flex; align-items: center; height: 54cqw; margin: 1cqw; padding-left: 1.1em; overflow: hidden; border: 1px solid var(--border); border-radius: 0.9em; font-size: 3.5cqw; line-height: 1.35; }
.label > div { display: grid; flex: 1; grid-template-columns: minmax(0, 1fr); gap: 0.2em; }
h1 { display: flex; gap: 0.25em; font-size: 1.8em; }
h1.long { font-size: 1.2em; }
h1.long .name { -webkit-line-clamp: 2; }
.name { display: -webkit-box; overflow: hidden; -webkit-box-orient: vertical; -webkit-line-clamp: 1; }
.numeric { color: var(--accent); font-size: 1.1em; }
.label .secondary { font-size: 0.86em; }
.pair { display: grid; grid-template-columns: repeat(3, minmax(0, max-content)); gap: 0.3em; }
.label .brand { gap: 0.4em; margin-top: 0.45em; font-size: 0.9em; }
.label .brand img { width: 1.4em; border-radius: 0.35em; }
.qr-code { flex: none; width: 12em; }
`;

export function renderTubLabel(pedigree: PrintablePedigree, locale: Locale): string {
  const { gecko, assets, ancestorsBySlot } = pedigree;
  const { texts } = locale;
  const [sireName, damName] = [2, 3].map((slot) => {
    const relative = ancestorsBySlot.get(slot)?.relative;
    return relative && "name" in relative ? relative.name : undefined;
  });

  return renderPrintPage(pedigree, locale, {
    styles: LABEL_STYLES,
    body: html`<div class="paper">
      <div class="label">
        <div>
          <h1 class="${gecko.name.length > MAX_LARGE_NAME_LENGTH && "long"}">
            <span class="name">${gecko.name}</span>${renderSexSign(gecko.sex, locale)}
          </h1>
          <p class="numeric single-line">${gecko.idCode}</p>
          <p class="single-line">${getMorphLabel(gecko, locale) || locale.texts.species}</p>
          ${gecko.hatchDate && html`<p class="secondary single-line">${texts.hatched} ${locale.formatHatchDate(gecko)}</p>`}
          ${(sireName ?? damName) && html`<p class="secondary pair"><span class="single-line">${sireName ?? "?"}</span>×<span class="single-line">${damName ?? "?"}</span></p>`}
          <p class="brand"><img src="${assets.iconUrl}" alt="" />Crestkin</p>
        </div>
        <img class="qr-code" src="${assets.qrCodeUrl}" alt="${texts.qrCode}" />
      </div>
    </div>`,
  });
}
