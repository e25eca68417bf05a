import { and, arrayContains, eq, ne } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../../context.ts";
import { geckos } from "../../db/schema/geckos.ts";
import { users } from "../../db/schema/users.ts";
import { addRoute, type Api } from "../../http/add-route.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import { idParamsSchema, idSchema, noContentSchema } from "../../http/schemas.ts";
import { PHOTO_SIZES, signedQuerySchema } from "../media/schemas.ts";
import { sendMediaFile } from "../media/send-media-file.ts";
import { createSignedQuery, isSignatureValid } from "../media/signed-urls.ts";

const getSignatureSubject = (ownerId: string) => `collection:${ownerId}`;

/** One signature opens every photo of the owner's geckos, so a device stores no URL that expires. */
export function signCollectionPhotos(context: Context, ownerId: string): string {
  return createSignedQuery(context, getSignatureSubject(ownerId));
}

async function findPhotoOwnerId({ database }: Context, geckoId: string, key: string) {
  const [gecko] = await database
    .select({ ownerId: geckos.ownerId })
    .from(geckos)
    .innerJoin(users, eq(users.id, geckos.ownerId))
    .where(
      and(
        eq(geckos.id, geckoId),
        arrayContains(geckos.photoKeys, [key]),
        ne(users.status, "deleted"),
      ),
    );
  return gecko?.ownerId;
}

export function addGeckoPhotoRoutes(api: Api): void {
  addRoute(api, {
    method: "get",
    path: "/geckos/:id/photos/:key/:size",
    operationId: "getGeckoPhotoFile",
    summary: "A gecko's photo file, by the signed query of its owner's collection",
    access: "anonymous",
    request: {
      params: idParamsSchema.extend({ key: idSchema, size: z.enum(PHOTO_SIZES) }),
      query: signedQuerySchema,
    },
    contentType: "image/jpeg",
    response: noContentSchema,
    async handle({ context, params, query, httpResponse }) {
      const ownerId = await findPhotoOwnerId(context, params.id, params.key);
      if (!ownerId || !isSignatureValid(context, getSignatureSubject(ownerId), query)) {
        throw createNotFoundError("Photo", params.key);
      }
      await sendMediaFile(context, httpResponse, params);
    },
  });
}
