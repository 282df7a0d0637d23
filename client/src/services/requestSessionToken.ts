import { createToken } from "@meltem/api-client";
import { AuthRequest, makeRedirectUri } from "expo-auth-session";
import type { Locale } from "@/core/i18n";

const CLIENT_ID = "meltem-app";

interface SessionTokenRequest {
  apiUrl: string;
  email: string;
  locale: Locale;
}

/** Runs the authorization code flow with PKCE. Returns null if the visitor closes the page. */
export async function requestSessionToken({
  apiUrl,
  email,
  locale,
}: SessionTokenRequest): Promise<string | null> {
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
