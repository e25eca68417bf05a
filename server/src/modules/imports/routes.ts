import { addRoute, type Api } from "../../http/add-route.ts";
import { runWithBodyFile } from "../../http/body-file.ts";
import { LIMITS } from "../../limits.ts";
import {
  createImportQuerySchema,
  importOptionsSchema,
  importPreviewSchema,
  importSummarySchema,
} from "./schemas.ts";
import { createImport, previewImport } from "./service.ts";

export function addImportRoutes(api: Api): void {
  addRoute(api, {
    method: "post",
    path: "/imports/preview",
    operationId: "previewImport",
    summary: "What importing a CSV, TSV or XLSX file, sent as the raw body, would save",
    access: "active",
    rateLimit: "bulk",
    bodyFormat: "binary",
    request: { query: importOptionsSchema },
    response: importPreviewSchema,
    handle: ({ context, user, query, httpRequest }) =>
      runWithBodyFile(httpRequest, LIMITS.importMaxBytes, (filePath) =>
        previewImport(context, user, filePath, query),
      ),
  });

  addRoute(api, {
    method: "post",
    path: "/imports",
    operationId: "createImport",
    summary: "Saves all of a previewed file, or none of it",
    access: "active",
    rateLimit: "bulk",
    bodyFormat: "binary",
    request: { query: createImportQuerySchema },
    status: 201,
    response: importSummarySchema,
    handle: ({ context, user, query, httpRequest }) =>
      runWithBodyFile(httpRequest, LIMITS.importMaxBytes, (filePath) =>
        createImport(context, user, filePath, query),
      ),
  });
}
