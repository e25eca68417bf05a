import { pipeline } from "node:stream/promises";
import { addRoute, type Api } from "../../http/add-route.ts";
import { noContentSchema } from "../../http/schemas.ts";
import { exportCollectionZip, exportGeckosCsv } from "./service.ts";

function isClientDisconnect(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_STREAM_PREMATURE_CLOSE";
}

export function addExportRoutes(api: Api): void {
  addRoute(api, {
    method: "get",
    path: "/exports/geckos.csv",
    operationId: "exportGeckos",
    summary: "The caller's geckos as a CSV file that imports back",
    access: "authenticated",
    rateLimit: "bulk",
    request: {},
    contentType: "text/csv",
    response: noContentSchema,
    async handle({ context, user, httpResponse }) {
      const csv = await exportGeckosCsv(context, user);
      httpResponse.attachment("geckos.csv").send(csv);
    },
  });

  addRoute(api, {
    method: "get",
    path: "/exports/collection.zip",
    operationId: "exportCollection",
    summary: "The caller's geckos, weights and gecko photos as a ZIP archive",
    access: "authenticated",
    rateLimit: "bulk",
    request: {},
    contentType: "application/zip",
    response: noContentSchema,
    async handle({ context, user, httpResponse }) {
      const archive = await exportCollectionZip(context, user);
      await pipeline(archive, httpResponse.attachment("collection.zip")).catch((error: unknown) => {
        if (!isClientDisconnect(error)) throw error;
      });
    },
  });
}
