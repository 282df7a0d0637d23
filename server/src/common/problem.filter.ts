import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
  Logger,
} from "@nestjs/common";
import type { FastifyReply, FastifyRequest } from "fastify";
import { isTransientDatabaseError, toLoggableError } from "../database/database-errors.js";
import { ProblemException } from "./problem.js";

/** Answers every error as problem details. */
@Catch()
export class ProblemFilter implements ExceptionFilter {
  private readonly logger = new Logger(ProblemFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const problem = toProblemException(error).toProblem();
    if (problem.status >= HttpStatus.INTERNAL_SERVER_ERROR) {
      const req = host.switchToHttp().getRequest<FastifyRequest>();
      this.logger.error({ req, error: toLoggableError(error) }, "Request failed");
    }

    const reply = host.switchToHttp().getResponse<FastifyReply>();
    if (problem.retryAfterSeconds !== undefined) {
      reply.header("retry-after", problem.retryAfterSeconds);
    }
    reply.status(problem.status).type("application/problem+json").send(problem);
  }
}

function toProblemException(error: unknown): ProblemException {
  if (error instanceof ProblemException) {
    return error;
  }
  if (error instanceof HttpException) {
    return convertHttpException(error);
  }
  if (isTransientDatabaseError(error)) {
    return new ProblemException("service_unavailable", "The database is busy or unreachable", {
      retryAfterSeconds: 1,
    });
  }
  return new ProblemException("internal_error", "Unexpected server error");
}

function convertHttpException(error: HttpException): ProblemException {
  switch (error.getStatus()) {
    case HttpStatus.NOT_FOUND:
      return new ProblemException("not_found", error.message);
    case HttpStatus.PAYLOAD_TOO_LARGE:
      return new ProblemException("payload_too_large", error.message);
    case HttpStatus.INTERNAL_SERVER_ERROR:
      return new ProblemException("internal_error", "Unexpected server error");
    case HttpStatus.SERVICE_UNAVAILABLE:
      return new ProblemException("service_unavailable", error.message);
    default:
      return new ProblemException("invalid_request", error.message);
  }
}
