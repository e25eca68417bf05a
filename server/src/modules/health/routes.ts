import { readFile } from "node:fs/promises";
import { sql } from "drizzle-orm";
import { z } from "zod";
import { addRoute, type Api } from "../../http/add-route.ts";
import { ApiError } from "../../http/api-error.ts";

const OPENAPI_FILE_URL = new URL("../../../openapi.json", import.meta.url);

export function addHealthRoutes(api: Api): void {
  addRoute(api, {
    method: "get",
    path: "/health",
    operationId: "getHealth",
    summary: "Answers 200 while the database answers",
    access: "anonymous",
    request: {},
    response: z.object({ status: z.literal("ok") }),
    async handle({ context }) {
      await context.database.execute(sql`select 1`).catch(() => {
        throw new ApiError("service_unavailable", "The database does not answer");
      });
      return { status: "ok" } as const;
    },
  });

  addRoute(api, {
    method: "get",
    path: "/openapi.json",
    operationId: "getOpenApiDocument",
    summary: "This document",
    access: "anonymous",
    request: {},
    response: z.unknown(),
    async handle({ httpResponse }) {
      httpResponse.type("json").send(await readFile(OPENAPI_FILE_URL));
    },
  });
}
