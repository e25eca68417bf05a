import { and, eq, isNull, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../../context.ts";
import { geckos, type GeckoRow } from "../../db/schema/geckos.ts";
import { parentLinks } from "../../db/schema/lineage.ts";
import { users } from "../../db/schema/users.ts";
import { ApiError, createNotFoundError } from "../../http/api-error.ts";
import { timestampSchema } from "../../http/schemas.ts";
import { geckoSexSchema } from "../geckos/schemas.ts";
import { selectPhoto } from "../media/queries.ts";
import { photoSchema, type UploadedMedia } from "../media/schemas.ts";
import { toOptionalPhoto } from "../media/signed-urls.ts";
import { userSummarySchema } from "../users/schemas.ts";
import { selectUserSummary, toUserSummary } from "../users/summary.ts";
import type { Viewer } from "../visibility/viewer.ts";
import { canSeeUser } from "../visibility/visibility.ts";
import { childGeckos, listLinks, parentGeckos } from "./link-queries.ts";
import { decideLinks, deleteLinks } from "./link-writes.ts";
import { isLinkActive } from "./pedigree-queries.ts";
import { runPedigreeWrite } from "./pedigree-write.ts";
import { parentRoleSchema } from "./schemas.ts";

/** The oldest requests come first, and answering them brings up the rest. */
export const MAX_LISTED_REQUEST_COUNT = 20;

export const requestedGeckoSchema = z
  .object({
    name: z.string(),
    sex: geckoSexSchema,
    hatchDate: z.iso.date().nullable(),
    coverPhoto: z.union([photoSchema, z.null()]),
  })
  .meta({ id: "RequestedGecko", description: "What a request shows even of a private gecko." });

export const linkRequestSchema = z
  .object({
    id: z.uuid(),
    role: parentRoleSchema,
    child: requestedGeckoSchema,
    parent: requestedGeckoSchema,
    requester: userSummarySchema,
    createdAt: timestampSchema,
  })
  .meta({ id: "LinkRequest" });

type RequestedGeckoRow = Pick<GeckoRow, "name" | "sex" | "hatchDate"> & {
  coverPhoto: UploadedMedia | null;
};

/** A photo that moderation hid must not reach the recipient. */
export function selectRequestedGecko(
  gecko: Record<"name" | "sex" | "hatchDate" | "photoKeys" | "hidden", SQLWrapper> = geckos,
): SQL<RequestedGeckoRow> {
  const coverKey = sql`(case when not ${gecko.hidden} then ${gecko.photoKeys}[1] end)`;
  return sql`json_build_object('name', ${gecko.name}, 'sex', ${gecko.sex},
    'hatchDate', ${gecko.hatchDate}, 'coverPhoto', ${selectPhoto(coverKey)})`;
}

export function toRequestedGecko(context: Context, row: RequestedGeckoRow) {
  return { ...row, coverPhoto: toOptionalPhoto(context, row.coverPhoto) };
}

export async function listLinkRequests(context: Context, viewer: Viewer) {
  const rows = await context.database
    .select({
      id: parentLinks.id,
      role: parentLinks.role,
      child: selectRequestedGecko(childGeckos),
      parent: selectRequestedGecko(parentGeckos),
      requester: selectUserSummary(),
      createdAt: parentLinks.createdAt,
    })
    .from(parentLinks)
    .innerJoin(parentGeckos, eq(parentGeckos.id, parentLinks.parentId))
    .innerJoin(childGeckos, eq(childGeckos.id, parentLinks.childId))
    .innerJoin(users, eq(users.id, childGeckos.ownerId))
    .where(
      and(
        sql`${parentLinks.state} = 'pending'`,
        eq(parentGeckos.ownerId, viewer.viewerId),
        isNull(parentGeckos.deletedAt),
        isNull(childGeckos.deletedAt),
        canSeeUser(viewer),
      ),
    )
    .orderBy(parentLinks.createdAt, parentLinks.id)
    .limit(MAX_LISTED_REQUEST_COUNT);
  return rows.map((row) => ({
    ...row,
    child: toRequestedGecko(context, row.child),
    parent: toRequestedGecko(context, row.parent),
    requester: toUserSummary(context, row.requester),
  }));
}

/** For the parent's owner. Rejecting a verified link withdraws the verification. */
export function decideParentLink(
  context: Context,
  viewer: Viewer,
  linkId: string,
  state: "verified" | "rejected",
): Promise<void> {
  return runPedigreeWrite(context, viewer, async (write) => {
    const [link] = await listLinks(
      write.transaction,
      and(eq(parentLinks.id, linkId), eq(parentGeckos.ownerId, viewer.viewerId)),
    );
    if (!link) throw createNotFoundError("Parent link", linkId);
    if (link.state === state) return;
    if (state === "verified" && link.state !== "pending") {
      const detail = `Parent link ${linkId} has state "${link.state}", expected "pending"`;
      throw new ApiError("parent_link_decided", detail);
    }
    await decideLinks(write, [link], state);
  });
}

/** For the child's owner: cancels a request, or removes a parent whose id they may not see. */
export function deleteParentLink(context: Context, viewer: Viewer, linkId: string): Promise<void> {
  return runPedigreeWrite(context, viewer, async (write) => {
    const links = await listLinks(
      write.transaction,
      and(eq(parentLinks.id, linkId), eq(childGeckos.ownerId, viewer.viewerId), isLinkActive),
    );
    if (links.length === 0) throw createNotFoundError("Parent link", linkId);
    await deleteLinks(write, links);
  });
}
