import { eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { getFirstRow, type Transaction } from "../../db/database.ts";
import { geckos } from "../../db/schema/geckos.ts";
import { ApiError } from "../../http/api-error.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { listGeckoLinks, type Link } from "./link-queries.ts";
import { decideLinks } from "./link-writes.ts";
import { findBrokenLinkRule } from "./parent-rules.ts";
import { beginPedigreeWrite, type PedigreeWrite } from "./pedigree-write.ts";
import { isNamedRelative, selectRelative } from "./relatives.ts";

async function createConflictError(write: PedigreeWrite, link: Link, isParentEdited: boolean) {
  const { relative } = getFirstRow(
    await write.transaction
      .select({ relative: selectRelative(write.viewer, geckos.id) })
      .from(geckos)
      .where(eq(geckos.id, isParentEdited ? link.childId : link.parentId)),
  );
  const isSexConflict = findBrokenLinkRule(link.child, link.parent, link.role) === "parent_sex";
  const field = isSexConflict ? "sex" : "hatchDate";
  const name = isNamedRelative(relative) ? relative.name : "";
  return new ApiError("parent_link_conflict", `${field} contradicts ${link.role} link ${link.id}`, {
    field,
    values: {
      linkId: link.id,
      relation: isParentEdited ? "offspring" : link.role,
      kind: relative.kind,
      name,
    },
  });
}

/**
 * Call it after updating the sex or hatch date of `geckoIds`, and after `setParents`. It refuses an
 * edit that contradicts a verified or stated link, and rejects the pending links that it contradicts.
 */
export async function assertEditKeepsLinksValid(
  context: Context,
  transaction: Transaction,
  viewer: Viewer,
  geckoIds: readonly string[],
): Promise<void> {
  const write = await beginPedigreeWrite(context, transaction, viewer);
  const links = await listGeckoLinks(transaction, geckoIds);
  const brokenLinks = links.filter((link) =>
    findBrokenLinkRule(link.child, link.parent, link.role),
  );

  const conflict = brokenLinks.find(({ state }) => state !== "pending");
  if (conflict) {
    throw await createConflictError(write, conflict, geckoIds.includes(conflict.parentId));
  }
  await decideLinks(write, brokenLinks, "rejected");
}
