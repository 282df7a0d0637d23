import { STATUS_CODES } from "node:http";
import type { Problem, ProblemCode } from "@meltem/api-client";
import type { ErrorRequestHandler } from "express";
import { ZodError } from "zod";

const BROKEN_RULE_STATUS = 422;

const STATUSES: Partial<Record<ProblemCode, number>> = {
  invalid_request: 400,
  unauthenticated: 401,
  not_found: 404,
  capacity_unavailable: 409,
  stale_version: 412,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

/** Throw it in a route to answer with problem details. */
export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(code: ProblemCode, extensions: Partial<Problem> = {}) {
    super(code);
    const status = STATUSES[code] ?? BROKEN_RULE_STATUS;
    const title = STATUS_CODES[status] ?? code;
    this.problem = { title, status, code, detail: code, ...extensions };
  }
}

export const sendProblem: ErrorRequestHandler = (error, _request, response, next) => {
  const cause =
    error instanceof ZodError
      ? new ProblemError("invalid_request", { detail: error.message })
      : error;
  if (!(cause instanceof ProblemError)) return next(error);
  response.status(cause.problem.status).type("application/problem+json").json(cause.problem);
};
