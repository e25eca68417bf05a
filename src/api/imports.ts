import { unwrapResponse, type ApiClient } from "./client";
import type { operations } from "./schema";

export type ImportOptions = NonNullable<operations["previewImport"]["parameters"]["query"]>;

type SaveOptions = operations["createImport"]["parameters"]["query"];

/** The generated types call a binary body a string, so the serializer supplies the bytes. */
function createFileBody(bytes: Uint8Array<ArrayBuffer>) {
  return {
    body: "",
    bodySerializer: () => bytes,
    headers: { "Content-Type": "application/octet-stream" },
  };
}

export function previewImport(
  api: ApiClient,
  bytes: Uint8Array<ArrayBuffer>,
  query: ImportOptions,
  signal: AbortSignal,
) {
  return unwrapResponse(
    api.POST("/imports/preview", { ...createFileBody(bytes), params: { query }, signal }),
  );
}

export function saveImport(api: ApiClient, bytes: Uint8Array<ArrayBuffer>, query: SaveOptions) {
  return unwrapResponse(api.POST("/imports", { ...createFileBody(bytes), params: { query } }));
}
