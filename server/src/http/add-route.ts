import type { Request, Response } from "express";
import { z } from "zod";
import type { Context } from "../context.ts";
import type { Session } from "../modules/auth/sessions.ts";
import type { SocketEvent } from "../realtime/add-socket-event.ts";
import { runAuthorized, type AccessLevel, type UserAccessLevel } from "./access.ts";
import { createBodyParser, type BodyFormat } from "./body-parser.ts";
import { ValidationError } from "./problem.ts";
import { consumeRateLimit, type RateLimitName } from "./rate-limits.ts";

type RequestShape = { params?: z.ZodObject; query?: z.ZodObject; body?: z.ZodType };

interface RouteDescription<Shape extends RequestShape, ResponseSchema extends z.ZodType> {
  method: "get" | "post" | "put" | "patch" | "delete";
  path: string;
  operationId: string;
  summary: string;
  request: Shape;
  response: ResponseSchema;
  /** Defaults to 200, or to 204 for `noContentSchema`. */
  status?: 201 | 202 | 303;
  /** Set when the handler writes a non-JSON response to `httpResponse` itself. */
  contentType?: string;
  bodyFormat?: BodyFormat;
  /** Defaults to `write` for a signed-in request that is not a GET. */
  rateLimit?: RateLimitName;
}

type Call<Shape extends RequestShape> = z.output<z.ZodObject<Shape>> & {
  context: Context;
  httpRequest: Request;
  httpResponse: Response;
};

type Handler<Input, ResponseSchema extends z.ZodType> = (
  input: Input,
) => Promise<z.output<ResponseSchema>> | z.output<ResponseSchema>;

type RouteDeclaration<
  Shape extends RequestShape,
  ResponseSchema extends z.ZodType,
> = RouteDescription<Shape, ResponseSchema> &
  (
    | { access: "anonymous"; handle: Handler<Call<Shape>, ResponseSchema> }
    | { access: UserAccessLevel; handle: Handler<Call<Shape> & Session, ResponseSchema> }
  );

export interface Route extends RouteDescription<RequestShape, z.ZodType> {
  access: AccessLevel;
  handleRequest(context: Context, request: Request, response: Response): Promise<void>;
}

/** Everything that a client can call. The router, the sockets and OpenAPI are built from it. */
export interface Api {
  routes: Route[];
  socketEvents: SocketEvent[];
}

function getBearerToken(request: Request): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

/** Declares a route once: its access check, rate limit, validation, handler types and OpenAPI. */
export function addRoute<Shape extends RequestShape, ResponseSchema extends z.ZodType>(
  api: Api,
  route: RouteDeclaration<Shape, ResponseSchema>,
): void {
  const requestSchema = z.object(route.request);
  const parseBody = createBodyParser(route.bodyFormat);

  async function readCall(context: Context, httpRequest: Request, httpResponse: Response) {
    if (route.request.body) await parseBody(httpRequest, httpResponse);
    const body: unknown = httpRequest.body;
    const input = requestSchema.safeParse({
      params: httpRequest.params,
      query: httpRequest.query,
      body,
    });
    if (input.success) return { ...input.data, context, httpRequest, httpResponse };
    throw new ValidationError(
      input.error.issues.map((issue) => ({ ...issue, path: issue.path.slice(1) })),
    );
  }

  async function runHandler(context: Context, request: Request, response: Response) {
    if (route.access === "anonymous") {
      if (route.rateLimit) {
        await consumeRateLimit(context.rateLimiters, route.rateLimit, request.ip ?? "");
      }
      return route.handle(await readCall(context, request, response));
    }
    const rateLimit = route.rateLimit ?? (route.method === "get" ? undefined : "write");
    return runAuthorized(context, getBearerToken(request), route.access, async (session) => {
      if (rateLimit) await consumeRateLimit(context.rateLimiters, rateLimit, session.user.id);
      return route.handle({ ...(await readCall(context, request, response)), ...session });
    });
  }

  api.routes.push({
    ...route,
    async handleRequest(context, request, response) {
      const result = await runHandler(context, request, response);
      if (response.headersSent) return;
      if (result === undefined) response.status(204).end();
      else response.status(route.status ?? 200).json(result);
    },
  });
}
