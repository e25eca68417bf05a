import {
  OpenAPIRegistry,
  OpenApiGeneratorV31,
  type RouteConfig,
} from "@asteasolutions/zod-to-openapi";
import { z } from "zod";
import { LIMITS } from "../src/limits.ts";
import { serverEventsSchema } from "../src/realtime/server-events.ts";
import type { Api, Route } from "../src/http/add-route.ts";
import { problemSchema } from "../src/http/problem.ts";
import { noContentSchema } from "../src/http/schemas.ts";

const BINARY_SCHEMA = { type: "string", format: "binary" } as const;

function describeBody({ request, bodyFormat }: Route) {
  if (bodyFormat === "binary") {
    return { required: true, content: { "application/octet-stream": { schema: BINARY_SCHEMA } } };
  }
  const contentType =
    bodyFormat === "form" ? "application/x-www-form-urlencoded" : "application/json";
  return request.body && { required: true, content: { [contentType]: { schema: request.body } } };
}

function describeSuccess({ status, contentType, response }: Route): RouteConfig["responses"] {
  if (status === 303) return { 303: { description: "Redirect" } };
  if (contentType) {
    return { 200: { description: "OK", content: { [contentType]: { schema: BINARY_SCHEMA } } } };
  }
  if (response === noContentSchema) return { 204: { description: "No content" } };
  return {
    [status ?? 200]: { description: "OK", content: { "application/json": { schema: response } } },
  };
}

function describeRoute(route: Route): RouteConfig {
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, "{$1}"),
    operationId: route.operationId,
    summary: route.summary,
    "x-access": route.access,
    security: route.access === "anonymous" ? [] : [{ bearerToken: [] }],
    request: {
      params: route.request.params,
      query: route.request.query,
      body: describeBody(route),
    },
    responses: {
      ...describeSuccess(route),
      default: {
        description: "Error",
        content: { "application/problem+json": { schema: problemSchema } },
      },
    },
  };
}

function createClientEventsSchema({ socketEvents }: Api) {
  const entries = socketEvents.map(({ name, payload, response }) => {
    const acknowledgement = z.union([
      z.object({ data: response === noContentSchema ? z.null() : response }),
      z.object({ error: problemSchema }),
    ]);
    return [name, z.object({ payload, acknowledgement })] as const;
  });
  return z.object(Object.fromEntries(entries)).meta({ id: "ClientEvents" });
}

function createLimitsSchema() {
  const entries = Object.entries(LIMITS).map(([name, value]) => [name, z.literal(value)] as const);
  return z.object(Object.fromEntries(entries)).meta({ id: "Limits" });
}

export function buildOpenApiDocument(api: Api) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent("securitySchemes", "bearerToken", { type: "http", scheme: "bearer" });
  for (const route of api.routes) registry.registerPath(describeRoute(route));

  return new OpenApiGeneratorV31([
    ...registry.definitions,
    serverEventsSchema,
    createClientEventsSchema(api),
    createLimitsSchema(),
  ]).generateDocument({ openapi: "3.1.0", info: { title: "Crestkin API", version: "1.0.0" } });
}
