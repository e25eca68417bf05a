import { and, desc, eq, isNotNull, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { z } from "zod";
import type { Context } from "../../context.ts";
import { geckos } from "../../db/schema/geckos.ts";
import { parentLinks } from "../../db/schema/lineage.ts";
import { selectSubquery } from "../../db/sql.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import {
  getTimePosition,
  isOlderThan,
  toPage,
  type Page,
  type TimePageQuery,
} from "../../http/pagination.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { isLinkActive, selectParentLink } from "./pedigree-queries.ts";
import {
  selectRelative,
  selectVisibleRelativeId,
  toRelative,
  type RelativeRow,
} from "./relatives.ts";
import { parentLinkSchema, relativeSchema, type Relative } from "./schemas.ts";

export const offspringSchema = z
  .object({
    child: relativeSchema,
    mate: z.union([relativeSchema, z.null()]).meta({ description: "Null when unknown." }),
    isMatePending: z.boolean().meta({ description: "The child's link to `mate` is pending." }),
    link: parentLinkSchema,
  })
  .meta({ id: "Offspring" });

const mateLinks = alias(parentLinks, "mate_links");

const isMatePending = selectSubquery<boolean>(sql`exists (select from ${parentLinks} ${mateLinks}
  where ${mateLinks.childId} = ${parentLinks.childId} and ${mateLinks.role} <> ${parentLinks.role}
    and ${mateLinks.state} = 'pending')`);

function toMate(context: Context, child: RelativeRow, mate: RelativeRow | null): Relative | null {
  if (!child.isExpandable) return { kind: "private" };
  return mate && toRelative(context, mate);
}

/**
 * Lists a gecko's offspring in every account, last linked first. Its owner also gets the pending
 * links, and the links to private and removed offspring, so that each can be withdrawn.
 */
export async function listOffspring(
  context: Context,
  viewer: Viewer,
  parentId: string,
  { limit, cursor }: TimePageQuery,
): Promise<Page<z.output<typeof offspringSchema>>> {
  const isVisible = isNotNull(selectVisibleRelativeId(viewer, geckos.id));
  const [parent] = await context.database
    .select({ ownerId: geckos.ownerId })
    .from(geckos)
    .where(and(eq(geckos.id, parentId), isVisible));
  if (!parent) throw createNotFoundError("Gecko", parentId);

  const mateId = sql`case when ${parentLinks.role} = 'sire'
    then ${geckos.damId} else ${geckos.sireId} end`;
  const isPublic = and(sql`${parentLinks.state} <> 'pending'`, isVisible);
  const rows = await context.database
    .select({
      id: parentLinks.id,
      createdAt: parentLinks.createdAt,
      link: selectParentLink(viewer),
      child: selectRelative(viewer, geckos.id),
      mate: sql<RelativeRow | null>`${selectRelative(viewer, mateId)}`,
      isMatePending,
    })
    .from(parentLinks)
    .innerJoin(geckos, eq(geckos.id, parentLinks.childId))
    .where(
      and(
        eq(parentLinks.parentId, parentId),
        isLinkActive,
        isOlderThan(parentLinks, cursor),
        parent.ownerId === viewer.viewerId ? undefined : isPublic,
      ),
    )
    .orderBy(desc(parentLinks.createdAt), desc(parentLinks.id))
    .limit(limit + 1);

  return toPage(rows, limit, getTimePosition, ({ link, child, mate, isMatePending }) => ({
    link,
    child: toRelative(context, child),
    mate: toMate(context, child, mate),
    isMatePending: child.isExpandable && isMatePending,
  }));
}
