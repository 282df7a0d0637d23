import type { NotificationTarget } from "./notifications.schemas.js";

const APP_URL_PREFIX = "meltem://";
// Excludes every other route of the app, above all the sign-in redirect.
const MAIL_LINK_PATTERN =
  /^\/open\/((?:bookings|events|venues|enquiries)(?:\/[\w-]+)*(?:\?[\w%&+.=-]*)?)$/;

export function createDeepLink(target: NotificationTarget): string {
  return APP_URL_PREFIX + createAppPath(target);
}

/** Mail clients drop links with a custom scheme, so mail links to a page that opens the app. */
export function createMailLink(publicUrl: string, target: NotificationTarget): string {
  return `${publicUrl}/open/${createAppPath(target)}`;
}

/** `requestUrl` is a mail link's path and query. Any other value gives the app's home screen. */
export function convertMailLinkToDeepLink(requestUrl: string): string {
  return APP_URL_PREFIX + (MAIL_LINK_PATTERN.exec(requestUrl)?.[1] ?? "");
}

function createAppPath(target: NotificationTarget): string {
  switch (target.kind) {
    case "booking":
      return `bookings/${target.bookingId}`;
    case "session":
      return `events/${target.eventId}?sessionId=${target.sessionId}`;
    case "table":
      return `venues/${target.venueId}/table?date=${target.date}&meal=${target.meal}&partySize=${target.partySize}`;
    case "enquiry":
      return "enquiries";
  }
}
