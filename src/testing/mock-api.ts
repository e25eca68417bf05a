import { http as untypedHttp, HttpResponse } from "msw";
import { setupServer } from "msw/native";
import { createOpenApiHttp } from "openapi-msw";

import { API_URL } from "@/api/api-url";
import type { paths } from "@/api/schema";
import type { Schemas } from "@/api/types";

/** Handlers typed from the OpenAPI schema: `http.get("/me", ({ response }) => response(200).json(user))`. */
export const http = createOpenApiHttp<paths>({ baseUrl: API_URL });

/** An error response; return it from a handler as `response.untyped(createProblemResponse(...))`. */
export function createProblemResponse(
  status: number,
  code: Schemas["ErrorCode"],
  details: Partial<Schemas["Problem"]> = {},
) {
  const problem = { title: code, detail: code, status, code, errors: [], values: {}, ...details };
  return HttpResponse.json(problem, { status });
}

/** Add a test's handlers with `apiServer.use(...)`. Any other request gets a 404. */
export const apiServer = setupServer(
  untypedHttp.all("*", () => createProblemResponse(404, "not_found")),
);

beforeAll(() => apiServer.listen());
afterEach(() => apiServer.resetHandlers());
afterAll(() => apiServer.close());
