import { Controller, Get, Query, Req, Res, UseFilters } from "@nestjs/common";
import { ApiBadRequestResponse, ApiOkResponse, ApiProduces } from "@nestjs/swagger";
import type { FastifyReply, FastifyRequest } from "fastify";
import { Public } from "../access/access.decorators.js";
import { type AuthorizeQuery, authorizeQuerySchema } from "./auth.schemas.js";
import { AuthService } from "./auth.service.js";
import { InvalidSignInLinkFilter } from "./invalid-sign-in-link.filter.js";
import { renderSignInPage, SIGN_IN_PAGE_HEADERS } from "./sign-in-page.js";

@Controller("auth/authorize")
export class SignInPageController {
  constructor(private readonly authService: AuthService) {}

  @Get()
  @Public()
  @UseFilters(InvalidSignInLinkFilter)
  @ApiProduces("text/html")
  @ApiOkResponse({ type: String, description: "The sign-in page" })
  @ApiBadRequestResponse({ type: String, description: "An error page" })
  getSignInPage(
    @Query({ schema: authorizeQuerySchema }) query: AuthorizeQuery,
    @Req() request: FastifyRequest,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): string {
    this.authService.assertRedirectUriAllowed(query.redirect_uri);
    reply.headers(SIGN_IN_PAGE_HEADERS);
    return renderSignInPage(request, query);
  }
}
