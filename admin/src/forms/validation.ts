import type { TFunction } from "i18next";
import type { z } from "zod";
import { describeError, getProblem } from "@/core/problems";
import { trimStrings } from "./values";

/** The generated schemas accept any text in these, which the server then parses. */
const PHONE_FIELD_PATHS = ["phone", "guestPhone"];

/** Messages by field path, such as `name.tr` or `periods.0.opens`. */
export type FieldErrors = Record<string, string>;

type ValidationResult<Request> =
  { isValid: true; request: Request } | { isValid: false; errors: FieldErrors };

export function validateRequest<Request>(
  schema: z.ZodType<Request>,
  input: unknown,
  t: TFunction,
): ValidationResult<Request> {
  const result = schema.safeParse(trimStrings(input), { error: issue => describeIssue(issue, t) });
  if (result.success) return { isValid: true, request: result.data };

  const errors: FieldErrors = {};
  for (const { path, message } of result.error.issues) {
    errors[path.join(".")] ??= message;
  }
  return { isValid: false, errors };
}

/** The fields that the server refused. Its own messages are technical, so they are not shown. */
export function getServerFieldErrors(error: unknown, t: TFunction): FieldErrors {
  const problem = getProblem(error);

  function describeField(path: string): string {
    if (problem?.code !== "invalid_request") return describeError(error);
    return PHONE_FIELD_PATHS.includes(path) ? t("forms.invalidPhone") : t("forms.invalid");
  }

  return Object.fromEntries(problem?.errors?.map(({ path }) => [path, describeField(path)]) ?? []);
}

function describeIssue(issue: z.core.$ZodRawIssue, t: TFunction): string {
  if (issue.input === "" || issue.input === null || issue.input === undefined)
    return t("forms.required");
  switch (issue.code) {
    case "too_small":
      return describeMinimum(issue.origin, Number(issue.minimum), issue.inclusive, t);
    case "too_big":
      return describeMaximum(issue.origin, Number(issue.maximum), t);
    case "invalid_format":
      return issue.format === "email" ? t("forms.invalidEmail") : t("forms.invalidFormat");
    case "invalid_type":
      if (issue.expected === "number") return t("forms.invalidNumber");
      return issue.expected === "int" ? t("forms.wholeNumber") : t("forms.invalid");
    default:
      return t("forms.invalid");
  }
}

function describeMinimum(
  origin: string,
  count: number,
  isInclusive: boolean | undefined,
  t: TFunction,
): string {
  if (origin === "string") return t("forms.minLength", { count });
  if (origin === "array") return t("forms.minItems", { count });
  return isInclusive ? t("forms.minValue", { count }) : t("forms.greaterThan", { count });
}

function describeMaximum(origin: string, count: number, t: TFunction): string {
  if (origin === "string") return t("forms.maxLength", { count });
  if (origin === "array") return t("forms.maxItems", { count });
  return t("forms.maxValue", { count });
}
