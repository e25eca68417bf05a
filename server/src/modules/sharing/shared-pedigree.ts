import { and, eq, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { geckos } from "../../db/schema/geckos.ts";
import { shareLinks } from "../../db/schema/sharing.ts";
import { users } from "../../db/schema/users.ts";
import { equalsAny } from "../../db/sql.ts";
import { getGeckoDetail } from "../geckos/records.ts";
import type { GeckoDetail } from "../geckos/schemas.ts";
import type { Lineage, LineageNode, Relative } from "../lineage/schemas.ts";
import { getLineage } from "../lineage/tree.ts";
import { createStrangerViewer, VIEWER_PLACEHOLDERS } from "../visibility/viewer.ts";
import { canSeeGecko } from "../visibility/visibility.ts";
import { getShareUrl } from "./share-links.ts";

/** `unshared` is another keeper's record that they have not put on the open web. */
export type SharedAncestor = Omit<LineageNode, "relative"> & {
  relative: Relative | { kind: "unshared" };
};

/** All that the page, the certificate and the label may show. */
export interface SharedPedigree {
  url: string;
  gecko: GeckoDetail;
  lineage: Omit<Lineage, "nodes">;
  ancestorsBySlot: Map<number, SharedAncestor>;
}

const getSharedGeckoQuery = definePreparedQuery((database) =>
  database
    .select({ id: geckos.id })
    .from(shareLinks)
    .innerJoin(geckos, eq(geckos.id, shareLinks.geckoId))
    .innerJoin(users, eq(users.id, geckos.ownerId))
    .where(and(eq(shareLinks.token, sql.placeholder("token")), canSeeGecko(VIEWER_PLACEHOLDERS)))
    .prepare("find_shared_gecko"),
);

async function listSharedGeckoIds({ database }: Context, nodes: LineageNode[]): Promise<string[]> {
  const geckoIds = nodes.flatMap(({ relative }) => (relative.kind === "gecko" ? relative.id : []));
  const rows = await database
    .select({ geckoId: shareLinks.geckoId })
    .from(shareLinks)
    .where(equalsAny(shareLinks.geckoId, geckoIds));
  return rows.map(({ geckoId }) => geckoId);
}

/** A keeper's handle, like their gecko, reaches the open web only through their own share link. */
function toSharedAncestor(node: LineageNode, ownerId: string, sharedIds: string[]): SharedAncestor {
  const { relative, link } = node;
  if (relative.kind === "private" || relative.kind === "removed") return node;
  const isNamed = relative.owner.id === ownerId || sharedIds.includes(relative.id);
  const canNameConfirmer = isNamed && link?.confirmedByHandle === relative.owner.handle;
  return {
    ...node,
    relative: isNamed ? relative : { kind: "unshared" },
    link: link && (canNameConfirmer ? link : { ...link, confirmedByHandle: null }),
  };
}

/** Reads as a signed-in stranger would. Resolves to undefined for an unknown or revoked token. */
export async function findSharedPedigree(
  context: Context,
  token: string,
): Promise<SharedPedigree | undefined> {
  const viewer = createStrangerViewer(context.clock.now());
  const [row] = await getSharedGeckoQuery(context.database).execute({ ...viewer, token });
  if (!row) return undefined;

  const [gecko, { nodes, ...lineage }] = await Promise.all([
    getGeckoDetail(context, viewer, row.id),
    getLineage(context, viewer, row.id),
  ]);
  const sharedIds = await listSharedGeckoIds(context, nodes);
  const ancestorsBySlot = new Map(
    nodes.map((node) => [node.slot, toSharedAncestor(node, gecko.ownerId, sharedIds)]),
  );
  return { url: getShareUrl(context, token), gecko, lineage, ancestorsBySlot };
}
