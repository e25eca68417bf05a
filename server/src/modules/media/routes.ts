import { z } from "zod";
import { assertNotSuspended } from "../../http/access.ts";
import { addRoute, type Api } from "../../http/add-route.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import { runWithBodyFile } from "../../http/body-file.ts";
import { idSchema, noContentSchema } from "../../http/schemas.ts";
import { LIMITS } from "../../limits.ts";
import { PHOTO_SIZES, signedQuerySchema, uploadedMediaSchema } from "./schemas.ts";
import { sendMediaFile } from "./send-media-file.ts";
import { uploadMedia } from "./service.ts";
import { isSignatureValid } from "./signed-urls.ts";

export function addMediaRoutes(api: Api): void {
  addRoute(api, {
    method: "post",
    path: "/media",
    operationId: "uploadMedia",
    summary: "Stores a JPEG, PNG or WebP photo, sent as the raw body",
    // Not "active": Profile setup uploads the avatar before it completes.
    access: "authenticated",
    rateLimit: "upload",
    bodyFormat: "binary",
    request: { query: z.object({ id: idSchema }) },
    status: 201,
    response: uploadedMediaSchema,
    handle({ context, user, query, httpRequest }) {
      assertNotSuspended(user);
      return runWithBodyFile(httpRequest, LIMITS.photoMaxBytes, (filePath) =>
        uploadMedia(context, user.id, query.id, filePath),
      );
    },
  });

  addRoute(api, {
    method: "get",
    path: "/media/:key/:size",
    operationId: "getMediaFile",
    summary: "A photo file, by signed URL",
    access: "anonymous",
    request: {
      params: z.object({ key: idSchema, size: z.enum(PHOTO_SIZES) }),
      query: signedQuerySchema,
    },
    contentType: "image/jpeg",
    response: noContentSchema,
    async handle({ context, params, query, httpResponse }) {
      if (!isSignatureValid(context, params.key, query)) {
        throw createNotFoundError("Photo", params.key);
      }
      await sendMediaFile(context, httpResponse, params);
    },
  });
}
