import { html, type Html } from "../../../html/html.ts";
import { BRAND, renderPage } from "../../../html/page.ts";
import type { GeckoDetail } from "../../geckos/schemas.ts";
import { WINDOW_GENERATION_COUNT } from "../../lineage/pedigree.ts";
import type { SharedPedigree } from "../shared-pedigree.ts";
import { GROWTH_STYLES, renderGrowthChart } from "./growth-chart.ts";
import type { Locale } from "./locale.ts";
import {
  getMorphLabel,
  PART_STYLES,
  renderFacts,
  renderInbreeding,
  renderSexSign,
  renderVerifiedChip,
} from "./parts.ts";
import { PEDIGREE_STYLES, renderLegend, renderPedigreeChart } from "./pedigree-chart.ts";

const NO_INDEX = html`<meta name="robots" content="noindex, nofollow, noimageindex" />`;

const PAGE_STYLES = `
main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; padding-top: 16px; }
h1 { font-size: 2.1rem; }
section { display: grid; grid-template-columns: minmax(0, 1fr); gap: 10px; }
.hero { display: block; width: 100%; height: auto; aspect-ratio: 1; border-radius: 28px; background: var(--surface-muted); object-fit: cover; }
.facts { display: grid; grid-template-columns: repeat(auto-fit, minmax(8.5em, 1fr)); gap: 10px; }
.fact { padding: 12px 14px; border: 1px solid var(--border); border-radius: 20px; background: var(--surface); }
.photos { display: grid; grid-template-columns: repeat(3, 1fr); gap: 8px; }
.photos img { display: block; width: 100%; height: auto; aspect-ratio: 1; border-radius: 14px; background: var(--surface-muted); object-fit: cover; }
.chart { --ancestor-width: 9em; overflow-x: auto; margin: 0 -16px; padding: 4px 16px; }
.chart > .parents { width: max-content; }
.chart .single-line { white-space: normal; }
.keeper { font-family: Solway, Georgia, serif; font-size: 1.15em; font-weight: 700; }
.footnote { color: var(--text-secondary); font-size: 0.82em; text-align: center; }
.notice { padding-top: 18vh; text-align: center; text-wrap: balance; }
@media (min-width: 600px) { .hero { aspect-ratio: 5 / 4; } .growth text { font-size: 7px; } }
@media (min-width: 1000px) { .chart { margin: 0 -180px; } .chart > .parents { margin: 0 auto; } }
`;

function renderPreviewTags({ url, gecko }: SharedPedigree, locale: Locale): Html {
  const { texts } = locale;
  const description = [
    getMorphLabel(gecko, locale) || texts.species,
    texts.sexes[gecko.sex],
    gecko.hatchDate && `${texts.hatched} ${locale.formatHatchDate(gecko)}`,
  ];
  return html`${NO_INDEX}
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Crestkin" />
    <meta property="og:url" content="${url}" />
    <meta property="og:title" content="${gecko.name} · ${texts.pedigree}" />
    <meta property="og:description" content="${description.filter(Boolean).join(" · ")}" />
    ${gecko.coverPhoto && html`<meta property="og:image" content="${gecko.coverPhoto.urls.medium}" />`}
    <meta name="twitter:card" content="${gecko.coverPhoto ? "summary_large_image" : "summary"}" />`;
}

function renderOtherPhotos({ name, photos }: GeckoDetail, { texts }: Locale): Html | false {
  const links = photos
    .slice(1)
    .map(
      ({ urls }, index) =>
        html`<a href="${urls.large}"
          ><img src="${urls.small}" alt="${texts.formatPhotoLabel(name, index + 2)}" loading="lazy"
        /></a>`,
    );
  return (
    links.length > 0 &&
    html`<section>
      <h2 class="overline">${texts.photos}</h2>
      <div class="photos">${links}</div>
    </section>`
  );
}

function renderKeeper({ id, owner }: GeckoDetail, { texts }: Locale): Html {
  return html`<section class="card">
    <div>
      <h2 class="overline">${texts.keptBy}</h2>
      <p class="keeper">${owner.displayName}</p>
      <p class="secondary">@${owner.handle}</p>
    </div>
    <a class="button" href="crestkin://geckos/${id}">${texts.openApp}</a>
    <p class="footnote">${texts.openHint}</p>
  </section>`;
}

export function renderSharePage(pedigree: SharedPedigree, locale: Locale): string {
  const { gecko } = pedigree;
  const { texts } = locale;
  const growthChart = renderGrowthChart(gecko.weights, locale);
  const chartOptions = { generationCount: WINDOW_GENERATION_COUNT, isFullGrid: false };
  return renderPage({
    title: `${gecko.name} · Crestkin`,
    language: locale.language,
    head: renderPreviewTags(pedigree, locale),
    styles: PART_STYLES + PEDIGREE_STYLES + GROWTH_STYLES + PAGE_STYLES,
    body: html`<main>
      ${BRAND}
      ${gecko.coverPhoto && html`<a href="${gecko.coverPhoto.urls.large}"><img class="hero" src="${gecko.coverPhoto.urls.medium}" alt="${texts.formatPhotoLabel(gecko.name, 1)}" /></a>`}
      <section>
        <div>
          <h1>${gecko.name} ${renderSexSign(gecko.sex, locale)}</h1>
          <p class="secondary">${getMorphLabel(gecko, locale) || texts.species}</p>
        </div>
        <div class="chips">
          ${renderVerifiedChip(pedigree, locale)}
          ${gecko.traits.map((trait) => html`<span class="chip trait">${locale.formatTrait(trait)}</span>`)}
        </div>
      </section>
      ${renderFacts(gecko, locale)} ${renderOtherPhotos(gecko, locale)}
      ${
        growthChart &&
        html`<section class="card">
          <h2 class="overline">${texts.growth}</h2>
          ${growthChart}
        </section>`
      }
      <section>
        <h2 class="overline">${texts.pedigree}</h2>
        <div class="chart" tabindex="0" role="group" aria-label="${texts.pedigree}">
          ${renderPedigreeChart(pedigree, locale, chartOptions)}
        </div>
        ${renderLegend(locale)}
      </section>
      <section class="card">${renderInbreeding(pedigree, locale)}</section>
      ${renderKeeper(gecko, locale)}
      <p class="footnote">${texts.disclaimer}</p>
    </main>`,
  });
}

/** The same page for a revoked link and for one that never existed. */
export function renderLinkOffPage({ language, texts }: Locale): string {
  return renderPage({
    title: `${texts.linkOffTitle} · Crestkin`,
    language,
    head: NO_INDEX,
    styles: PART_STYLES + PAGE_STYLES,
    body: html`<main>
      ${BRAND}
      <section class="notice">
        <h1>${texts.linkOffTitle}</h1>
        <p class="secondary">${texts.linkOffMessage}</p>
      </section>
    </main>`,
  });
}
