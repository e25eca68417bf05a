import { afterAll } from "vitest";
import { startTestProvider } from "../../dev/test-provider.ts";
import { hashToken } from "../../src/modules/auth/tokens.ts";

export const CODE_VERIFIER = "test-code-verifier-with-at-least-43-characters";
export const AUTHORIZE_QUERY = {
  redirect_uri: "crestkin://auth/callback",
  state: "app-state",
  code_challenge: hashToken(CODE_VERIFIER),
  code_challenge_method: "S256",
};

export async function startProvider() {
  const provider = await startTestProvider("127.0.0.1", 0, "127.0.0.1");
  afterAll(() => void provider.server.close());
  return provider;
}

/** Goes to the provider as `subject`, and resolves to the parameters of the provider's answer. */
export async function getProviderAnswer(server, provider, subject) {
  const authorization = await server.anonymous.get("/auth/authorize", {
    ...AUTHORIZE_QUERY,
    provider,
  });
  const response = await fetch(`${authorization.headers.location}&login_hint=${subject}`, {
    redirect: "manual",
  });
  const location = new URL(response.headers.get("location"));
  const callbackUrl = new URL(location.searchParams.get("target") ?? location);
  return Object.fromEntries(callbackUrl.searchParams);
}

/** Delivers the answer as the provider does: Apple by form POST, Google by redirect. */
export function sendCallback(server, provider, answer) {
  return provider === "apple"
    ? server.anonymous.post("/auth/callback/apple").type("form").send(answer)
    : server.anonymous.get("/auth/callback/google", answer);
}

export function getRedirectParameters(response) {
  return Object.fromEntries(new URL(response.headers.location).searchParams);
}

export async function getSignInCode(server, provider, subject) {
  const answer = await getProviderAnswer(server, provider, subject);
  return getRedirectParameters(await sendCallback(server, provider, answer)).code;
}

export async function signIn(server, provider, subject) {
  const code = await getSignInCode(server, provider, subject);
  const response = await server.anonymous.post("/auth/session", {
    code,
    codeVerifier: CODE_VERIFIER,
  });
  return response.body;
}
