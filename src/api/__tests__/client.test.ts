import { delay, HttpResponse } from "msw";

import { createApiClient, unwrapResponse } from "@/api/client";
import { uploadMedia } from "@/api/media-upload";
import { createFakeServices } from "@/testing/fake-services";
import { apiServer, createProblemResponse, http } from "@/testing/mock-api";

function requestUser(resolver, options = {}) {
  apiServer.use(http.untyped.get("*/me", resolver));
  return unwrapResponse(createApiClient(options).GET("/me"));
}

describe("unwrapResponse", () => {
  it("sends the bearer token and resolves to the body", async () => {
    const echoHeader = ({ request }) => HttpResponse.json(request.headers.get("Authorization"));

    const body = await requestUser(echoHeader, { credentials: { token: "secret" } });

    expect(body).toBe("Bearer secret");
  });

  it("rejects with the problem's code and field errors", async () => {
    const errors = [{ field: "handle", code: "handle_taken", detail: "" }];

    const request = requestUser(() => createProblemResponse(409, "handle_taken", { errors }));

    await expect(request).rejects.toMatchObject({
      status: 409,
      code: "handle_taken",
      fieldErrors: errors,
    });
  });

  it("treats a proxy's error page as a transient error", async () => {
    const request = requestUser(() => HttpResponse.html("Bad gateway", { status: 502 }));

    await expect(request).rejects.toMatchObject({ code: "unknown", isTransient: true });
  });

  it("reads Retry-After", async () => {
    const headers = { "Retry-After": "7" };

    const request = requestUser(() => new HttpResponse(null, { status: 429, headers }));

    await expect(request).rejects.toMatchObject({ retryAfterMs: 7000 });
  });

  it("rejects with status 0 when the server never answers", async () => {
    const request = requestUser(() => delay("infinite"), { timeoutMs: 1 });

    await expect(request).rejects.toMatchObject({ status: 0, code: "network" });
  });

  it("rejects with status 0 when the body stalls after the headers", async () => {
    const fetchSpy = jest
      .spyOn(globalThis, "fetch")
      .mockImplementation(async (_url, { signal }) => {
        const startStream = (stream) =>
          signal.addEventListener("abort", () => stream.error(signal.reason));
        return new Response(new ReadableStream({ start: startStream }));
      });

    const request = unwrapResponse(createApiClient({ timeoutMs: 1 }).GET("/me"));

    await expect(request).rejects.toMatchObject({ status: 0, code: "network" });
    fetchSpy.mockRestore();
  });
});

describe("uploadMedia", () => {
  it("rejects on a non-2xx status and reports a 401", async () => {
    const { photoFiles } = createFakeServices();
    const credentials = { token: "secret", onUnauthorized: jest.fn() };
    photoFiles.uploadFile.mockResolvedValue({
      status: 401,
      body: '{"code":"unauthenticated"}',
      headers: {},
    });

    const upload = uploadMedia(photoFiles, credentials, { id: "1", fileName: "1.jpg" });

    await expect(upload).rejects.toMatchObject({ status: 401, code: "unauthenticated" });
    expect(credentials.onUnauthorized).toHaveBeenCalled();
  });
});
