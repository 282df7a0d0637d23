import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpStatus,
  Logger,
} from "@nestjs/common";
import OAuth2Server from "@node-oauth/oauth2-server";
import type { FastifyReply } from "fastify";
import { ProblemException } from "../common/problem.js";
import { toLoggableError } from "../database/database-errors.js";
import type { OAuthErrorBody } from "./auth.schemas.js";

/** expo-auth-session ignores the HTTP status, and recognises a failure by its `error` key. */
@Catch(OAuth2Server.OAuthError, ProblemException)
export class OAuthErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(OAuthErrorFilter.name);

  catch(error: OAuth2Server.OAuthError | ProblemException, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply<{ Reply: OAuthErrorBody }>>();
    if (error instanceof ProblemException) {
      reply
        .status(HttpStatus.BAD_REQUEST)
        .send({ error: "invalid_request", error_description: error.message });
    } else if (error.code < HttpStatus.INTERNAL_SERVER_ERROR) {
      reply.status(error.code).send({ error: error.name, error_description: error.message });
    } else {
      // The library copies the message of the error that it wraps, which may quote a query.
      this.logger.error({ error: toLoggableError(error.inner ?? error) }, "Token request failed");
      reply
        .status(error.code)
        .send({ error: error.name, error_description: "Unexpected server error" });
    }
  }
}
