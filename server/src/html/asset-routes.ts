import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { z } from "zod";
import { addRoute, type Api } from "../http/add-route.ts";
import { noContentSchema } from "../http/schemas.ts";

const assetNameSchema = z.enum(["icon.svg", "solway-700.woff2", "space-mono-700.woff2"]);
const resolvePackageFile = createRequire(import.meta.url).resolve;

const ASSET_PATHS: Record<z.output<typeof assetNameSchema>, string> = {
  "icon.svg": fileURLToPath(new URL("../../assets/icon.svg", import.meta.url)),
  "solway-700.woff2": resolvePackageFile("@fontsource/solway/files/solway-latin-700-normal.woff2"),
  "space-mono-700.woff2": resolvePackageFile(
    "@fontsource/space-mono/files/space-mono-latin-700-normal.woff2",
  ),
};

export function readAsset(name: z.output<typeof assetNameSchema>): Promise<Buffer> {
  return readFile(ASSET_PATHS[name]);
}

export function addAssetRoutes(api: Api): void {
  addRoute(api, {
    method: "get",
    path: "/assets/:name",
    operationId: "getAsset",
    summary: "The icon and the fonts of the server's web pages",
    access: "anonymous",
    request: { params: z.object({ name: assetNameSchema }) },
    contentType: "application/octet-stream",
    response: noContentSchema,
    async handle({ params, httpResponse }) {
      httpResponse
        .set("Cache-Control", "public, max-age=604800")
        .type(path.extname(params.name))
        .send(await readAsset(params.name));
    },
  });
}
