import type { Response } from "express";
import type { Context } from "../../context.ts";
import { createNotFoundError } from "../../http/api-error.ts";
import type { PhotoSize } from "./schemas.ts";
import { getMediaFileName } from "./service.ts";

/** The caller has already checked the URL's signature. */
export async function sendMediaFile(
  { storage }: Context,
  httpResponse: Response,
  { key, size }: { key: string; size: PhotoSize },
): Promise<void> {
  const file = await storage.readFile(getMediaFileName(key, size));
  if (!file) throw createNotFoundError("Photo", key);
  httpResponse
    .set("Cache-Control", "private, max-age=43200, immutable")
    .set("Cross-Origin-Resource-Policy", "cross-origin")
    .type("image/jpeg")
    .send(file);
}
