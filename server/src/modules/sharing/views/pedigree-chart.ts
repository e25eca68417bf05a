import { html, type Html } from "../../../html/html.ts";
import type { ParentLink } from "../../lineage/schemas.ts";
import type { SharedAncestor, SharedPedigree } from "../shared-pedigree.ts";
import type { Locale } from "./locale.ts";
import { getMorphLabel, renderSexSign } from "./parts.ts";

/** Nested lists: each branch is a box beside the list of its two parents, joined by an elbow. */
export const PEDIGREE_STYLES = `
.parents { display: grid; }
.branch { --line: 0.11em solid var(--accent); position: relative; display: flex; align-items: center; padding-left: 1.1em; }
.branch.pending { --line: 0.11em dashed var(--warning); }
.branch.stated { --line: 0.11em dotted var(--text-secondary); }
.branch.unknown { --line: 0.11em solid var(--border); }
.branch::before { content: ""; position: absolute; left: 0; width: 1.1em; height: 50%; border-left: var(--line); }
.branch.sire::before { top: 50%; border-top: var(--line); border-top-left-radius: 0.7em; }
.branch.dam::before { bottom: 50%; border-bottom: var(--line); border-bottom-left-radius: 0.7em; }
.ancestor { flex: none; width: var(--ancestor-width); margin: 0.22em 0; padding: 0.45em 0.7em; border: 1px solid var(--border); border-radius: 0.8em; background: var(--surface); line-height: 1.3; }
.ancestor + .parents { position: relative; padding-left: 0.7em; }
.ancestor + .parents::before { content: ""; position: absolute; top: 50%; left: 0; width: 0.7em; border-top: 0.11em solid var(--border); }
.ancestor .name { display: flex; gap: 0.3em; font-family: Solway, Georgia, serif; font-size: 0.95em; font-weight: 700; }
.ancestor .detail { color: var(--text-secondary); font-size: 0.74em; }
.ancestor .unnamed { color: var(--text-secondary); font-size: 0.82em; font-weight: 600; }
.ancestor.repeated { border-color: var(--highlight); background: var(--highlight-surface); }
.unknown > .ancestor { border-style: dashed; background: none; }
.unknown > .ancestor .unnamed { font-weight: 400; }
.legend { display: flex; flex-wrap: wrap; gap: 0.2em 1.2em; color: var(--text-secondary); font-size: 0.78em; }
.legend li::before { content: ""; display: inline-block; width: 1.5em; margin-right: 0.45em; border-top: 0.15em solid var(--accent); vertical-align: middle; }
.legend .pending::before { border-top: 0.15em dashed var(--warning); }
.legend .stated::before { border-top: 0.15em dotted var(--text-secondary); }
.legend .repeated::before { width: 0.95em; height: 0.95em; border: 0.12em solid var(--highlight); border-radius: 0.3em; background: var(--highlight-surface); }
`;

interface ChartOptions {
  generationCount: number;
  /** Draws the empty slots above an unknown ancestor too, which gives a full, regular grid. */
  isFullGrid: boolean;
}

function getLinkLabel(link: ParentLink, { texts }: Locale): string {
  if (link.state === "stated") return texts.linkStates.stated;
  if (link.state !== "verified") return texts.linkStates.pending;
  if (link.isRecordedByOwner) return texts.linkStates.recorded;
  const handle = link.confirmedByHandle;
  return handle ? texts.formatConfirmedBy(handle) : texts.linkStates.confirmed;
}

function getDetails({ relative, occurrenceCount }: SharedAncestor, locale: Locale): string {
  return [
    occurrenceCount > 1 && locale.texts.formatOccurrences(occurrenceCount),
    relative.kind === "gecko" && (getMorphLabel(relative, locale) || relative.idCode),
    relative.kind === "external" && relative.breederName,
  ]
    .filter(Boolean)
    .join(" · ");
}

function renderAncestor(ancestor: SharedAncestor, locale: Locale): Html {
  const { relative, link, occurrenceCount } = ancestor;
  const title =
    relative.kind === "gecko" || relative.kind === "external"
      ? html`<p class="name">
          <span class="single-line">${relative.name}</span>${renderSexSign(relative.sex, locale)}
        </p>`
      : html`<p class="unnamed">${locale.texts.unnamedAncestors[relative.kind]}</p>`;
  return html`<div class="ancestor ${occurrenceCount > 1 && "repeated"}">
    ${title}
    <p class="detail single-line">${getDetails(ancestor, locale)}</p>
    <p class="detail single-line">${link && getLinkLabel(link, locale)}</p>
  </div>`;
}

export function renderPedigreeChart(
  { ancestorsBySlot }: SharedPedigree,
  locale: Locale,
  { generationCount, isFullGrid }: ChartOptions,
): Html {
  function hasParentColumn(slot: number): boolean {
    const ancestor = ancestorsBySlot.get(slot);
    if (slot >= 2 ** generationCount || ancestor?.isExpandable === false) return false;
    return isFullGrid || ancestorsBySlot.has(slot * 2) || ancestorsBySlot.has(slot * 2 + 1);
  }

  function renderBranch(slot: number, role: "sire" | "dam"): Html {
    const ancestor = ancestorsBySlot.get(slot);
    const box = ancestor
      ? renderAncestor(ancestor, locale)
      : html`<div class="ancestor">
          <p class="unnamed">${locale.texts.unknownParents[role]}</p>
        </div>`;
    return html`<li
      class="branch ${role} ${ancestor?.link?.state ?? "unknown"}"
      aria-label="${locale.texts.roles[role]}"
    >
      ${box}${hasParentColumn(slot) && renderParents(slot)}
    </li>`;
  }

  function renderParents(slot: number): Html {
    return html`<ul class="parents">
      ${renderBranch(slot * 2, "sire")}${renderBranch(slot * 2 + 1, "dam")}
    </ul>`;
  }

  return renderParents(1);
}

export function renderLegend({ texts }: Locale): Html {
  return html`<ul class="legend" aria-hidden="true">
    ${Object.entries(texts.legend).map(([state, label]) => html`<li class="${state}">${label}</li>`)}
  </ul>`;
}
