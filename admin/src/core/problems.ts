import type { Locale, Problem } from "@meltem/api-client";
import { zProblem } from "@meltem/api-client/zod";
import { isAxiosError } from "axios";
import { createFormatters } from "@/domain/formatters";
import { getCurrentLocale, i18n } from "./i18n";

const SECONDS_PER_MINUTE = 60;

/** The API's problem details, if `error` carries them. */
export function getProblem(error: unknown): Problem | undefined {
  return isAxiosError(error) ? zProblem.safeParse(error.response?.data).data : undefined;
}

/** The cause of `error` and what to do about it, in the staff's words. */
export function describeError(error: unknown, locale: Locale = getCurrentLocale()): string {
  const t = i18n.getFixedT(locale);
  const problem = getProblem(error);
  if (problem) return describeProblem(problem, locale);
  return isAxiosError(error) ? t("errors.unreachable") : t("errors.unexpected");
}

function describeProblem(problem: Problem, locale: Locale): string {
  const t = i18n.getFixedT(locale);
  const { code, retryAfterSeconds, bookedCount, date } = problem;
  if (code === "rate_limited" && retryAfterSeconds) {
    return t("errors.retryAfter", { count: Math.ceil(retryAfterSeconds / SECONDS_PER_MINUTE) });
  }
  if (code === "capacity_below_booked" && bookedCount && date) {
    return t("errors.minimumCapacity", {
      bookedCount,
      date: createFormatters(locale).formatDate(date),
    });
  }
  return t(`errors.codes.${code}`);
}
