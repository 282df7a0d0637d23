import { type ArgumentsHost, Catch, type ExceptionFilter, HttpStatus } from "@nestjs/common";
import type { FastifyReply, FastifyRequest } from "fastify";
import { ProblemException } from "../common/problem.js";
import { renderSignInPage, SIGN_IN_PAGE_HEADERS } from "./sign-in-page.js";

/** Answers an invalid authorization request with a page. Its `redirect_uri` is never followed. */
@Catch(ProblemException)
export class InvalidSignInLinkFilter implements ExceptionFilter {
  catch(_error: ProblemException, host: ArgumentsHost): void {
    const request = host.switchToHttp().getRequest<FastifyRequest>();
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    reply
      .status(HttpStatus.BAD_REQUEST)
      .headers(SIGN_IN_PAGE_HEADERS)
      .send(renderSignInPage(request));
  }
}
