import type { Link } from "../../lineage/link-queries.ts";
import { findBrokenLinkRule } from "../../lineage/parent-rules.ts";
import type { ReportProblem } from "../problems.ts";
import type { PlannedGecko } from "./plan-geckos.ts";

/**
 * Undoes each sex or hatch-date change that contradicts a saved link, as the editor refuses it.
 * A pending link is no obstacle: saving rejects it.
 */
export function revertContradictingEdits(
  planned: PlannedGecko[],
  links: Link[],
  report: ReportProblem,
): void {
  const plannedById = new Map(planned.map((gecko) => [gecko.id, gecko]));
  const getEnd = (end: Link["child"]) => plannedById.get(end.id)?.fields ?? end;

  function revertEdit(geckoId: string, field: "sex" | "hatchDate"): boolean {
    const gecko = plannedById.get(geckoId);
    if (!gecko?.existing || gecko.fields[field] === gecko.existing[field]) return false;
    const { sex, hatchDate, hatchApprox } = gecko.existing;
    gecko.fields = { ...gecko.fields, ...(field === "sex" ? { sex } : { hatchDate, hatchApprox }) };
    report("contradictsLink", gecko.row.cells[field] ?? gecko.row.label);
    return true;
  }

  function revertLinkEdit({ child, parent, role, state }: Link): boolean {
    const code =
      state === "pending" ? null : findBrokenLinkRule(getEnd(child), getEnd(parent), role);
    if (code === null) return false;
    if (code === "parent_sex") return revertEdit(parent.id, "sex");
    return revertEdit(child.id, "hatchDate") || revertEdit(parent.id, "hatchDate");
  }

  // Undoing one date can break a link that only held because both of its ends moved.
  let hasReverted = true;
  while (hasReverted) hasReverted = links.filter(revertLinkEdit).length > 0;
}
