import { z } from "zod";
import { PROVIDER_NAMES } from "../../db/schema/auth.ts";
import { currentUserSchema } from "../users/schemas.ts";

const printableTextSchema = z.string().regex(/^[\x20-\x7e]{1,512}$/);

export const providerNameSchema = z.enum(PROVIDER_NAMES).meta({ id: "ProviderName" });

export const authorizeQuerySchema = z.object({
  provider: providerNameSchema,
  redirect_uri: printableTextSchema,
  state: printableTextSchema,
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal("S256"),
});

export type AuthorizeQuery = z.output<typeof authorizeQuerySchema>;

/** Loose, because the OpenID client must see every parameter that the provider sent. */
export const callbackParametersSchema = z
  .object({ state: printableTextSchema })
  .catchall(z.string());

export type CallbackParameters = z.output<typeof callbackParametersSchema>;

export const createSessionSchema = z.object({
  code: printableTextSchema,
  codeVerifier: printableTextSchema,
});

export const sessionSchema = z
  .object({ token: z.string(), user: currentUserSchema })
  .meta({ id: "Session" });
