import { addRoute, binaryBodySchema, type Api } from "../../http/add-route.ts";
import { LIMITS } from "../../limits.ts";
import {
  createImportQuerySchema,
  importOptionsSchema,
  importPreviewSchema,
  importSummarySchema,
} from "./schemas.ts";
import { createImport, previewImport } from "./service.ts";

const FILE_BODY_FORMAT = { type: "binary", maxBytes: LIMITS.importMaxBytes } as const;

/** Express gives no Buffer for a request without a body, which is an empty file. */
const fileSchema = binaryBodySchema.default(() => Buffer.alloc(0));

export function addImportRoutes(api: Api): void {
  addRoute(api, {
    method: "post",
    path: "/imports/preview",
    operationId: "previewImport",
    summary: "What importing a CSV, TSV or XLSX file, sent as the raw body, would save",
    access: "active",
    rateLimit: "bulk",
    bodyFormat: FILE_BODY_FORMAT,
    request: { query: importOptionsSchema, body: fileSchema },
    response: importPreviewSchema,
    handle: ({ context, user, query, body }) => previewImport(context, user, body, query),
  });

  addRoute(api, {
    method: "post",
    path: "/imports",
    operationId: "createImport",
    summary: "Saves all of a previewed file, or none of it",
    access: "active",
    rateLimit: "bulk",
    bodyFormat: FILE_BODY_FORMAT,
    request: { query: createImportQuerySchema, body: fileSchema },
    status: 201,
    response: importSummarySchema,
    handle: ({ context, user, query, body }) => createImport(context, user, body, query),
  });
}
