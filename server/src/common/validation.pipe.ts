import { StandardSchemaValidationPipe } from "@nestjs/common";
import { ProblemException } from "./problem.js";

const MAX_REPORTED_ISSUE_COUNT = 20;

/** Validates each parameter that declares a `schema`, and reports failures by field. */
export const validationPipe = new StandardSchemaValidationPipe({
  validateCustomDecorators: true,
  exceptionFactory: issues => {
    const errors = issues.slice(0, MAX_REPORTED_ISSUE_COUNT).map(issue => ({
      path: issue.path?.join(".") ?? "",
      message: issue.message,
    }));
    const detail = errors
      .map(({ path, message }) => (path === "" ? message : `${path}: ${message}`))
      .join("; ");
    return new ProblemException("invalid_request", detail, { errors });
  },
});
