import { html, type Html } from "../../../html/html.ts";
import { catalog, findTrait, listTraitValues, type TraitSelection } from "../../catalog/catalog.ts";
import type { GeckoDetail } from "../../geckos/schemas.ts";
import { WINDOW_SLOT_COUNT } from "../../lineage/pedigree.ts";
import type { SharedPedigree } from "../shared-pedigree.ts";
import type { Locale } from "./locale.ts";

/** U+FE0E asks for the text glyph, where a phone would draw an emoji. */
const SEX_SIGNS = { male: "♂\uFE0E", female: "♀\uFE0E" };

/** Sizes are in em, so that the page and the printed documents scale the same parts. */
export const PART_STYLES = `
body { word-break: keep-all; overflow-wrap: anywhere; }
h1, h2, p, dl, dd, ul { margin: 0; padding: 0; }
ul { list-style: none; }
.overline { color: var(--text-secondary); font: 600 0.72em/1.3 system-ui, sans-serif; letter-spacing: 0.11em; text-transform: uppercase; }
.numeric { font-family: "Space Mono", ui-monospace, monospace; font-weight: 700; }
.single-line { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.sex { font-family: system-ui, sans-serif; font-size: 0.85em; }
.sex.male { color: var(--male); }
.sex.female { color: var(--female); }
.chips { display: flex; flex-wrap: wrap; gap: 0.45em; }
.chip { padding: 0.3em 0.85em; border-radius: 1.2em; background: var(--accent-surface); color: var(--accent); font-size: 0.85em; font-weight: 600; }
.chip.caution, .chip.incomplete { background: var(--warning-surface); color: var(--warning); }
.chip.highRisk { background: var(--danger-surface); color: var(--danger); }
.chip.trait { border: 1px solid var(--border); background: var(--surface); color: var(--text); font-weight: 500; }
.inbreeding .value { display: flex; flex-wrap: wrap; align-items: center; gap: 0.2em 0.7em; }
.inbreeding .numeric { font-size: 1.9em; line-height: 1.3; }
.inbreeding .secondary { margin-top: 0.35em; font-size: 0.88em; }
`;

export function renderSexSign(sex: GeckoDetail["sex"], { texts }: Locale): Html | false {
  return (
    sex !== "unsexed" &&
    html`<span class="sex ${sex}" role="img" aria-label="${texts.sexes[sex]}"
      >${SEX_SIGNS[sex]}</span
    >`
  );
}

/** Worded as in the app: the base colour, then the combination or the morph. */
export function getMorphLabel(gecko: TraitSelection, locale: Locale): string {
  const values = listTraitValues(gecko);
  const combination = catalog.combinations.find(({ traitIds }) =>
    traitIds.every((traitId) => values.includes(traitId)),
  );
  const baseColor = values.find((value) => findTrait(value)?.category === "baseColor");
  // A marketplace export leaves the morph among the traits.
  const morph = gecko.morph || gecko.traits.find((value) => findTrait(value)?.isMorph);
  const names = [
    baseColor && baseColor !== morph && locale.formatTrait(baseColor),
    combination ? locale.formatName(combination) : morph && locale.formatTrait(morph),
  ];
  return names.filter(Boolean).join(" ");
}

function renderFact(label: string, value: string): Html {
  return html`<div class="fact">
    <dt class="overline">${label}</dt>
    <dd class="numeric">${value}</dd>
  </div>`;
}

export function renderFacts(gecko: GeckoDetail, locale: Locale): Html {
  const { texts } = locale;
  const { latestWeight } = gecko;
  return html`<dl class="facts">
    ${renderFact(texts.idCode, gecko.idCode)} ${renderFact(texts.sex, texts.sexes[gecko.sex])}
    ${renderFact(texts.hatched, locale.formatHatchDate(gecko))}
    ${renderFact(texts.weight, latestWeight ? locale.formatGrams(latestWeight.grams) : texts.notRecorded)}
  </dl>`;
}

export function renderVerifiedChip({ lineage }: SharedPedigree, { texts }: Locale): Html | false {
  return (
    lineage.hasVerifiedBloodline && html`<span class="chip">✓ ${texts.verifiedBloodline}</span>`
  );
}

export function renderInbreeding({ lineage }: SharedPedigree, locale: Locale): Html {
  const { texts } = locale;
  return html`<div class="inbreeding">
    <h2 class="overline">${texts.inbreeding}</h2>
    <p class="value">
      <span class="numeric">${locale.formatPercent(lineage.coefficient)}</span>
      <span class="chip ${lineage.rating}">${texts.ratings[lineage.rating]}</span>
      ${lineage.isIncomplete && html`<span class="chip incomplete">${texts.incompletePedigree}</span>`}
    </p>
    <p class="secondary">
      ${texts.formatKnownSlots(lineage.knownSlotCount, WINDOW_SLOT_COUNT)}
      ${lineage.hasPendingLinks && texts.countsPendingLinks}
    </p>
  </div>`;
}
