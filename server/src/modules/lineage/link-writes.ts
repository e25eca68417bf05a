import { parentLinks } from "../../db/schema/lineage.ts";
import { equalsAny } from "../../db/sql.ts";
import { recordActivity, removeActivity } from "../activity/record-activity.ts";
import { syncParentColumns, type Link } from "./link-queries.ts";
import { emitLineageChanged, type PedigreeWrite } from "./pedigree-write.ts";

type LinkEnds = Record<"child" | "parent", { id: string; ownerId: string | null }>;

function toRequestActivity({ child, parent }: LinkEnds) {
  if (!child.ownerId || !parent.ownerId) return null;
  const subject = { geckoId: child.id, parentGeckoId: parent.id };
  const users = { actorId: child.ownerId, recipientId: parent.ownerId };
  return { kind: "linkRequest", ...subject, ...users } as const;
}

export async function recordLinkRequest({ context, transaction }: PedigreeWrite, link: LinkEnds) {
  const activity = toRequestActivity(link);
  if (activity) await recordActivity(context, transaction, activity);
}

export async function removeLinkRequests({ context, transaction }: PedigreeWrite, links: Link[]) {
  for (const link of links) {
    const activity = link.state === "pending" && toRequestActivity(link);
    if (activity) await removeActivity(context, transaction, activity);
  }
}

export function emitToLinkOwners(write: PedigreeWrite, links: LinkEnds[]): void {
  emitLineageChanged(
    write,
    links.flatMap(({ child, parent }) => [child.ownerId, parent.ownerId]),
  );
}

/** Ends every change to `parent_links`: updates the children's rows and tells both owners. */
export async function publishLinkChanges(write: PedigreeWrite, links: LinkEnds[]): Promise<void> {
  const childIds = links.map(({ child }) => child.id);
  await syncParentColumns(write.transaction, childIds, write.viewer.now);
  emitToLinkOwners(write, links);
}

function hasLinkIdIn(links: Link[]) {
  return equalsAny(
    parentLinks.id,
    links.map(({ id }) => id),
  );
}

export async function deleteLinks(write: PedigreeWrite, links: Link[]): Promise<void> {
  if (links.length === 0) return;
  await write.transaction.delete(parentLinks).where(hasLinkIdIn(links));
  await removeLinkRequests(write, links);
  await publishLinkChanges(write, links);
}

/** Records the acting user's decision, and tells each child's owner. */
export async function decideLinks(
  write: PedigreeWrite,
  links: Link[],
  state: "verified" | "rejected",
  { isRecordedByOwner = false } = {},
): Promise<void> {
  if (links.length === 0) return;
  const { context, transaction, viewer } = write;
  await transaction
    .update(parentLinks)
    .set({ state, isRecordedByOwner, decidedBy: viewer.viewerId, decidedAt: viewer.now })
    .where(hasLinkIdIn(links));
  await removeLinkRequests(write, links);

  for (const { child, parent, state: previousState } of links) {
    if (!child.ownerId) continue;
    const rejectionKind = previousState === "pending" ? "linkRejected" : "linkWithdrawn";
    await recordActivity(context, transaction, {
      kind: state === "verified" ? "linkVerified" : rejectionKind,
      recipientId: child.ownerId,
      actorId: viewer.viewerId,
      geckoId: child.id,
      parentGeckoId: parent.id,
    });
  }
  await publishLinkChanges(write, links);
}
