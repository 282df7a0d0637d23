import type { CreateWaitlistEntryRequest, WaitlistEntry } from "@meltem/api-client";

function getWaitlistKey(entry: CreateWaitlistEntryRequest): string {
  if (entry.kind === "session") return [entry.sessionId, entry.quantity].join();
  return [entry.venueId, entry.date, entry.meal, entry.partySize].join();
}

/** The entry for the same session or meal, and for the same number of guests. */
export function findWaitlistEntry(
  entries: WaitlistEntry[],
  request: CreateWaitlistEntryRequest,
): WaitlistEntry | undefined {
  return entries.find(entry => getWaitlistKey(entry) === getWaitlistKey(request));
}
