import type { Breadcrumb, ErrorEvent, Exception } from "@sentry/react-native";

export const FAILED_REQUEST_CATEGORY = "request.failed";

const PLACEHOLDER = "[Filtered]";

/**
 * The JavaScript engine or axios words the messages of these types. Any other message may quote
 * a visitor's note, which no pattern can recognise, so its stack trace has to identify it.
 */
const TYPES_WITH_SAFE_MESSAGE = ["TypeError", "ReferenceError", "ApiError"];

const SENSITIVE_PATTERNS = [
  // Quoted values. A single quoted identifier is kept, since it names a property.
  /".*"|(?<!\w)'(?!\w+')[^']*'/gs,
  // Email addresses and URLs
  /\S*(@|:\/\/)\S*/g,
  // Tokens
  /[\w-]{32,}/g,
  // Phone numbers and coordinates
  /\+?\d[\d\s().,-]{4,}\d/g,
];

export function isFailedRequest(breadcrumb: Breadcrumb): boolean {
  return breadcrumb.category === FAILED_REQUEST_CATEGORY;
}

function scrubMessage({ type = "", value = "" }: Exception): string {
  if (!TYPES_WITH_SAFE_MESSAGE.includes(type)) return PLACEHOLDER;
  return SENSITIVE_PATTERNS.reduce((text, pattern) => text.replace(pattern, PLACEHOLDER), value);
}

export function scrubCrashEvent(event: ErrorEvent): ErrorEvent {
  const exceptions = event.exception?.values ?? [];
  return {
    ...event,
    exception: {
      values: exceptions.map(exception => ({ ...exception, value: scrubMessage(exception) })),
    },
    // The native SDKs add their own breadcrumbs, which bypass `beforeBreadcrumb`.
    breadcrumbs: event.breadcrumbs?.filter(isFailedRequest),
    // A phone is often named after its owner.
    contexts: { ...event.contexts, device: { ...event.contexts?.device, name: undefined } },
    // `extra` holds the fields of a thrown value that is not an Error.
    extra: undefined,
    message: undefined,
    request: undefined,
    user: undefined,
  };
}
