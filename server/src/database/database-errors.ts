import { DrizzleQueryError } from "drizzle-orm";
import { DatabaseError } from "pg";

// SQLSTATE classes: connection exception, transaction rollback (deadlock), insufficient resources,
// operator intervention; and the code for a lock timeout.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57|55P03)/;
const NO_DATA_FOUND_SQLSTATE = "P0002";
const NETWORK_ERROR_CODES = [
  "EAI_AGAIN",
  "ECONNREFUSED",
  "ECONNRESET",
  "EHOSTUNREACH",
  "ENETUNREACH",
  "ENOTFOUND",
  "EPIPE",
  "ETIMEDOUT",
];
// pg gives these connection failures no code.
const CONNECTION_MESSAGE_PATTERN =
  /Connection terminated|timeout exceeded when|not queryable|Query read timeout/;

/** The name of the constraint that `error` violated, if it is a constraint violation. */
export function getViolatedConstraint(error: unknown): string | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof DatabaseError ? cause.constraint : undefined;
}

/** Whether the SQL function `assert_row_count` raised `error`. */
export function isRowCountMismatch(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof DatabaseError && cause.code === NO_DATA_FOUND_SQLSTATE;
}

/** Whether the same request may succeed when retried. */
export function isTransientDatabaseError(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof DatabaseError) {
    return TRANSIENT_SQLSTATE_PATTERN.test(cause.code ?? "");
  }
  return isConnectionError(cause);
}

/** Whether the connection could not be opened, was closed or stopped answering. */
export function isConnectionError(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) {
    return false;
  }
  const isNetworkError = "code" in cause && NETWORK_ERROR_CODES.includes(String(cause.code));
  return isNetworkError || CONNECTION_MESSAGE_PATTERN.test(cause.message);
}

/** Describes `error` without the bound parameters and row values in a query error's message. */
export function toLoggableError(error: unknown): Record<string, unknown> {
  const query = error instanceof DrizzleQueryError ? error.query : undefined;
  const cause = unwrapQueryError(error);
  if (cause instanceof DatabaseError) {
    return { sqlState: cause.code, constraint: cause.constraint, routine: cause.routine, query };
  }
  return { stack: cause instanceof Error ? cause.stack : String(cause), query };
}

function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}
