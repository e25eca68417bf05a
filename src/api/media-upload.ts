import type { PhotoFileService } from "@/platform/platform-services";

import { createNetworkError, createResponseError } from "./api-error";
import { API_URL } from "./api-url";
import { createAuthorizationHeader, type Credentials } from "./client";
import type { Schemas } from "./types";

export type MediaUpload = {
  /** A client-made UUID; repeating it returns the first upload's result. */
  id: string;
  fileName: string;
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
};

function parseErrorBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return body;
  }
}

export async function uploadMedia(
  photoFiles: PhotoFileService,
  credentials: Credentials,
  { id, ...upload }: MediaUpload,
): Promise<Schemas["UploadedMedia"]> {
  const { status, body, headers } = await photoFiles
    .uploadFile({
      ...upload,
      url: `${API_URL}/media?id=${id}`,
      headers: { ...createAuthorizationHeader(credentials.token), "Content-Type": "image/jpeg" },
    })
    .catch((cause: unknown) => {
      throw createNetworkError(cause);
    });

  if (status >= 200 && status < 300) return JSON.parse(body);
  if (status === 401) credentials.onUnauthorized();
  throw createResponseError(status, parseErrorBody(body), new Headers(headers).get("Retry-After"));
}
