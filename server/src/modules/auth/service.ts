import { addSeconds } from "date-fns/addSeconds";
import { and, eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { authorizationRequests, signInCodes } from "../../db/schema/auth.ts";
import { ApiError } from "../../http/api-error.ts";
import { getCurrentUser } from "../users/service.ts";
import { findOrCreateUserId } from "./identities.ts";
import type { IdentityProvider, ProviderName } from "./identity-provider.ts";
import type { AuthorizeQuery, CallbackParameters } from "./schemas.ts";
import { createSession } from "./sessions.ts";
import { generateToken, hashToken } from "./tokens.ts";

const AUTHORIZATION_LIFETIME_SECONDS = 10 * 60;
const SIGN_IN_CODE_LIFETIME_SECONDS = 60;
/** What Google and Apple send when the user cancels. */
const CANCELLATION_ERRORS = ["access_denied", "user_cancelled_authorize"];

function getProvider(context: Context, name: ProviderName): IdentityProvider {
  const provider = context.identityProviders[name];
  if (!provider) throw new Error(`Identity provider "${name}" is not configured`);
  return provider;
}

function getCallbackUrl({ config }: Context, provider: ProviderName): string {
  return `${config.PUBLIC_URL}/auth/callback/${provider}`;
}

function buildUrl(baseUrl: string, parameters: Record<string, string>): URL {
  const url = new URL(baseUrl);
  url.search = new URLSearchParams(parameters).toString();
  return url;
}

/** Returns where the browser goes next: the provider, or back to the app with an error. */
export async function startSignIn(context: Context, query: AuthorizeQuery): Promise<URL> {
  if (!context.config.APP_REDIRECT_URIS.includes(query.redirect_uri)) {
    throw new ApiError(
      "redirect_uri_not_allowed",
      `redirect_uri ${query.redirect_uri} is not in APP_REDIRECT_URIS`,
    );
  }
  const checks = {
    state: generateToken(),
    nonce: generateToken(),
    providerCodeVerifier: generateToken(),
  };
  await context.database.insert(authorizationRequests).values({
    ...checks,
    provider: query.provider,
    appRedirectUri: query.redirect_uri,
    appState: query.state,
    appCodeChallenge: query.code_challenge,
    expiresAt: addSeconds(context.clock.now(), AUTHORIZATION_LIFETIME_SECONDS),
  });
  try {
    const callbackUrl = getCallbackUrl(context, query.provider);
    return await getProvider(context, query.provider).buildAuthorizationUrl(callbackUrl, checks);
  } catch (error) {
    context.logger.error({ error, provider: query.provider }, "Identity provider is unavailable");
    return buildUrl(query.redirect_uri, { state: query.state, error: "temporarily_unavailable" });
  }
}

export async function createSignInCode(
  context: Pick<Context, "database" | "clock">,
  userId: string,
  codeChallenge: string,
) {
  const code = generateToken();
  await context.database.insert(signInCodes).values({
    codeHash: hashToken(code),
    userId,
    codeChallenge,
    expiresAt: addSeconds(context.clock.now(), SIGN_IN_CODE_LIFETIME_SECONDS),
  });
  return code;
}

/** Handles the provider's answer. Returns the app's redirect URI with a code or an error. */
export async function completeSignIn(
  context: Context,
  provider: ProviderName,
  parameters: CallbackParameters,
): Promise<URL> {
  const [request] = await context.database
    .delete(authorizationRequests)
    .where(
      and(
        eq(authorizationRequests.state, parameters.state),
        eq(authorizationRequests.provider, provider),
      ),
    )
    .returning();
  if (!request) throw new ApiError("sign_in_expired", "state is unknown or already used");

  const buildAppUrl = (result: { code: string } | { error: string }) =>
    buildUrl(request.appRedirectUri, { state: request.appState, ...result });
  if (request.expiresAt <= context.clock.now()) return buildAppUrl({ error: "invalid_request" });
  if (CANCELLATION_ERRORS.includes(parameters.error ?? "")) {
    return buildAppUrl({ error: "access_denied" });
  }
  try {
    const responseUrl = buildUrl(getCallbackUrl(context, provider), parameters);
    const identity = await getProvider(context, provider).exchangeCode(responseUrl, request);
    const userId = await findOrCreateUserId(context, provider, identity);
    return buildAppUrl({ code: await createSignInCode(context, userId, request.appCodeChallenge) });
  } catch (error) {
    context.logger.warn({ error, provider }, "Sign-in failed");
    return buildAppUrl({ error: "server_error" });
  }
}

/** The code is spent by the first attempt, whether or not its verifier is right. */
export async function exchangeSignInCode(context: Context, code: string, codeVerifier: string) {
  const [row] = await context.database
    .delete(signInCodes)
    .where(eq(signInCodes.codeHash, hashToken(code)))
    .returning();
  if (
    !row ||
    row.expiresAt <= context.clock.now() ||
    row.codeChallenge !== hashToken(codeVerifier)
  ) {
    throw new ApiError(
      "sign_in_code_invalid",
      "code is unknown, used or expired, or codeVerifier does not match its challenge",
    );
  }
  return {
    token: await createSession(context, row.userId),
    user: await getCurrentUser(context, row.userId),
  };
}
