import { decodeJwt } from "jose";
import { describe, expect, it } from "vitest";
import { identities } from "../../src/db/schema/auth.ts";
import {
  AUTHORIZE_QUERY,
  CODE_VERIFIER,
  getProviderAnswer,
  getRedirectParameters,
  getSignInCode,
  sendCallback,
  signIn,
  startProvider,
} from "../support/sign-in.ts";
import { startTestServer } from "../support/test-server.ts";

const provider = await startProvider();
const server = await startTestServer({ identityProviders: provider.identityProviders });

function exchangeCode(code, codeVerifier = CODE_VERIFIER) {
  return server.anonymous.post("/auth/session", { code, codeVerifier });
}

describe.each(["google", "apple"])("sign-in with %s", (providerName) => {
  it("creates a user who needs Profile setup, with the provider's name", async () => {
    const { user } = await signIn(server, providerName, "subject-1");

    expect(user).toMatchObject({
      displayName: "Robin Vale",
      handle: "robin_vale",
      hasCompletedSetup: false,
      discoverable: false,
    });
  });

  it("returns the same user for the same subject", async () => {
    const first = await signIn(server, providerName, "subject-1");

    const second = await signIn(server, providerName, "subject-1");

    expect(second.user.id).toBe(first.user.id);
  });

  it("returns another user for another subject with the same name", async () => {
    const first = await signIn(server, providerName, "subject-1");

    const second = await signIn(server, providerName, "subject-2");

    expect(second.user.id).not.toBe(first.user.id);
  });

  it("refuses a replayed callback", async () => {
    const answer = await getProviderAnswer(server, providerName, "subject-1");
    await sendCallback(server, providerName, answer).expect(303);

    const response = await sendCallback(server, providerName, answer);

    expect(response.body.code).toBe("sign_in_expired");
  });
});

describe("the callback", () => {
  it("returns a cancellation to the app with its state", async () => {
    const { state } = await getProviderAnswer(server, "apple", "subject-1");

    const response = await sendCallback(server, "apple", {
      state,
      error: "user_cancelled_authorize",
    });

    expect(getRedirectParameters(response)).toEqual({ state: "app-state", error: "access_denied" });
  });

  it("gives no code after 10 minutes", async () => {
    const answer = await getProviderAnswer(server, "google", "subject-1");
    server.clock.advance({ minutes: 10 });

    const response = await sendCallback(server, "google", answer);

    expect(getRedirectParameters(response)).toEqual({
      state: "app-state",
      error: "invalid_request",
    });
  });

  it("gives no code for an ID token issued to another attempt", async () => {
    const firstAnswer = await getProviderAnswer(server, "apple", "subject-1");
    const secondAnswer = await getProviderAnswer(server, "apple", "subject-2");

    const response = await sendCallback(server, "apple", {
      ...firstAnswer,
      code: secondAnswer.code,
    });

    expect(getRedirectParameters(response).error).toBe("server_error");
  });
});

describe("Apple", () => {
  it("gets a client secret signed for the Services ID", async () => {
    let tokenRequest;
    provider.service.once("beforeResponse", (_response, request) => (tokenRequest = request.body));

    await signIn(server, "apple", "subject-1");

    expect(decodeJwt(tokenRequest.client_secret)).toMatchObject({
      iss: "DEVTEAM",
      sub: "app.crestkin.dev",
    });
  });

  it("has its refresh token stored encrypted", async () => {
    provider.service.once("beforeResponse", ({ body }) => (body.refresh_token = "apple-refresh"));

    await signIn(server, "apple", "subject-1");

    const [identity] = await server.database.select().from(identities);
    expect(identity.encryptedRefreshToken).toMatch(/^ey[\w.-]+$/);
  });
});

describe("GET /auth/authorize", () => {
  it("refuses a redirect_uri that only starts with an allowed one", async () => {
    const response = await server.anonymous.get("/auth/authorize", {
      ...AUTHORIZE_QUERY,
      provider: "google",
      redirect_uri: "crestkin://auth/callback/other",
    });

    expect(response.body.code).toBe("redirect_uri_not_allowed");
  });
});

describe("POST /auth/session", () => {
  it("refuses a replayed code", async () => {
    const code = await getSignInCode(server, "google", "subject-1");
    await exchangeCode(code).expect(201);

    const response = await exchangeCode(code);

    expect(response.body.code).toBe("sign_in_code_invalid");
  });

  it("refuses a wrong verifier", async () => {
    const code = await getSignInCode(server, "google", "subject-1");

    const response = await exchangeCode(code, "another-verifier");

    expect(response.body.code).toBe("sign_in_code_invalid");
  });

  it("refuses a code after 60 seconds", async () => {
    const code = await getSignInCode(server, "google", "subject-1");
    server.clock.advance({ seconds: 60 });

    const response = await exchangeCode(code);

    expect(response.body.code).toBe("sign_in_code_invalid");
  });

  it("logs neither the code nor the token", async () => {
    const code = await getSignInCode(server, "google", "subject-1");

    const { body } = await exchangeCode(code).expect(201);

    expect(server.logLines.join()).not.toMatch(new RegExp(`${code}|${body.token}`));
  });
});
