import { html, type Html } from "../../../html/html.ts";
import type { WeightEntry } from "../../weights/schemas.ts";
import type { Locale } from "./locale.ts";

const PLOT = { left: 6, right: 296, top: 10, bottom: 130 };
const VIEW_BOX = "0 0 336 154";
/** More dots than this would merge into the line. */
const MAX_DOT_COUNT = 40;

export const GROWTH_STYLES = `
.growth { display: block; width: 100%; }
.growth text { fill: var(--text-secondary); font-size: 10.5px; }
.growth line { stroke: var(--border); }
.growth polygon { fill: var(--accent); opacity: 0.12; }
.growth polyline { fill: none; stroke: var(--accent); stroke-width: 2.2; stroke-linejoin: round; }
.growth circle { fill: var(--surface); stroke: var(--accent); stroke-width: 1.8; }
`;

/** `entries` are oldest first. One entry makes no chart. */
export function renderGrowthChart(entries: WeightEntry[], locale: Locale): Html | undefined {
  const [first] = entries;
  const last = entries.at(-1);
  if (!first || !last || first === last) return undefined;

  const maxGrams = Math.ceil(Math.max(...entries.map(({ grams }) => grams)) / 10) * 10;
  const startTime = Date.parse(first.date);
  const duration = Date.parse(last.date) - startTime;
  const getY = (grams: number) => PLOT.bottom - (grams / maxGrams) * (PLOT.bottom - PLOT.top);
  const points = entries.map(({ date, grams }) => ({
    x: (PLOT.left + ((Date.parse(date) - startTime) / duration) * (PLOT.right - PLOT.left)).toFixed(
      1,
    ),
    y: getY(grams).toFixed(1),
  }));
  const line = points.map(({ x, y }) => `${x},${y}`).join(" ");
  const describeEntry = ({ date, grams }: WeightEntry) =>
    `${locale.formatGrams(grams)} (${locale.formatDate(date)})`;
  const summary = locale.texts.formatGrowthSummary(describeEntry(first), describeEntry(last));

  return html`<svg class="growth" viewBox="${VIEW_BOX}" role="img" aria-label="${summary}">
    ${[0, maxGrams / 2, maxGrams].map(
      (grams) =>
        html`<line x1="${PLOT.left}" x2="${PLOT.right}" y1="${getY(grams)}" y2="${getY(grams)}" />
          <text x="${PLOT.right + 9}" y="${getY(grams) + 4}">${grams} g</text>`,
    )}
    <polygon points="${PLOT.left},${PLOT.bottom} ${line} ${PLOT.right},${PLOT.bottom}" />
    <polyline points="${line}" />
    ${points.length <= MAX_DOT_COUNT && points.map(({ x, y }) => html`<circle cx="${x}" cy="${y}" r="3" />`)}
    <text x="${PLOT.left}" y="${PLOT.bottom + 19}">${locale.formatDate(first.date)}</text>
    <text x="${PLOT.right}" y="${PLOT.bottom + 19}" text-anchor="end">
      ${locale.formatDate(last.date)}
    </text>
  </svg>`;
}
