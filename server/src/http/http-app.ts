import cors from "cors";
import express, { type Express } from "express";
import helmet from "helmet";
import type { Context } from "../context.ts";
import type { Route } from "./add-route.ts";
import { ApiError } from "./api-error.ts";
import { createErrorHandler } from "./problem.ts";
import { createRequestLogger } from "./request-logger.ts";

export function createHttpApp(context: Context, routes: Route[]): Express {
  const { config, logger } = context;
  const app = express();
  app.set("trust proxy", config.TRUSTED_PROXY_COUNT);
  // API responses are private and not cached, so hashing them for an ETag is wasted work.
  app.set("etag", false);

  app.use(createRequestLogger(logger));
  app.use(
    helmet({
      // TLS ends at the proxy, and the pages load nothing from another origin.
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
      // It would cut a sign-in window off from its opener, and no page here has a cookie or script.
      crossOriginOpenerPolicy: false,
    }),
  );
  app.use(cors({ origin: config.CORS_ORIGINS, exposedHeaders: ["Retry-After"], maxAge: 7200 }));
  app.use((_request, response, next) => {
    response.setHeader("Cache-Control", "no-store");
    next();
  });

  for (const route of routes) {
    app[route.method](route.path, (request, response) =>
      route.handleRequest(context, request, response),
    );
  }
  app.use((request) => {
    throw new ApiError("not_found", `No route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(logger));
  return app;
}
