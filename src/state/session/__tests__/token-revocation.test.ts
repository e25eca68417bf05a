import { HttpResponse } from "msw";

import { revokeTokens } from "@/state/session/token-revocation";
import { createFakeServices } from "@/testing/fake-services";
import { apiServer, createProblemResponse, http } from "@/testing/mock-api";

it.each([
  ["a 204", () => new HttpResponse(null, { status: 204 }), []],
  ["a 401", () => createProblemResponse(401, "unauthenticated"), []],
  ["a 503", () => createProblemResponse(503, "service_unavailable"), ["token"]],
  ["no response", () => HttpResponse.error(), ["token"]],
])(
  "keeps a token only while the server may accept it: %s",
  async (_name, resolver, expectedTokens) => {
    const { tokenStore } = createFakeServices();
    await tokenStore.setUnrevokedTokens(["token"]);
    apiServer.use(http.untyped.delete("*/auth/session", resolver));

    await revokeTokens(tokenStore);

    expect(await tokenStore.getUnrevokedTokens()).toEqual(expectedTokens);
  },
);
