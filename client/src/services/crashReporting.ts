import * as Sentry from "@sentry/react-native";
import type { FailedRequest } from "./configureApiClient";
import { FAILED_REQUEST_CATEGORY, isFailedRequest, scrubCrashEvent } from "./scrubCrashEvent";

/** Without a `dsn` the SDK is not started, and every other Sentry call does nothing. */
export function startCrashReporting(dsn: string | undefined): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Sessions would report every launch, and the privacy notice promises reports of faults only.
    enableAutoSessionTracking: false,
    // Breadcrumbs are also copied into native crash reports, which bypass `beforeSend`.
    beforeBreadcrumb: breadcrumb => (isFailedRequest(breadcrumb) ? breadcrumb : null),
    beforeSend: scrubCrashEvent,
  });
}

export function recordFailedRequest(request: FailedRequest): void {
  Sentry.addBreadcrumb({ category: FAILED_REQUEST_CATEGORY, level: "warning", data: request });
}
