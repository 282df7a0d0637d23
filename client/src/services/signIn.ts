import { createToken } from "@meltem/api-client";
import { AuthRequest, type AuthSessionResult, makeRedirectUri } from "expo-auth-session";
import { addEventListener } from "expo-linking";
import type { Locale } from "@/core/i18n";

const CLIENT_ID = "meltem-app";

interface SignInPageOptions {
  apiUrl: string;
  email: string;
  locale: Locale;
}

export interface SignInAttempt {
  request: AuthRequest;
  result: AuthSessionResult;
}

/** Starts the authorization code flow with PKCE, and resolves when the app is in front again. */
export async function openSignInPage({
  apiUrl,
  email,
  locale,
}: SignInPageOptions): Promise<SignInAttempt> {
  const request = new AuthRequest({
    clientId: CLIENT_ID,
    redirectUri: makeRedirectUri({ native: "meltem://auth", path: "auth" }),
    extraParams: { login_hint: email, ui_locales: locale },
  });
  const result = await request.promptAsync(
    { authorizationEndpoint: `${apiUrl}/auth/authorize` },
    // The page uses no cookies, and without them iOS shows no consent dialog.
    { preferEphemeralSession: true },
  );
  return { request, result };
}

/** Calls `handler` for each redirect from the page of `request`, until unsubscribed. */
export function subscribeToRedirects(
  request: AuthRequest,
  handler: (attempt: SignInAttempt) => void,
): () => void {
  const subscription = addEventListener("url", ({ url }) => {
    if (url.startsWith(request.redirectUri)) {
      handler({ request, result: request.parseReturnUrl(url) });
    }
  });
  return () => subscription.remove();
}

/** Exchanges the authorization code. Returns null if the visitor left the page without one. */
export async function requestSessionToken({
  request,
  result,
}: SignInAttempt): Promise<string | null> {
  if (result.type === "error") throw result.error;
  if (result.type !== "success") return null;
  if (!request.codeVerifier) throw new Error("AuthRequest has no codeVerifier after promptAsync");

  // The library's exchangeCodeAsync has no timeout and ignores the HTTP status.
  const { data } = await createToken({
    body: {
      grant_type: "authorization_code",
      client_id: CLIENT_ID,
      redirect_uri: request.redirectUri,
      code: result.params.code ?? "",
      code_verifier: request.codeVerifier,
    },
  });
  return data.access_token;
}
