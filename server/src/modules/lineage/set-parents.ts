import { randomUUID } from "node:crypto";
import { and, isNotNull } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { insertRows } from "../../db/batches.ts";
import type { Transaction } from "../../db/database.ts";
import { geckos } from "../../db/schema/geckos.ts";
import { parentLinks, type ParentLinkRow } from "../../db/schema/lineage.ts";
import { equalsAny } from "../../db/sql.ts";
import { ApiError, createNotFoundError } from "../../http/api-error.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { listLinks } from "./link-queries.ts";
import { deleteLinks, publishLinkChanges, recordLinkRequest } from "./link-writes.ts";
import {
  findParentRefusals,
  listParentChanges,
  PARENT_SEXES,
  type ParentAssignment,
  type ParentChange,
  type ParentRefusal,
} from "./parent-rules.ts";
import { isLinkActive, loadPedigree, type PedigreeMember } from "./pedigree-queries.ts";
import { beginPedigreeWrite, type PedigreeWrite } from "./pedigree-write.ts";
import { getMember, PARENT_ID_FIELDS, type ParentRole, type Pedigree } from "./pedigree.ts";
import { selectVisibleRelativeId } from "./relatives.ts";

type NewLink = {
  child: Pick<PedigreeMember, "id" | "ownerId">;
  parent: Pick<PedigreeMember, "id" | "ownerId" | "isExternal">;
  role: ParentRole;
};

function createRefusalError(pedigree: Pedigree<PedigreeMember>, refusal: ParentRefusal): ApiError {
  const { code, role, geckoId, parentId } = refusal;
  const child = getMember(pedigree, geckoId);
  const { name, sex, hatchDate } = getMember(pedigree, parentId);
  const field = PARENT_ID_FIELDS[role];
  const problems = {
    parent_cycle: `is gecko ${geckoId} or one of its descendants`,
    parent_sex: `has sex "${sex}", expected "${PARENT_SEXES[role]}"`,
    parent_hatch_date: `has hatchDate ${hatchDate}, expected ${child.hatchDate} or earlier`,
  };
  return new ApiError(code, `${field} ${parentId} ${problems[code]}`, {
    field,
    values: { name, sex, role, childName: child.name },
  });
}

async function assertCanSeeParents(write: PedigreeWrite, changes: ParentChange[]): Promise<void> {
  const parentIds = changes.flatMap(({ parentId }) => parentId ?? []);
  const rows = await write.transaction
    .select({ id: geckos.id })
    .from(geckos)
    .where(
      and(
        equalsAny(geckos.id, parentIds),
        isNotNull(selectVisibleRelativeId(write.viewer, geckos.id)),
      ),
    );
  const visibleIds = new Set(rows.map(({ id }) => id));
  const change = changes.find(({ parentId }) => parentId !== null && !visibleIds.has(parentId));
  if (!change) return;
  const field = PARENT_ID_FIELDS[change.role];
  throw new ApiError("parent_not_found", `${field} ${change.parentId} was not found`, { field });
}

async function deleteReplacedLinks(write: PedigreeWrite, changes: ParentChange[]): Promise<void> {
  const childIds = changes.map(({ geckoId }) => geckoId);
  const slotKeys = new Set(changes.map(({ geckoId, role }) => `${geckoId}:${role}`));
  const links = await listLinks(
    write.transaction,
    and(equalsAny(parentLinks.childId, childIds), isLinkActive),
  );
  await deleteLinks(
    write,
    links.filter(({ childId, role }) => slotKeys.has(`${childId}:${role}`)),
  );
}

function getInitialState({ child, parent }: NewLink): ParentLinkRow["state"] {
  if (parent.isExternal) return "stated";
  return parent.ownerId === child.ownerId ? "verified" : "pending";
}

function toLinkRow({ viewerId, now }: Viewer, link: NewLink): ParentLinkRow {
  const state = getInitialState(link);
  const isRecordedByOwner = state === "verified";
  return {
    id: randomUUID(),
    childId: link.child.id,
    parentId: link.parent.id,
    role: link.role,
    state,
    isRecordedByOwner,
    requestedBy: viewerId,
    decidedBy: isRecordedByOwner ? viewerId : null,
    decidedAt: isRecordedByOwner ? now : null,
    createdAt: now,
  };
}

/** The caller has checked `links` with `findParentRefusals`, and their slots are empty. */
export async function createLinks(write: PedigreeWrite, links: NewLink[]): Promise<void> {
  if (links.length === 0) return;
  await insertRows(
    write.transaction,
    parentLinks,
    links.map((link) => toLinkRow(write.viewer, link)),
  );
  for (const link of links) {
    if (getInitialState(link) === "pending") await recordLinkRequest(write, link);
  }
  await publishLinkChanges(write, links);
}

/**
 * Sets the parents of the viewer's geckos, whose rows must already hold their new sex and hatch
 * date. A slot appears once in `assignments`. Throws the first refusal and then writes nothing.
 */
export async function setParents(
  context: Context,
  transaction: Transaction,
  viewer: Viewer,
  assignments: readonly ParentAssignment[],
): Promise<void> {
  const rootIds = assignments.flatMap(({ geckoId, sireId, damId }) =>
    sireId === undefined && damId === undefined ? [] : [geckoId, sireId ?? [], damId ?? []].flat(),
  );
  if (rootIds.length === 0) return;

  const write = await beginPedigreeWrite(context, transaction, viewer);
  const pedigree = await loadPedigree(transaction, rootIds);
  const changes = listParentChanges(pedigree, assignments);
  if (changes.length === 0) return;

  const foreignChange = changes.find(
    ({ geckoId }) => pedigree.get(geckoId)?.ownerId !== viewer.viewerId,
  );
  if (foreignChange) throw createNotFoundError("Gecko", foreignChange.geckoId);
  await assertCanSeeParents(write, changes);
  const [refusal] = findParentRefusals(pedigree, assignments);
  if (refusal) throw createRefusalError(pedigree, refusal);

  await deleteReplacedLinks(write, changes);
  await createLinks(
    write,
    changes.flatMap(({ geckoId, parentId, role }) =>
      parentId === null
        ? []
        : [{ child: getMember(pedigree, geckoId), parent: getMember(pedigree, parentId), role }],
    ),
  );
}
