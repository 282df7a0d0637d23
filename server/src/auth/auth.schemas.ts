import { z } from "zod";
import { emailSchema, localeSchema } from "../common/field.schemas.js";

export const APP_CLIENT_ID = "meltem-app";
export const SIGN_IN_CODE_LENGTH = 6;
const MAX_PARAMETER_LENGTH = 512;

const parameterSchema = z.string().max(MAX_PARAMETER_LENGTH);
const stateSchema = parameterSchema.regex(/^[ -~]+$/);
const redirectUriSchema = parameterSchema.regex(/^[!-~]+$/).refine(URL.canParse, "must be a URL");
/** A SHA-256 digest in base64url. */
const codeChallengeSchema = z.string().regex(/^[\w-]{43}$/);

export const signInCodeSchema = z
  .string()
  .overwrite(code => code.replace(/[\s-]/g, ""))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`));

export const authorizeQuerySchema = z.object({
  response_type: z.literal("code"),
  client_id: z.literal(APP_CLIENT_ID),
  redirect_uri: redirectUriSchema,
  code_challenge: codeChallengeSchema,
  code_challenge_method: z.literal("S256"),
  state: stateSchema,
  login_hint: parameterSchema.optional().describe("The address to which the page mails a code"),
  ui_locales: parameterSchema.optional().describe("Space-separated language tags, by preference"),
});

export const signInCodeRequestSchema = z
  .object({ email: emailSchema, locale: localeSchema })
  .meta({ id: "SignInCodeRequest" });

export const verifySignInCodeRequestSchema = z
  .object({
    email: emailSchema,
    code: signInCodeSchema,
    redirectUri: redirectUriSchema,
    codeChallenge: codeChallengeSchema,
    state: stateSchema,
  })
  .meta({ id: "VerifySignInCodeRequest" });

export const signInRedirectSchema = z
  .object({ redirectUrl: z.string().describe("redirectUri with the authorization code and state") })
  .meta({ id: "SignInRedirect" });

export const accessTokenRequestSchema = z
  .object({
    grant_type: parameterSchema,
    client_id: parameterSchema,
    code: parameterSchema,
    code_verifier: parameterSchema,
    redirect_uri: parameterSchema,
  })
  .meta({ id: "AccessTokenRequest" });

export const accessTokenSchema = z
  .object({ access_token: z.string(), token_type: z.string(), expires_in: z.int() })
  .meta({ id: "AccessToken" });

/** RFC 6749, section 5.2. */
export const oauthErrorSchema = z
  .object({ error: z.string(), error_description: z.string() })
  .meta({ id: "OAuthError" });

export type AuthorizeQuery = z.infer<typeof authorizeQuerySchema>;
export type SignInCodeRequest = z.infer<typeof signInCodeRequestSchema>;
export type VerifySignInCodeRequest = z.infer<typeof verifySignInCodeRequestSchema>;
export type SignInRedirect = z.infer<typeof signInRedirectSchema>;
export type AccessTokenRequest = z.infer<typeof accessTokenRequestSchema>;
export type AccessToken = z.infer<typeof accessTokenSchema>;
export type OAuthErrorBody = z.infer<typeof oauthErrorSchema>;
