import { html, type Html } from "../../../html/html.ts";
import type { PrintablePedigree } from "../documents.ts";
import type { Locale } from "./locale.ts";
import {
  getMorphLabel,
  renderFacts,
  renderInbreeding,
  renderSexSign,
  renderVerifiedChip,
} from "./parts.ts";
import { PEDIGREE_STYLES, renderLegend, renderPedigreeChart } from "./pedigree-chart.ts";
import { renderPrintPage } from "./print-page.ts";

const GENERATION_COUNT = 3;
const MAX_LARGE_NAME_LENGTH = 18;

/** A sheet is slightly shorter than its paper (Letter 129.4 cqw, A4 141.4), so it never spills. */
const CERTIFICATE_STYLES = `
@media screen { .paper { max-width: 820px; } }
.sheet { display: flex; flex-direction: column; gap: 1.1em; height: 128cqw; padding: 5.5cqw 6cqw; overflow: hidden; font-size: 1.62cqw; }
.sheet.a4 { gap: 1.5em; height: 140cqw; }
.sheet > * { flex: none; }
header { display: flex; align-items: center; justify-content: space-between; padding-bottom: 0.9em; border-bottom: 0.16em solid var(--accent); }
header .brand { gap: 0.5em; font-size: 1.5em; }
header .brand img { width: 1.7em; border-radius: 0.4em; }
header .overline { color: var(--accent); font-size: 0.95em; }
.identity { display: flex; gap: 1.8em; height: 16em; }
.identity > img { flex: none; width: 18em; border-radius: 1.3em; object-fit: cover; }
.identity > div { display: flex; flex: 1; flex-direction: column; gap: 0.4em; min-width: 0; }
h1 { font-size: 3em; }
h1.long { font-size: 1.5em; }
.morph { display: flex; align-items: center; gap: 0.8em; margin-top: 0.2em; }
.morph b { font-size: 1.15em; }
.morph .chip { flex: none; }
.traits { display: -webkit-box; flex: none; overflow: hidden; font-size: 0.9em; line-height: 1.35; -webkit-box-orient: vertical; -webkit-line-clamp: 3; }
.facts { display: grid; grid-template-columns: 1fr 1fr; gap: 0.5em 1em; margin-top: auto; }
.fact { min-width: 0; }
.fact dd { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.chart-heading { display: flex; align-items: center; justify-content: space-between; }
.sheet > .chart { --ancestor-width: 16.4em; display: grid; flex: 1; min-height: 0; }
.chart .parents { align-self: stretch; grid-template-rows: 1fr 1fr; }
.chart .ancestor:has(+ .parents) .name .single-line { white-space: normal; }
.chart .ancestor { margin: 0; padding-block: 0.32em; }
footer { display: flex; gap: 1.6em; padding-top: 1.1em; border-top: 1px solid var(--border); }
footer > div { display: flex; flex: 1; flex-direction: column; justify-content: space-between; gap: 0.5em; min-width: 0; }
.issue { display: flex; gap: 2.5em; }
.issue div:first-child { min-width: 0; }
.issue div:last-child { flex: none; }
figure { width: 11em; margin: 0; text-align: center; }
.qr-code { width: 10em; margin: -0.8em auto 0; }
.small-print { color: var(--text-secondary); font-size: 0.72em; line-height: 1.35; }
`;

function renderIdentity(pedigree: PrintablePedigree, locale: Locale): Html {
  const { gecko, assets } = pedigree;
  return html`<div class="identity">
    ${assets.photoUrl && html`<img src="${assets.photoUrl}" alt="" />`}
    <div>
      <div>
        <h1 class="${gecko.name.length > MAX_LARGE_NAME_LENGTH ? "long" : "single-line"}">
          ${gecko.name} ${renderSexSign(gecko.sex, locale)}
        </h1>
        <p class="morph">
          <b class="single-line">${getMorphLabel(gecko, locale) || locale.texts.species}</b
          >${renderVerifiedChip(pedigree, locale)}
        </p>
      </div>
      <p class="traits secondary">${gecko.traits.map(locale.formatTrait).join(" · ")}</p>
      ${renderFacts(gecko, locale)}
    </div>
  </div>`;
}

function renderFooter(pedigree: PrintablePedigree, locale: Locale, issuedOn: string): Html {
  const { texts } = locale;
  const { owner } = pedigree.gecko;
  return html`<footer>
    <div>
      ${renderInbreeding(pedigree, locale)}
      <dl class="issue">
        <div>
          <dt class="overline">${texts.keptBy}</dt>
          <dd class="single-line"><b>${owner.displayName}</b> @${owner.handle}</dd>
        </div>
        <div>
          <dt class="overline">${texts.issued}</dt>
          <dd class="numeric">${locale.formatDate(issuedOn)}</dd>
        </div>
      </dl>
      <p class="small-print">${texts.disclaimer}<br />${pedigree.url}</p>
    </div>
    <figure>
      <img class="qr-code" src="${pedigree.assets.qrCodeUrl}" alt="${texts.qrCode}" />
      <figcaption class="small-print">${texts.scanHint}</figcaption>
    </figure>
  </footer>`;
}

export function renderCertificate(
  pedigree: PrintablePedigree,
  locale: Locale,
  { issuedOn, paper }: { issuedOn: string; paper: "a4" | "letter" },
): string {
  const { texts } = locale;
  const chartOptions = { generationCount: GENERATION_COUNT, isFullGrid: true };
  return renderPrintPage(pedigree, locale, {
    styles: PEDIGREE_STYLES + CERTIFICATE_STYLES,
    body: html`<div class="paper">
      <div class="sheet ${paper}">
        <header>
          <div class="brand"><img src="${pedigree.assets.iconUrl}" alt="" />Crestkin</div>
          <p class="overline">${texts.certificate}</p>
        </header>
        ${renderIdentity(pedigree, locale)}
        <div class="chart-heading">
          <h2 class="overline">${texts.pedigree}</h2>
          ${renderLegend(locale)}
        </div>
        <div class="chart">${renderPedigreeChart(pedigree, locale, chartOptions)}</div>
        ${renderFooter(pedigree, locale, issuedOn)}
      </div>
    </div>`,
  });
}
