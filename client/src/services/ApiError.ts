import type { Problem, ProblemCode } from "@meltem/api-client";
import { zProblem } from "@meltem/api-client/zod-app";
import { AxiosError, HttpStatusCode } from "axios";

export type ApiErrorCode = ProblemCode | "timeout" | "unreachable" | "unknown";

const RETRYABLE_CODES: ApiErrorCode[] = [
  "timeout",
  "unreachable",
  "unknown",
  "rate_limited",
  "internal_error",
  "service_unavailable",
];

/** For a failure without problem details, such as a proxy's error page. */
function inferErrorCode({ response, code }: AxiosError): ApiErrorCode {
  if (!response) return code === AxiosError.ECONNABORTED ? "timeout" : "unreachable";
  if (response.status === HttpStatusCode.TooManyRequests) return "rate_limited";
  if (response.status >= HttpStatusCode.InternalServerError) return "internal_error";
  return "unknown";
}

/** A failed API call. It omits the request, which holds the token and the visitor's input. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly code: ApiErrorCode;
  readonly problem: Problem | undefined;

  constructor(error: AxiosError) {
    super(error.message);
    this.problem = zProblem.safeParse(error.response?.data).data;
    this.code = this.problem?.code ?? inferErrorCode(error);
  }
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : "unknown";
}

/** Whether the same request can succeed if it is sent again. */
export function isRetryableError(error: unknown): boolean {
  return RETRYABLE_CODES.includes(getErrorCode(error));
}
