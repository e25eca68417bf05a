import type { RequestHandler } from "express";
import type { Logger } from "pino";
import { z } from "zod";

const matchedRouteSchema = z.object({ path: z.string() });

/** Logs the route's pattern, never the URL: paths and queries carry codes, tokens and searches. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.once("finish", () => {
      logger.info(
        {
          method: request.method,
          route: matchedRouteSchema.safeParse(request.route).data?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        "Request",
      );
    });
    next();
  };
}
