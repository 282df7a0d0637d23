import type { IncomingHttpHeaders } from "node:http";
import { Injectable } from "@nestjs/common";
import { ConfigService } from "@nestjs/config";
import OAuth2Server from "@node-oauth/oauth2-server";
import { addMinutes } from "date-fns/addMinutes";
import type { Visitor } from "../access/principals.js";
import { generateToken, hashToken } from "../access/tokens.js";
import { ProblemException } from "../common/problem.js";
import type { AppConfig } from "../config/app-config.js";
import { AuthRepository } from "./auth.repository.js";
import type {
  AccessToken,
  AccessTokenRequest,
  SignInCodeRequest,
  SignInRedirect,
  VerifySignInCodeRequest,
} from "./auth.schemas.js";
import { OAuthModel } from "./oauth-model.js";
import { createSignInCodeMail } from "./sign-in-code-mail.js";
import { SignInCodesService } from "./sign-in-codes.service.js";
import {
  AUTHORIZATION_CODE_LIFETIME_MINUTES,
  VISITOR_SESSION_LIFETIME_SECONDS,
} from "./sign-in-limits.js";

/** Visitors' sign-in: the OAuth authorization code flow with PKCE, proven by a mailed code. */
@Injectable()
export class AuthService {
  private readonly oauthServer: OAuth2Server;

  constructor(
    private readonly authRepository: AuthRepository,
    private readonly signInCodesService: SignInCodesService,
    private readonly config: ConfigService<AppConfig, true>,
    oauthModel: OAuthModel,
  ) {
    this.oauthServer = new OAuth2Server({
      model: oauthModel,
      requirePKCE: true,
      accessTokenLifetime: VISITOR_SESSION_LIFETIME_SECONDS,
    });
  }

  assertRedirectUriAllowed(redirectUri: string): void {
    const isAllowed = this.config
      .get("allowedRedirectUris", { infer: true })
      .some(allowed =>
        typeof allowed === "string" ? allowed === redirectUri : allowed.test(redirectUri),
      );
    if (!isAllowed) {
      throw new ProblemException("invalid_request", `Redirect URI ${redirectUri} is not allowed`);
    }
  }

  requestSignInCode({ email, locale }: SignInCodeRequest, ipAddress: string): Promise<void> {
    return this.signInCodesService.sendCode(
      { audience: "visitor", email, ipAddress },
      locale,
      code => createSignInCodeMail(locale, code),
    );
  }

  async verifySignInCode(
    { email, code, redirectUri, codeChallenge, state }: VerifySignInCodeRequest,
    ipAddress: string,
  ): Promise<SignInRedirect> {
    this.assertRedirectUriAllowed(redirectUri);
    const locale = await this.signInCodesService.redeemCode(
      { audience: "visitor", email, ipAddress },
      code,
    );
    const user = await this.authRepository.findOrCreateUser(email, locale);

    const authorizationCode = generateToken();
    await this.authRepository.insertAuthorizationCode({
      codeHash: hashToken(authorizationCode),
      userId: user.id,
      redirectUri,
      codeChallenge,
      expiresAt: addMinutes(new Date(), AUTHORIZATION_CODE_LIFETIME_MINUTES),
    });

    const redirectUrl = new URL(redirectUri);
    redirectUrl.searchParams.set("code", authorizationCode);
    redirectUrl.searchParams.set("state", state);
    return { redirectUrl: redirectUrl.href };
  }

  async createToken(body: AccessTokenRequest, headers: IncomingHttpHeaders): Promise<AccessToken> {
    const request = new OAuth2Server.Request({ method: "POST", query: {}, headers, body });
    const response = new OAuth2Server.Response();
    await this.oauthServer.token(request, response);
    return response.body;
  }

  signOut(visitor: Visitor): Promise<void> {
    return this.authRepository.deleteSession(visitor.sessionId);
  }
}
