import type { IncomingHttpHeaders } from "node:http";
import { Body, Controller, Header, Headers, Ip, Post, UseFilters } from "@nestjs/common";
import { ApiBadRequestResponse, ApiConsumes } from "@nestjs/swagger";
import { CurrentVisitor, Public, VisitorOnly } from "../access/access.decorators.js";
import type { Visitor } from "../access/principals.js";
import { Responds, RespondsNoContent } from "../common/responds.decorator.js";
import {
  type AccessToken,
  type AccessTokenRequest,
  accessTokenRequestSchema,
  accessTokenSchema,
  oauthErrorSchema,
  type SignInCodeRequest,
  signInCodeRequestSchema,
  type SignInRedirect,
  signInRedirectSchema,
  type VerifySignInCodeRequest,
  verifySignInCodeRequestSchema,
} from "./auth.schemas.js";
import { AuthService } from "./auth.service.js";
import { OAuthErrorFilter } from "./oauth-error.filter.js";

@Controller("auth")
export class AuthController {
  constructor(private readonly authService: AuthService) {}

  @Post("code")
  @Public()
  @RespondsNoContent()
  requestSignInCode(
    @Body({ schema: signInCodeRequestSchema }) request: SignInCodeRequest,
    @Ip() ipAddress: string,
  ): Promise<void> {
    return this.authService.requestSignInCode(request, ipAddress);
  }

  @Post("verify")
  @Public()
  @Header("cache-control", "no-store")
  @Responds(signInRedirectSchema)
  verifySignInCode(
    @Body({ schema: verifySignInCodeRequestSchema }) request: VerifySignInCodeRequest,
    @Ip() ipAddress: string,
  ): Promise<SignInRedirect> {
    return this.authService.verifySignInCode(request, ipAddress);
  }

  @Post("token")
  @Public()
  @UseFilters(OAuthErrorFilter)
  @Header("cache-control", "no-store")
  @ApiConsumes("application/x-www-form-urlencoded")
  @ApiBadRequestResponse({ standardSchema: oauthErrorSchema })
  @Responds(accessTokenSchema)
  createToken(
    @Body({ schema: accessTokenRequestSchema }) request: AccessTokenRequest,
    @Headers() headers: IncomingHttpHeaders,
  ): Promise<AccessToken> {
    return this.authService.createToken(request, headers);
  }

  @Post("sign-out")
  @VisitorOnly()
  @RespondsNoContent()
  signOut(@CurrentVisitor() visitor: Visitor): Promise<void> {
    return this.authService.signOut(visitor);
  }
}
