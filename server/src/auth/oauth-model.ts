import { Injectable } from "@nestjs/common";
import type { AuthorizationCode, Client, Token, User } from "@node-oauth/oauth2-server";
import { generateToken, hashToken } from "../access/tokens.js";
import { AuthRepository } from "./auth.repository.js";
import { APP_CLIENT_ID } from "./auth.schemas.js";

const APP_CLIENT: Client = { id: APP_CLIENT_ID, grants: ["authorization_code"] };

/** The storage behind oauth2-server's token endpoint. The library prescribes the method names. */
@Injectable()
export class OAuthModel {
  constructor(private readonly authRepository: AuthRepository) {}

  async getClient(clientId: string): Promise<Client | null> {
    return clientId === APP_CLIENT.id ? APP_CLIENT : null;
  }

  async getAuthorizationCode(authorizationCode: string): Promise<AuthorizationCode | null> {
    const code = await this.authRepository.findAuthorizationCode(hashToken(authorizationCode));
    if (!code) {
      return null;
    }
    return {
      authorizationCode,
      expiresAt: code.expiresAt,
      redirectUri: code.redirectUri,
      codeChallenge: code.codeChallenge,
      codeChallengeMethod: "S256",
      client: APP_CLIENT,
      user: { id: code.userId },
    };
  }

  revokeAuthorizationCode({ authorizationCode }: AuthorizationCode): Promise<boolean> {
    return this.authRepository.deleteAuthorizationCode(hashToken(authorizationCode));
  }

  async generateAccessToken(): Promise<string> {
    return generateToken();
  }

  /** Omits the library's refresh token from the result, so that the app receives none. */
  async saveToken(
    token: Omit<Token, "client" | "user">,
    client: Client,
    user: User,
  ): Promise<Token> {
    const { accessToken, accessTokenExpiresAt } = token;
    await this.authRepository.insertSession({
      userId: user.id,
      tokenHash: hashToken(accessToken),
      expiresAt: accessTokenExpiresAt,
    });
    return { accessToken, accessTokenExpiresAt, client, user };
  }

  /** Required by the model's type. Bearer tokens are checked by `AccessGuard`, not the library. */
  async getAccessToken(): Promise<null> {
    return null;
  }
}
